import { expect, test } from 'vitest';
import { formatIntensity, formatLactate, formatWattsPerKg } from './format';

test('a pace of 4:59.6 rounds up to the next minute', () => {
  expect(formatIntensity('secPerKm', 299.6)).toBe('5:00 /km');
});

test('a speed stored as pace reads back as typed', () => {
  expect(formatIntensity('kmh', 3600 / 13)).toBe('13.0 km/h');
});

test('a half that floating point puts just below still rounds up', () => {
  expect(formatIntensity('watts', 202.49999999999997)).toBe('203 W');
});

test('lactate rounds half up in decimal', () => {
  expect(formatLactate(1.45)).toBe('1.5 mmol/L');
});

test('W/kg has one decimal', () => {
  expect(formatWattsPerKg(258.2, 72.5)).toBe('3.6 W/kg');
});
