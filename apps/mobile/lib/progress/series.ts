import { toEffort } from '@millimole/physiology';
import type { StepTest, TestResults, ThresholdKind } from '@/db/schemas';
import { formatHeartRate, formatIntensity } from '../format';
import { isFound } from '../thresholds';

/** A complete test and its results. Lists of entries hold one sport, oldest first. */
export interface ProgressEntry {
  test: Pick<StepTest, 'id' | 'date' | 'unit'>;
  results: TestResults;
}

export interface Sample {
  testId: string;
  date: string;
  /** An effort or a heart rate, so a larger value is always drawn higher. */
  value: number;
  /** The value as the user reads it, such as "4:30 /km". */
  text: string;
  manual: boolean;
}

export type SeriesKey = ThresholdKind | 'heartRate';

export interface Series {
  key: SeriesKey;
  name: string;
  /** One for each entry. Null where the entry has no value. */
  samples: (Sample | null)[];
}

export function buildThresholdSeries(
  entries: readonly ProgressEntry[],
  kind: ThresholdKind,
): Series {
  const samples = entries.map(({ test, results }) => {
    const result = results[kind];
    if (!isFound(result)) return null;
    return {
      testId: test.id,
      date: test.date,
      value: toEffort(test.unit, result.intensity),
      text: formatIntensity(test.unit, result.intensity),
      manual: result.manual,
    };
  });
  return { key: kind, name: kind, samples };
}

export function buildHeartRateSeries(entries: readonly ProgressEntry[]): Series {
  const samples = entries.map(({ test, results: { LT2 } }) => {
    if (!LT2 || LT2.heartRate === null) return null;
    return {
      testId: test.id,
      date: test.date,
      value: LT2.heartRate,
      text: formatHeartRate(LT2.heartRate),
      manual: LT2.manual,
    };
  });
  return { key: 'heartRate', name: 'Heart rate at LT2', samples };
}

export function listSamples(series: Series): Sample[] {
  return series.samples.filter((sample) => sample !== null);
}

/** "275 W (manual) on 2024-05-12". */
export function describeSample({ text, manual, date }: Sample): string {
  return `${text}${manual ? ' (manual)' : ''} on ${date}`;
}

/** The text alternative of a line, for screen readers. */
export function summarizeSeries(series: Series): string {
  const [first, ...laterSamples] = listSamples(series);
  const last = laterSamples.at(-1);
  if (!first) return `${series.name}: no values.`;
  if (!last) return `${series.name}: ${describeSample(first)}.`;
  return `${series.name}: from ${describeSample(first)} to ${describeSample(last)}.`;
}
