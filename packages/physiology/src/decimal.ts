/**
 * Comparisons that treat operands as decimals: 1.6 - 1.2 equals 0.4, although the floating-point
 * difference is larger. The tolerance is far above rounding error and far below any real
 * difference between readings or their averages.
 */
const TOLERANCE = 1e-9;

export function isAbove(value: number, reference: number): boolean {
  return value - reference > TOLERANCE;
}

export function isBelow(value: number, reference: number): boolean {
  return isAbove(reference, value);
}

export function isAtLeast(value: number, reference: number): boolean {
  return !isBelow(value, reference);
}

export function isAtMost(value: number, reference: number): boolean {
  return !isAbove(value, reference);
}

export function isEqual(value: number, reference: number): boolean {
  return Math.abs(value - reference) <= TOLERANCE;
}
