import { expect, test } from 'vitest';
import { buildTest } from '../../../../test/builders';
import { readOverrideForm } from './overrideForm';

function readForm(intensity, heartRate = '') {
  return readOverrideForm(buildTest(), { intensity, heartRate, lactate: '' });
}

test('inside the tested range, heart rate and lactate are interpolated', () => {
  expect(readForm('250').readOnlyTexts).toEqual({ heartRate: '160', lactate: '2.6' });
});

test('inside the tested range, a heart rate typed earlier is dropped', () => {
  expect(readForm('250', '9').result).toEqual({ value: { intensity: 250, heartRate: null } });
});

test('outside the tested range, the typed heart rate is kept', () => {
  expect(readForm('320', '184').result).toEqual({ value: { intensity: 320, heartRate: 184 } });
});

test("an intensity outside the unit's range is refused", () => {
  expect(readForm('2001').result).toEqual({ errors: { intensity: 'Power must be 20–2000 W.' } });
});

test('a half-typed power is not previewed as outside the test', () => {
  expect(readForm('26')).toMatchObject({ previewIntensity: null, isOutsideTest: false });
});
