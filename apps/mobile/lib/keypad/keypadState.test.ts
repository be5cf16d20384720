import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { stepTestSchema } from '@/db/schemas';
import { buildTest } from '../../../../test/builders';
import { combineFields } from '../form';
import { getTestUnit } from '../units';
import { FIELD_NAMES, parseFields } from './fields';
import { createKeypadState, findVisibleErrors, reduceKeypad } from './keypadState';

const CONTROL_EVENTS = {
  '<': { type: 'backspace' },
  '>': { type: 'next' },
  '!': { type: 'validationFailed' },
};

/** In `keys`, "<" is Backspace, ">" is Next and "!" is a refused save. */
function pressKeys(keys, { entryUnit = 'watts', activeField = 'heartRate', ...texts } = {}) {
  const config = { entryUnit, editableFields: FIELD_NAMES };
  let state = createKeypadState(
    { intensity: '150', heartRate: '', lactate: '', ...texts },
    activeField,
  );
  for (const character of keys) {
    state = reduceKeypad(config, state, CONTROL_EVENTS[character] ?? { type: 'key', character });
  }
  return { ...state, errors: findVisibleErrors(config, state) };
}

describe('typing', () => {
  test.each([
    ['1422.4', '142'],
    ['982.4', '98'],
  ])('a complete heart rate in %s moves on to lactate', (keys, heartRate) => {
    expect(pressKeys(keys).texts).toEqual({ intensity: '150', heartRate, lactate: '2.4' });
  });

  test('Next straight after that move stays in lactate', () => {
    expect(pressKeys('142>').activeField).toBe('lactate');
  });

  test('Backspace straight after that move corrects the heart rate', () => {
    expect(pressKeys('142<3').texts.heartRate).toBe('143');
  });

  test('Next skips an empty heart rate', () => {
    expect(pressKeys('>2.4').texts).toEqual({ intensity: '150', heartRate: '', lactate: '2.4' });
  });

  test('Next in lactate wraps to intensity', () => {
    expect(pressKeys('>>').activeField).toBe('intensity');
  });

  test('typing into a filled field replaces its value', () => {
    expect(pressKeys('175', { activeField: 'intensity' }).texts.intensity).toBe('175');
  });

  test('leaving a pace shows how it was read', () => {
    const { texts } = pressKeys('430>', { entryUnit: 'secPerKm', activeField: 'intensity' });
    expect(texts.intensity).toBe('4:30');
  });

  test('leaving an invalid value keeps its text', () => {
    expect(pressKeys('>2.45>').texts.lactate).toBe('2.45');
  });
});

describe('errors', () => {
  test.each(['1', '14', '>0', '>0.', '>.'])('none shows for the half-typed %s', (keys) => {
    expect(pressKeys(keys).errors).toEqual({});
  });

  test('one shows as soon as no key can make the value valid', () => {
    expect(pressKeys('>30').errors).toEqual({ lactate: 'Lactate must be 0.3–25.0 mmol/L.' });
  });

  test('one shows on leaving a half-typed value', () => {
    expect(pressKeys('14>').errors).toEqual({ heartRate: 'Heart rate must be 40–230 bpm.' });
  });

  test('a refused save moves to the missing value', () => {
    expect(pressKeys('!')).toMatchObject({
      activeField: 'lactate',
      errors: { lactate: 'Enter the lactate, 0.3–25.0 mmol/L.' },
    });
  });

  test('retyping after a refused save replaces the invalid value', () => {
    expect(pressKeys('>36!3.6').texts.lactate).toBe('3.6');
  });

  test('typing after a refused save continues an unfinished value', () => {
    expect(pressKeys('>0.!9').texts.lactate).toBe('0.9');
  });

  test('Backspace after a refused save removes one character', () => {
    expect(pressKeys('>2.45!<').texts.lactate).toBe('2.4');
  });

  test('typing after a refused save clears its error', () => {
    expect(pressKeys('!0').errors).toEqual({});
  });
});

test.each([
  ['cycling', 'watts', '150'],
  ['running', 'secPerKm', '5:00'],
  ['running', 'kmh', '12.0'],
  ['swimming', 'secPer100m', '1:50'],
])('no key sequence gives an invalid %s step in %s', (sport, entryUnit, intensity) => {
  let savedCount = 0;
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...'0123456789..<<>>!'), { maxLength: 12 }), (keys) => {
      const { texts } = pressKeys(keys, { entryUnit, intensity });
      const { value: step } = combineFields(parseFields(entryUnit, texts));
      if (!step) return;
      savedCount += 1;
      const record = buildTest({
        sport,
        ...getTestUnit(entryUnit),
        status: 'draft',
        steps: [step],
      });
      expect(v.is(stepTestSchema, record)).toBe(true);
      expect(step.lactate).toBe(Number(step.lactate.toFixed(1)));
    }),
    { numRuns: 3000 },
  );
  expect(savedCount).toBeGreaterThan(100);
});
