import { buildCurve, type CurvePoint } from '@millimole/physiology';
import { formatHeartRate, formatIntensity, formatLactate } from '../format';
import { getEntryUnit } from '../units';
import type { LactateChartData } from './lactateChart';

/** The chart's text alternative for screen readers. */
export function summarizeLactateChart(data: LactateChartData): string {
  const { test, thresholds = [], showsHeartRate } = data;
  const entryUnit = getEntryUnit(test);
  const curve = buildCurve(test);
  const first = curve[0];
  const last = curve.at(-1);
  if (!first || !last) return 'Lactate chart with no readings yet.';

  function describePoint({ lactate, heartRate, intensity }: CurvePoint) {
    const heartRateText =
      showsHeartRate && heartRate !== null ? ` and ${formatHeartRate(heartRate)}` : '';
    return `${formatLactate(lactate)}${heartRateText} at ${formatIntensity(entryUnit, intensity)}`;
  }

  return [
    first === last
      ? `Lactate chart: ${describePoint(first)}.`
      : `Lactate chart: from ${describePoint(first)} to ${describePoint(last)}.`,
    ...thresholds.map(
      ({ kind, intensity, manual }) =>
        `${manual ? 'Manual ' : ''}${kind} at ${formatIntensity(entryUnit, intensity)}.`,
    ),
  ].join(' ');
}
