import { toEffort } from '@millimole/physiology';
import { DEFAULT_SETTINGS, type Athlete, type Step, type StepTest } from '@/db/schemas';
import { roundDecimal } from '@/lib/format';
import { MAX_STEP_COUNT } from '@/lib/limits';
import { fromEntryValue, getTestUnit, type EntryUnit, type Sport } from '@/lib/units';
import type { Random } from './sampleDataRandom';

/** Intensities are in the protocol's entry unit. */
interface Protocol {
  sport: Sport;
  start: number;
  /** Negative for a pace. */
  change: number;
  /** Where lactate reaches about 4 mmol/L at a `fitness` of 1. */
  threshold: number;
  thresholdHeartRate: number;
  /** The exponent of the lactate curve. A sport with a narrow range of effort has a large one. */
  steepness: number;
}

const RUNNING = { sport: 'running', thresholdHeartRate: 172, steepness: 8.5 } as const;

const PROTOCOLS: Record<EntryUnit, Protocol> = {
  watts: {
    sport: 'cycling',
    start: 120,
    change: 30,
    threshold: 270,
    thresholdHeartRate: 164,
    steepness: 6.5,
  },
  secPerKm: { ...RUNNING, start: 340, change: -20, threshold: 255 },
  kmh: { ...RUNNING, start: 10, change: 1, threshold: 15.5 },
  secPer100m: {
    sport: 'swimming',
    start: 120,
    change: -5,
    threshold: 98,
    thresholdHeartRate: 158,
    steepness: 14,
  },
};

const FINAL_LACTATE = 5.5;
const LACTATE_RISE_AT_THRESHOLD = 3;
const HEART_RATE_PER_LOAD = 15;

export interface TestPlan {
  athlete: Athlete;
  date: string;
  entryUnit: EntryUnit;
  /** Scales the threshold effort. Values from 0.9 to 1.1 keep every reading within its limits. */
  fitness: number;
}

/** Lactate rises exponentially with effort and heart rate linearly, until `FINAL_LACTATE`. */
function simulateSteps(testId: string, { entryUnit, fitness }: TestPlan, random: Random): Step[] {
  const protocol = PROTOCOLS[entryUnit];
  const { unit } = getTestUnit(entryUnit);
  const thresholdEffort = fitness * toEffort(unit, fromEntryValue(entryUnit, protocol.threshold));
  const thresholdHeartRate = protocol.thresholdHeartRate + random.getNumber(-2, 2);
  const baseline = random.getNumber(0.8, 1.1);

  const steps: Step[] = [];
  for (let index = 0; index < MAX_STEP_COUNT; index += 1) {
    const intensity = fromEntryValue(entryUnit, protocol.start + index * protocol.change);
    const load = protocol.steepness * (toEffort(unit, intensity) / thresholdEffort - 1);
    const lactate = baseline + LACTATE_RISE_AT_THRESHOLD * Math.exp(load);
    const heartRate = thresholdHeartRate + HEART_RATE_PER_LOAD * load;
    steps.push({
      id: random.createId(),
      testId,
      index,
      intensity,
      heartRate: roundDecimal(heartRate + random.getNumber(-1, 1)),
      lactate: roundDecimal(lactate * random.getNumber(0.97, 1.03), 1),
      excluded: false,
    });
    if (lactate >= FINAL_LACTATE) break;
  }
  return steps;
}

/** Returns a complete test that uses the default methods. */
export function simulateTest(plan: TestPlan, random: Random): StepTest {
  const { athlete, date, entryUnit } = plan;
  const { sport, start, change } = PROTOCOLS[entryUnit];
  const id = random.createId();
  return {
    id,
    athleteId: athlete.id,
    date,
    sport,
    ...getTestUnit(entryUnit),
    stepMinutes: 4,
    startIntensity: fromEntryValue(entryUnit, start),
    increment: Math.abs(change),
    restingLactate: null,
    massKg: athlete.massKg,
    notes: '',
    status: 'complete',
    lt1Method: DEFAULT_SETTINGS.defaultLt1Method,
    lt2Method: DEFAULT_SETTINGS.defaultLt2Method,
    updatedAt: new Date(date).toISOString(),
    steps: simulateSteps(id, plan, random),
  };
}
