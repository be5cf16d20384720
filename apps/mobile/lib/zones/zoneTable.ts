import {
  buildZones,
  findPeakHeartRate,
  usesAnchor,
  type Zone,
  type ZoneFailure,
  type ZoneSystem,
} from '@millimole/physiology';
import type { StepTest, TestResults } from '@/db/schemas';
import { INTENSITIES } from '../limits';
import { isFound, listFoundThresholds } from '../thresholds';
import { listHeartRateNotes } from './heartRateNotes';
import { ZONE_CATALOG, type ZoneDescription } from './zoneCatalog';
import { formatHeartRateRange, formatIntensityRange, type HeartRateSpan } from './zoneRanges';

export interface ZoneRow extends ZoneDescription {
  zone: Zone;
  /** One-based, from the easiest zone. */
  number: number;
  /** Null for an empty zone, whose `purpose` then gives the reason. */
  intensityRange: string | null;
  /** Only for a test entered in km/h. */
  speedRange: string | null;
  heartRateRange: HeartRateSpan[];
}

export interface ZoneTable {
  rows: ZoneRow[];
  /** Footnotes on starred or missing heart rates. */
  notes: string[];
}

/**
 * A heart rate typed with an override counts as a reading when the override is inside the tested
 * range, or when no step has a heart rate.
 */
function findHighestHeartRate(test: StepTest, results: TestResults): number {
  const stepPeak = findPeakHeartRate(test);
  const thresholds = listFoundThresholds(results).filter(
    ({ lactate }) => stepPeak === null || lactate !== null,
  );
  return Math.max(stepPeak ?? 0, ...thresholds.map(({ heartRate }) => heartRate ?? 0));
}

/** The zones of a complete test as the Zones screen and the report show them. */
export function buildZoneTable(
  system: ZoneSystem,
  test: StepTest,
  results: TestResults,
): ZoneTable | ZoneFailure {
  const zones = buildZones(system, {
    unit: test.unit,
    lt1: isFound(results.LT1) ? results.LT1 : null,
    lt2: isFound(results.LT2) ? results.LT2 : null,
  });
  if ('error' in zones) return zones;

  const peakHeartRate = findHighestHeartRate(test, results);
  const intensityName = INTENSITIES[test.unit].name.toLowerCase();

  const rows = zones.map((zone, index): ZoneRow => {
    const intensityRange = formatIntensityRange(test.unit, zone);
    const isEmpty = intensityRange === null;
    return {
      ...ZONE_CATALOG[zone.label],
      ...(isEmpty && { purpose: `LT1 is too close to LT2 for a ${intensityName} range` }),
      zone,
      number: index + 1,
      intensityRange,
      speedRange: test.enteredInKmh && !isEmpty ? formatIntensityRange('kmh', zone) : null,
      heartRateRange: formatHeartRateRange(zone, peakHeartRate),
    };
  });
  const usedResults = usesAnchor(system, 'lt1') ? results : { LT2: results.LT2 };
  return { rows, notes: listHeartRateNotes(test, usedResults, rows, peakHeartRate) };
}
