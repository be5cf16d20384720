export { buildCurve } from './curve';
export { detectThreshold, getMethodGeometry, LT1_METHODS, LT2_METHODS } from './detection';
export type { Lt1Method, Lt2Method, ThresholdMethod } from './detection';
export { INTENSITY_UNITS, isLt1BelowLt2, toEffort, toIntensity } from './effort';
export type { IntensityUnit } from './effort';
export { interpolateReading } from './interpolation';
export { MAX_HEART_RATE, MIN_LACTATE, MIN_POINT_COUNT, OBLA_LEVEL } from './limits';
export { findQuestionableReadings } from './questionableReadings';
export type { ReadingSign } from './questionableReadings';
export { findPeakHeartRate, hasReachedObla } from './samples';
export type {
  CurvePoint,
  DetectionFailure,
  FailureCause,
  MethodGeometry,
  PlotPoint,
  StepReading,
  TestReadings,
  Threshold,
} from './types';
export { buildZones } from './zones/buildZones';
export type { Zone, ZoneFailure } from './zones/buildZones';
export { measureZone } from './zones/measureZone';
export { usesAnchor, ZONE_SYSTEMS } from './zones/systems';
export type { ZoneLabel, ZoneSystem } from './zones/systems';
