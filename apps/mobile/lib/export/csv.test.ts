import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import type { StepTest } from '@/db/schemas';
import { buildTest } from '../../../../test/builders';
import { buildCsv } from './csv';

function parseExport(...tests: StepTest[]): Record<string, string>[] {
  return parse(buildCsv(tests), { columns: true });
}

test('starts with the specified header', () => {
  expect(buildCsv([])).toBe('date,sport,step,intensity,heart_rate,lactate\n');
});

test('writes one row per step, numbered from 1 in each test', () => {
  const cyclingTest = buildTest({
    steps: [
      { intensity: 150, heartRate: 120, lactate: 1 },
      { intensity: 180, heartRate: 132, lactate: 1.1 },
    ],
  });
  const swimmingTest = buildTest({
    date: '2024-06-01',
    sport: 'swimming',
    unit: 'secPer100m',
    steps: [{ intensity: 110, heartRate: 125, lactate: 1.3 }],
  });
  expect(parseExport(cyclingTest, swimmingTest).map((row) => Object.values(row))).toEqual([
    ['2024-05-12', 'cycling', '1', '150', '120', '1.0'],
    ['2024-05-12', 'cycling', '2', '180', '132', '1.1'],
    ['2024-06-01', 'swimming', '1', '110', '125', '1.3'],
  ]);
});

test('leaves a missing heart rate empty', () => {
  const rows = parseExport(buildTest({ steps: [{ intensity: 150, lactate: 1 }] }));
  expect(rows).toMatchObject([{ heart_rate: '' }]);
});

test('includes excluded steps', () => {
  const rows = parseExport(buildTest({ steps: [{ intensity: 150, lactate: 9, excluded: true }] }));
  expect(rows).toMatchObject([{ intensity: '150', lactate: '9.0' }]);
});

test('writes a speed entered in km/h as seconds per km', () => {
  const steps = [{ intensity: 3600 / 9.5, lactate: 1 }];
  const rows = parseExport(
    buildTest({ sport: 'running', unit: 'secPerKm', enteredInKmh: true, steps }),
  );
  expect(rows).toMatchObject([{ intensity: '378.95' }]);
});
