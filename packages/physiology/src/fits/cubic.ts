import { sumBy } from '../arrays';
import type { DataPoint } from './line';

/** Coefficients of 1, x, x² and x³. */
export type Cubic = readonly [number, number, number, number];

const MONOMIALS: readonly Cubic[] = [
  [1, 0, 0, 0],
  [0, 1, 0, 0],
  [0, 0, 1, 0],
  [0, 0, 0, 1],
];

export function evaluateCubic(cubic: Cubic, x: number): number {
  return cubic[0] + x * (cubic[1] + x * (cubic[2] + x * cubic[3]));
}

/**
 * Least squares by projection onto an orthogonal basis, which stays accurate for unevenly spaced
 * points where the normal equations do not. `points` needs at least four distinct x values,
 * scaled to about [-1, 1].
 */
export function fitCubic(points: readonly DataPoint[]): Cubic {
  const basis: Cubic[] = [];
  let fit: Cubic = [0, 0, 0, 0];
  for (const monomial of MONOMIALS) {
    const term = orthogonalizeCubic(monomial, basis, points);
    basis.push(term);
    const weight = computeProjection(({ x, y }) => y - evaluateCubic(fit, x), term, points);
    fit = addScaledCubic(fit, term, weight);
  }
  return fit;
}

/** The x at which `cubic` has the given `slope` while curving upward, or null if there is none. */
export function findConvexTangent(cubic: Cubic, slope: number): number | null {
  // Of the roots of a·x² + b·x + c, the one with +√discriminant has a positive second derivative.
  const a = 3 * cubic[3];
  const b = 2 * cubic[2];
  const c = cubic[1] - slope;
  const discriminant = b * b - 4 * a * c;
  if (discriminant <= 0) return null;

  // Each branch is the form of that root that avoids cancellation. The first also holds for a = 0.
  if (b > 0) return (-2 * c) / (b + Math.sqrt(discriminant));
  return a === 0 ? null : (Math.sqrt(discriminant) - b) / (2 * a);
}

/** Modified Gram-Schmidt: removes from `cubic` its component along each term of `basis`. */
function orthogonalizeCubic(
  cubic: Cubic,
  basis: readonly Cubic[],
  points: readonly DataPoint[],
): Cubic {
  return basis.reduce((remainder, term) => {
    const weight = computeProjection(({ x }) => evaluateCubic(remainder, x), term, points);
    return addScaledCubic(remainder, term, -weight);
  }, cubic);
}

/** The multiple of `term` that best fits `getValue` over `points`. */
function computeProjection(
  getValue: (point: DataPoint) => number,
  term: Cubic,
  points: readonly DataPoint[],
): number {
  return (
    sumBy(points, (point) => getValue(point) * evaluateCubic(term, point.x)) /
    sumBy(points, (point) => evaluateCubic(term, point.x) ** 2)
  );
}

function addScaledCubic(base: Cubic, addend: Cubic, factor: number): Cubic {
  return [
    base[0] + factor * addend[0],
    base[1] + factor * addend[1],
    base[2] + factor * addend[2],
    base[3] + factor * addend[3],
  ];
}
