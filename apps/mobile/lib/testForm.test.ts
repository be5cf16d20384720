import { describe, expect, test } from 'vitest';
import { buildAthlete, buildTest } from '../../../test/builders';
import { getNewTestTexts, getTestTexts, parseTestForm } from './testForm';

const TODAY = '2024-05-12';
const treadmillTest = buildTest({
  sport: 'running',
  unit: 'secPerKm',
  enteredInKmh: true,
  stepMinutes: 3,
  startIntensity: 3600 / 9.5,
  increment: 1.2,
  restingLactate: 0.9,
  notes: 'Treadmill at 1%',
});

function parseWith(changes) {
  return parseTestForm({ ...getNewTestTexts(buildAthlete(), [], TODAY), ...changes }, TODAY);
}

describe('a new test', () => {
  test('is valid as it opens, with 4-minute steps', () => {
    expect(parseWith({}).value).toMatchObject({ date: TODAY, unit: 'watts', stepMinutes: 4 });
  });

  test('takes the last protocol without its resting lactate or notes', () => {
    expect(
      getNewTestTexts(buildAthlete({ sport: 'running' }), [treadmillTest], TODAY),
    ).toMatchObject({
      entryUnit: 'kmh',
      stepMinutes: '3',
      startIntensity: '9.5',
      increment: '1.2',
      restingLactate: '',
      notes: '',
    });
  });

  test('does not take the protocol of another unit', () => {
    expect(
      getNewTestTexts(buildAthlete(), [treadmillTest], TODAY, {
        sport: 'running',
        entryUnit: 'secPerKm',
      }).startIntensity,
    ).toBe('');
  });

  test("takes the athlete's mass", () => {
    expect(getNewTestTexts(buildAthlete({ massKg: 72.5 }), [], TODAY).massKg).toBe('72.5');
  });
});

test('saving unchanged details changes nothing', () => {
  expect(treadmillTest).toMatchObject(parseTestForm(getTestTexts(treadmillTest), TODAY).value);
});

test('a date in the future is refused', () => {
  expect(parseWith({ date: '2024-05-13' }).errors).toEqual({
    date: 'The date cannot be in the future.',
  });
});

test('notes of 2,000 characters are accepted in any script', () => {
  const notes = '🩸'.repeat(2000);
  expect(parseWith({ notes }).value.notes).toBe(notes);
});

test('notes of 2,001 characters are refused', () => {
  expect(parseWith({ notes: 'a'.repeat(2001) }).errors).toEqual({
    notes: 'Notes hold at most 2,000 characters. Remove 1.',
  });
});
