import { getMethodGeometry } from '@millimole/physiology';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deriveResults } from '@/state/results';
import { arbitraryTest } from '../../../../test/arbitraries';
import { buildTest, TYPICAL_STEPS } from '../../../../test/builders';
import { isFound } from '../thresholds';
import { estimateLabelWidth } from './labelPlacement';
import { layoutLactateChart } from './lactateChart';
import { summarizeLactateChart } from './lactateChartSummary';

/** The chart on a 320-point screen. */
const SIZE = { width: 254, height: 216 };

function layoutResultChart(stepTest) {
  const geometries = [
    { kind: 'LT1', geometry: getMethodGeometry(stepTest.lt1Method, stepTest) },
    { kind: 'LT2', geometry: getMethodGeometry(stepTest.lt2Method, stepTest) },
  ].filter(({ geometry }) => geometry);
  const thresholds = deriveResults(stepTest).filter(isFound);
  return layoutLactateChart({ test: stepTest, showsHeartRate: true, thresholds, geometries }, SIZE);
}

test('any valid steps give only finite coordinates', () => {
  fc.assert(
    fc.property(arbitraryTest, (stepTest) => {
      const serializedLayout = JSON.stringify(layoutResultChart(stepTest), (_key, value) =>
        typeof value === 'number' ? String(value) : value,
      );
      expect(serializedLayout).not.toMatch(/NaN|Infinity/);
    }),
  );
});

test('any valid steps lie inside the plot area', () => {
  fc.assert(
    fc.property(arbitraryTest, (stepTest) => {
      const { area, readings } = layoutResultChart(stepTest);
      const outsideReadings = readings.filter(
        ({ x, y }) => x < area.left || x > area.right || y < area.top || y > area.bottom,
      );
      expect(outsideReadings).toEqual([]);
    }),
  );
});

test('any valid steps give at least two intensity ticks that do not overlap', () => {
  fc.assert(
    fc.property(arbitraryTest, (stepTest) => {
      const positions = layoutResultChart(stepTest).xTicks.map((tick) => tick.position);
      const gaps = positions.slice(1).map((position, index) => position - positions[index]);
      expect(gaps.length).toBeGreaterThan(0);
      expect(Math.min(...gaps)).toBeGreaterThan(33);
    }),
  );
});

test('marker labels never overlap, however close or reversed the thresholds are', () => {
  const threshold = fc.record({
    intensity: fc.integer({ min: 100, max: 350 }),
    manual: fc.boolean(),
  });
  fc.assert(
    fc.property(threshold, threshold, (lt1, lt2) => {
      const thresholds = [
        { kind: 'LT1', ...lt1 },
        { kind: 'LT2', ...lt2 },
      ];
      const data = { test: buildTest(), showsHeartRate: true, thresholds };
      const edges = layoutLactateChart(data, SIZE).markers.flatMap(({ label, labelX }) =>
        [-0.5, 0.5].map((side) => Math.round(labelX + side * estimateLabelWidth(label))),
      );
      const boundedEdges = [
        estimateLabelWidth('mmol/L'),
        ...edges,
        SIZE.width - estimateLabelWidth('bpm'),
      ];
      expect(boundedEdges).toEqual(boundedEdges.toSorted((left, right) => left - right));
    }),
  );
});

test('effort rises to the right for pace', () => {
  const steps = [360, 330, 300, 270, 240].map((intensity) => ({ intensity, lactate: 2 }));
  const { xTicks } = layoutLactateChart(
    { test: buildTest({ unit: 'secPerKm', steps }) },
    { width: 324, height: 200 },
  );
  expect(xTicks.map((tick) => tick.label)).toEqual(['6:00', '5:30', '5:00', '4:30', '4:00']);
});

test('a missing heart rate leaves a gap in its line', () => {
  const steps = TYPICAL_STEPS.with(2, { ...TYPICAL_STEPS[2], heartRate: null });
  const { heartRate } = layoutResultChart(buildTest({ steps }));
  expect(heartRate.path.match(/[ML]/g).join('')).toBe('MLMLL');
});

test('the summary gives the ends of the curve and the thresholds', () => {
  const thresholds = [{ kind: 'LT2', intensity: 260, manual: true }];
  expect(summarizeLactateChart({ test: buildTest(), thresholds })).toBe(
    'Lactate chart: from 1.0 mmol/L at 150 W to 6.0 mmol/L at 300 W. Manual LT2 at 260 W.',
  );
});
