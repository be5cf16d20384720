import { toEffort, type IntensityUnit } from '../effort';
import type { Zone } from '../zones/buildZones';

type Bound = number | null;

/** Describes each way in which `zones` is not ordered, contiguous and finite, rounded or not. */
export function findZoneDefects(unit: IntensityUnit, zones: readonly Zone[]): string[] {
  const intensities = zones.flatMap((zone) => [zone.lowIntensity, zone.highIntensity]);
  const heartRates = zones.flatMap((zone) => [zone.lowHr, zone.highHr]);
  const boundsByQuantity = {
    intensity: mapBounds(intensities, (value) => toEffort(unit, value)),
    'rounded intensity': mapBounds(intensities, (value) => toEffort(unit, Math.round(value))),
    'heart rate': heartRates,
    'rounded heart rate': mapBounds(heartRates, Math.round),
  };
  const defects = Object.entries(boundsByQuantity).flatMap(([quantity, bounds]) =>
    findBoundDefects(bounds).map((defect) => `${quantity} ${defect}`),
  );
  if (intensities.slice(1, -1).includes(null)) defects.push('intensity has a null inner bound');
  return defects;
}

function mapBounds(bounds: readonly Bound[], convert: (value: number) => number): Bound[] {
  return bounds.map((bound) => (bound === null ? null : convert(bound)));
}

/** `bounds` alternates the low and high bound of each zone, easiest zone first. */
function findBoundDefects(bounds: readonly Bound[]): string[] {
  const values = bounds.filter((bound) => bound !== null);
  const innerBounds = bounds.slice(1, -1);
  const defects: string[] = [];
  if (bounds[0] !== null || bounds.at(-1) !== null) defects.push('is not open-ended');
  if (values.some((value) => !Number.isFinite(value) || value <= 0)) {
    defects.push('is not finite and positive');
  }
  if (values.some((value, index) => value < (values[index - 1] ?? value))) {
    defects.push('is not ordered');
  }
  if (innerBounds.some((bound, index) => index % 2 === 0 && bound !== innerBounds[index + 1])) {
    defects.push('is not contiguous');
  }
  return defects;
}
