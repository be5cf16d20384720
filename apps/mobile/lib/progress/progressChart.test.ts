import { describe, expect, it } from 'vitest';
import { layoutProgressChart, type ProgressChartData } from './progressChart';

const SIZE = { width: 320, height: 200 };

/** Lays out one series with a test on each of consecutive days. A test's id is its index. */
function layoutValues(
  unit: ProgressChartData['unit'],
  values: readonly (number | null)[],
  manualIndex?: number,
) {
  const tests = values.map((value, index) => ({
    testId: String(index),
    date: new Date(Date.UTC(2024, 0, 1 + index)).toISOString().slice(0, 10),
    value,
    text: String(value),
    manual: index === manualIndex,
  }));
  const samples = tests.map(({ value, ...test }) => (value === null ? null : { ...test, value }));
  const dates = tests.map(({ date }) => date);
  const { lines, yTicks } = layoutProgressChart(
    { unit, dates, series: [{ key: 'LT2', name: 'LT2', samples }] },
    SIZE,
  );
  if (!lines[0]) throw new Error('layoutProgressChart returned no line');
  return { ...lines[0], yTicks };
}

describe('layoutProgressChart', () => {
  it('draws a faster pace higher', () => {
    const [slower, faster] = layoutValues('secPerKm', [3.5, 4]).points;
    expect(faster?.y).toBeLessThan(Number(slower?.y));
  });

  it('labels a running axis in pace, slowest first', () => {
    const { yTicks } = layoutValues('secPerKm', [1000 / 300, 1000 / 240]);
    expect(yTicks.map(({ label }) => label)).toEqual(['5:00', '4:45', '4:30', '4:15', '4:00']);
  });

  it('breaks the line at a missing value', () => {
    const { path } = layoutValues('watts', [250, 255, null, 260, 265]);
    expect(path.match(/[ML]/g)).toEqual(['M', 'L', 'M', 'L']);
  });

  it.each(['watts', 'bpm'] as const)('gives equal %s values finite positions', (unit) => {
    expect(layoutValues(unit, [160, 160]).path).toMatch(/^M[\d. ]+L[\d. ]+$/);
  });

  it('marks every point of a sparse line', () => {
    expect(layoutValues('watts', [250, 255, 260]).markers).toHaveLength(3);
  });

  it('marks only the isolated and the manual points of a dense line', () => {
    const values = [250, null, ...Array.from({ length: 248 }, () => 260)];
    const { markers } = layoutValues('watts', values, 100);
    expect(markers.map(({ testId }) => testId)).toEqual(['0', '100']);
  });
});
