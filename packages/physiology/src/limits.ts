/** Distinct included intensities that detection needs. */
export const MIN_POINT_COUNT = 4;

/** Lowest plausible blood lactate, in mmol/L. */
export const MIN_LACTATE = 0.3;

/** Highest plausible heart rate, in beats per minute. */
export const MAX_HEART_RATE = 230;

/** Onset of blood lactate accumulation, in mmol/L. */
export const OBLA_LEVEL = 4;
