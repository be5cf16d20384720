export const ZONE_SYSTEMS = ['three', 'seven', 'eight'] as const;
export type ZoneSystem = (typeof ZONE_SYSTEMS)[number];

export const ANCHOR_NAMES = ['lt1', 'lt2'] as const;
export type AnchorName = (typeof ANCHOR_NAMES)[number];

/** A sum of percentages of the thresholds: `{ lt1: 50, lt2: 50 }` is their midpoint. */
export type Boundary = Partial<Record<AnchorName, number>>;

interface ZoneDefinition<Label extends string = string> {
  label: Label;
  /** Null for the last zone, which is open-ended. Each zone starts where the previous one ends. */
  upperBoundary: Boundary | null;
}

const ZONE_DEFINITIONS = {
  three: [
    { label: 'Z1', upperBoundary: { lt1: 100 } },
    { label: 'Z2', upperBoundary: { lt2: 100 } },
    { label: 'Z3', upperBoundary: null },
  ],
  // Touretski
  seven: [
    { label: 'A1', upperBoundary: { lt2: 70 } },
    { label: 'A2', upperBoundary: { lt2: 80 } },
    { label: 'A3', upperBoundary: { lt2: 90 } },
    { label: 'AT', upperBoundary: { lt2: 100 } },
    { label: 'VO2', upperBoundary: { lt2: 107 } },
    { label: 'LT', upperBoundary: { lt2: 115 } },
    { label: 'Sprint', upperBoundary: null },
  ],
  // Couzens
  eight: [
    { label: '1 Recovery', upperBoundary: { lt1: 90 } },
    { label: '2 Aerobic', upperBoundary: { lt1: 100 } },
    { label: '3 Tempo', upperBoundary: { lt1: 50, lt2: 50 } },
    { label: '4 Sub-threshold', upperBoundary: { lt2: 97 } },
    { label: '5 Threshold', upperBoundary: { lt2: 103 } },
    { label: '6 VO2', upperBoundary: { lt2: 112 } },
    { label: '7 Anaerobic', upperBoundary: { lt2: 125 } },
    { label: '8 Sprint', upperBoundary: null },
  ],
} as const satisfies Record<ZoneSystem, readonly ZoneDefinition[]>;

export type ZoneLabel = (typeof ZONE_DEFINITIONS)[ZoneSystem][number]['label'];

/** The zones of `system`, easiest first. */
export function getZoneDefinitions(system: ZoneSystem): readonly ZoneDefinition<ZoneLabel>[] {
  return ZONE_DEFINITIONS[system];
}

export function usesAnchor(system: ZoneSystem, name: AnchorName): boolean {
  return getZoneDefinitions(system).some((zone) => zone.upperBoundary?.[name] !== undefined);
}
