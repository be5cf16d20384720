import { findPeakHeartRate, MAX_HEART_RATE, type Zone } from '@millimole/physiology';
import type { StepTest, TestResults } from '@/db/schemas';
import { formatHeartRate } from '../format';
import { INTENSITIES } from '../limits';
import { listFoundThresholds } from '../thresholds';
import type { HeartRateSpan } from './zoneRanges';

/** Explains every heart rate that `rows` star or lack. */
export function listHeartRateNotes(
  test: StepTest,
  results: TestResults,
  rows: readonly { zone: Zone; intensityRange: string | null; heartRateRange: HeartRateSpan[] }[],
  peakHeartRate: number,
): string[] {
  const advice = `go by ${INTENSITIES[test.unit].name.toLowerCase()}`;
  const hasStepHeartRates = findPeakHeartRate(test) !== null;
  const spans = rows.flatMap((row) => row.heartRateRange);
  const kindsWithoutHeartRate = listFoundThresholds(results)
    .filter((threshold) => threshold.heartRate === null)
    .map((threshold) => threshold.kind)
    .join(' or ');

  if (spans.length === 0 && kindsWithoutHeartRate === '') {
    return [`No heart-rate ranges, because heart rate at LT1 is not below that at LT2: ${advice}.`];
  }
  if (spans.length === 0 && !hasStepHeartRates) {
    return [`No heart rates were recorded in this test: ${advice}.`];
  }

  const notes: string[] = [];
  if (spans.some((span) => span.isAbovePeak)) {
    const origin = hasStepHeartRates ? 'reached in' : 'entered for';
    notes.push(`* Above the ${formatHeartRate(peakHeartRate)} ${origin} this test: ${advice}.`);
  }
  const hasUnknownBound = rows.some(
    ({ zone }) => zone.highIntensity !== null && zone.highHr === null,
  );
  if (hasUnknownBound && kindsWithoutHeartRate !== '') {
    notes.push(
      `This test has no heart rate at ${kindsWithoutHeartRate}: ${advice} where a range is missing.`,
    );
  } else if (hasUnknownBound && notes.length === 0) {
    notes.push(`Bounds above ${formatHeartRate(MAX_HEART_RATE)} are not shown: ${advice} there.`);
  }
  const hasCollapsedRange = rows.some(
    ({ zone, intensityRange, heartRateRange }) =>
      intensityRange !== null && zone.lowHr !== null && heartRateRange.length === 0,
  );
  if (hasCollapsedRange) {
    notes.push(
      `Heart rates at LT1 and LT2 are too close to give every zone a range: ${advice} there.`,
    );
  }
  return notes;
}
