import type { IntensityUnit } from './effort';

export interface StepReading {
  intensity: number;
  heartRate: number | null;
  lactate: number;
  excluded?: boolean;
}

export interface TestReadings {
  unit: IntensityUnit;
  restingLactate: number | null;
  steps: readonly StepReading[];
}

export type TestSteps = Pick<TestReadings, 'unit' | 'steps'>;

export interface CurvePoint {
  effort: number;
  intensity: number;
  lactate: number;
  heartRate: number | null;
}

export interface Threshold {
  intensity: number;
  lactate: number;
  heartRate: number | null;
}

/** Lactate values in a cause are those of curve points, so repeated samples are averaged. */
export type FailureCause =
  | { type: 'tooFewSteps'; pointCount: number }
  /** For baseline + 0.5, which must be exceeded, `peakLactate` may equal `level`. */
  | { type: 'peakBelowLevel'; level: number; peakLactate: number }
  /** The first point is above a fixed `level`, and no point is below it. */
  | { type: 'startAboveLevel'; level: number; firstLactate: number }
  /** Every point is above `restingLactate` + 0.5. */
  | { type: 'lowRestingLactate'; level: number; restingLactate: number; lowestLactate: number }
  /** Lactate starts at or above `level`, falls, and never rises through it afterwards. */
  | { type: 'noRiseThroughLevel'; level: number }
  /** No point is more than 0.5 mmol/L above an earlier one. */
  | { type: 'flatCurve' }
  /** Every point is less than 0.2 mmol/L from the line between the first and last points. */
  | { type: 'straightCurve' }
  /** Modified Dmax: no rise between consecutive points exceeds 0.4 mmol/L. */
  | { type: 'noSharpRise' }
  /** Both Dmax methods: the last point is not above the point where the chord starts. */
  | { type: 'noNetRise'; startLactate: number; lastLactate: number }
  /** The readings or their fit have no upward bend that the method can use. */
  | { type: 'noBend' };

export interface DetectionFailure {
  error: 'At least 4 steps needed' | 'Threshold not reached within tested range';
  cause: FailureCause;
}

export interface PlotPoint {
  effort: number;
  lactate: number;
}

export type MethodGeometry =
  | { type: 'level'; level: number }
  | {
      type: 'dmax';
      /** The cubic over the whole tested range. It may leave the range of the readings. */
      curve: PlotPoint[];
      chord: [PlotPoint, PlotPoint];
      /** From the cubic at the threshold, vertically up to the chord. */
      gap: [PlotPoint, PlotPoint];
    }
  | { type: 'segments'; segments: [PlotPoint[], PlotPoint[]] };
