import { averageBy } from './arrays';
import { groupSamples, type SampleGroup } from './samples';
import type { CurvePoint, TestSteps } from './types';

/** The included steps, averaged per intensity and sorted by effort. */
export function buildCurve(test: TestSteps): CurvePoint[] {
  return groupSamples(test).map(averageSamples);
}

function averageSamples(samples: SampleGroup): CurvePoint {
  const [{ effort, intensity, lactate, heartRate }] = samples;
  if (samples.length === 1) return { effort, intensity, lactate, heartRate };

  const heartRates = samples.map((sample) => sample.heartRate).filter((value) => value !== null);
  return {
    effort,
    intensity,
    lactate: averageBy(samples, (sample) => sample.lactate),
    heartRate: heartRates.length > 0 ? averageBy(heartRates, (value) => value) : null,
  };
}
