import type { IntensityUnit } from '../effort';
import { interpolateValue } from '../interpolation';
import type { CurvePoint, FailureCause, MethodGeometry, PlotPoint } from '../types';

/** What every method receives. `points` has at least `MIN_POINT_COUNT` entries. */
export interface MethodInput {
  unit: IntensityUnit;
  points: readonly CurvePoint[];
  first: CurvePoint;
  last: CurvePoint;
  restingLactate: number | null;
}

export interface Analysis {
  /** The threshold, at an effort inside the tested range, or the reason that there is none. */
  outcome: PlotPoint | FailureCause;
  /** Deferred, so that detection does not pay for sampling. */
  buildGeometry?: () => MethodGeometry;
}

const PLOT_INTERVAL_COUNT = 48;

/** Samples `getLactate` at evenly spaced efforts, both ends included. */
export function samplePlot(
  startEffort: number,
  endEffort: number,
  getLactate: (effort: number) => number,
): PlotPoint[] {
  const efforts = Array.from({ length: PLOT_INTERVAL_COUNT }, (_, index) =>
    interpolateValue(startEffort, endEffort, index / PLOT_INTERVAL_COUNT),
  );
  return [...efforts, endEffort].map((effort) => ({ effort, lactate: getLactate(effort) }));
}
