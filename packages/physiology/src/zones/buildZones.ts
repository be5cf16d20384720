import { isAbove, isAtLeast, isEqual } from '../decimal';
import { isLt1BelowLt2, toEffort, toIntensity, type IntensityUnit } from '../effort';
import { MAX_HEART_RATE } from '../limits';
import type { Threshold } from '../types';
import { ANCHOR_NAMES, getZoneDefinitions, usesAnchor } from './systems';
import type { AnchorName, Boundary, ZoneLabel, ZoneSystem } from './systems';

/** `lowIntensity` is the easier end, so for a pace it is the larger number. Open ends are null. */
export interface Zone {
  label: ZoneLabel;
  lowIntensity: number | null;
  highIntensity: number | null;
  lowHr: number | null;
  highHr: number | null;
}

export interface ZoneFailure {
  error: 'LT1 is missing' | 'LT2 is missing' | 'LT1 and LT2 are missing' | 'LT1 not below LT2';
}

type Anchor = Pick<Threshold, 'intensity' | 'heartRate'>;
type AnchorValues = Record<AnchorName, number | null>;
type Bound = number | null;

interface ZoneInput {
  unit: IntensityUnit;
  lt1: Anchor | null;
  lt2: Anchor | null;
}

/** The zones of `system`, easiest first and unrounded, or the reason that there are none. */
export function buildZones(
  system: ZoneSystem,
  { unit, lt1, lt2 }: ZoneInput,
): Zone[] | ZoneFailure {
  // A threshold that the system does not use must not invalidate its zones or its heart rates.
  const input = {
    unit,
    lt1: usesAnchor(system, 'lt1') ? lt1 : null,
    lt2: usesAnchor(system, 'lt2') ? lt2 : null,
  };
  const error = findInputError(system, input);
  if (error) return { error };

  const intensities = computeIntensityBounds(system, input);
  const heartRates = computeHeartRateBounds(system, input);
  return getZoneDefinitions(system).map(({ label }, index) => ({
    label,
    lowIntensity: intensities[index - 1] ?? null,
    highIntensity: intensities[index] ?? null,
    lowHr: heartRates[index - 1] ?? null,
    highHr: heartRates[index] ?? null,
  }));
}

function findInputError(system: ZoneSystem, input: ZoneInput): ZoneFailure['error'] | null {
  const { unit, lt1, lt2 } = input;
  const isLt1Missing = !lt1 && usesAnchor(system, 'lt1');
  const isLt2Missing = !lt2 && usesAnchor(system, 'lt2');
  if (isLt1Missing && isLt2Missing) return 'LT1 and LT2 are missing';
  if (isLt1Missing) return 'LT1 is missing';
  if (isLt2Missing) return 'LT2 is missing';
  if (lt1 && lt2 && !isLt1BelowLt2(unit, lt1.intensity, lt2.intensity)) return 'LT1 not below LT2';
  return null;
}

function computeIntensityBounds(system: ZoneSystem, { unit, lt1, lt2 }: ZoneInput): Bound[] {
  const efforts = computeUpperBounds(system, {
    lt1: lt1 && toEffort(unit, lt1.intensity),
    lt2: lt2 && toEffort(unit, lt2.intensity),
  });
  return efforts.map((effort) => {
    if (effort === null) return null;
    // Converting a pace to effort and back can change its last bit, and with it how it rounds.
    const anchorOnBound = [lt1, lt2].find(
      (anchor) => anchor && isEqual(toEffort(unit, anchor.intensity), effort),
    );
    return anchorOnBound?.intensity ?? toIntensity(unit, effort);
  });
}

function computeHeartRateBounds(system: ZoneSystem, input: ZoneInput): Bound[] {
  const lt1 = input.lt1?.heartRate ?? null;
  const lt2 = input.lt2?.heartRate ?? null;
  if (lt1 !== null && lt2 !== null && isAtLeast(lt1, lt2)) return [];
  return computeUpperBounds(system, { lt1, lt2 }).map((heartRate) =>
    heartRate === null || isAbove(heartRate, MAX_HEART_RATE) ? null : heartRate,
  );
}

/** Each zone's upper bound, capped at those above it so that no zone runs backwards. */
function computeUpperBounds(system: ZoneSystem, anchors: AnchorValues): Bound[] {
  const bounds = getZoneDefinitions(system).map(
    ({ upperBoundary }) => upperBoundary && evaluateBoundary(upperBoundary, anchors),
  );
  return bounds.map((bound, index) => {
    const higherBounds = bounds.slice(index + 1).filter((higher) => higher !== null);
    return bound === null ? null : Math.min(bound, ...higherBounds);
  });
}

/** Null if `boundary` depends on an anchor that has no value. */
function evaluateBoundary(boundary: Boundary, anchors: AnchorValues): Bound {
  let sum = 0;
  for (const name of ANCHOR_NAMES) {
    const percentage = boundary[name];
    const value = anchors[name];
    if (percentage === undefined) continue;
    if (value === null) return null;
    // Multiplying first keeps halves exact: 175 * 70 / 100 is 122.5, but 175 * 0.7 is just under.
    sum += percentage === 100 ? value : (value * percentage) / 100;
  }
  return sum;
}
