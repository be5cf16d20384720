import moment from 'moment';
import type { AllRecords, Athlete, AthleteProfile, StepTest, TestResults } from '@/db/schemas';
import { formatIsoDate } from '@/lib/dates';
import type { EntryUnit } from '@/lib/units';
import { buildManualResult, deriveResults } from '@/state/results';
import { buildRecords } from '../test/builders';
import { createRandom, type Random } from './sampleDataRandom';
import { simulateTest } from './sampleDataSimulation';

interface AthleteTemplate extends AthleteProfile {
  /** Tests cycle through these, counting back from the latest. */
  entryUnits: readonly [EntryUnit, ...EntryUnit[]];
}

export interface SampleDataOptions {
  athleteCount: number;
  testsPerAthlete: number;
  /** The day of each athlete's latest test. */
  today: Date;
  seed?: number;
}

const TRIATHLETE: AthleteTemplate = {
  name: 'Sample triathlete',
  sport: 'cycling',
  massKg: 72.5,
  entryUnits: ['watts', 'secPerKm', 'watts', 'secPer100m'],
};
const RUNNER: AthleteTemplate = {
  name: 'Sample runner',
  sport: 'running',
  massKg: 58,
  entryUnits: ['kmh'],
};

const DEFAULT_SEED = 1;
const SEASON_DAY_COUNT = 300;
const MIN_DAYS_BETWEEN_TESTS = 7;
const FITNESS = { latest: 1.09, gain: 0.14, noise: 0.008 };
const DEMO_DRAFT_STEP_COUNT = 3;
const DEMO_LT2_OVERRIDE = { intensity: 275, heartRate: null };

/** The tests are oldest first and show rising fitness. Many tests span more than one season. */
function generateHistory(
  { entryUnits, ...profile }: AthleteTemplate,
  testCount: number,
  today: Date,
  random: Random,
): { athlete: Athlete; tests: StepTest[] } {
  const intervalDays = Math.max(MIN_DAYS_BETWEEN_TESTS, SEASON_DAY_COUNT / Math.max(testCount, 1));
  const getPastDate = (intervalCount: number) =>
    moment(today)
      .subtract(Math.round(intervalCount * intervalDays), 'days')
      .toDate();

  const createdAt = getPastDate(testCount).toISOString();
  const athlete = { id: random.createId(), ...profile, createdAt };
  const tests = Array.from({ length: testCount }, (_, index) => {
    const laterTestCount = testCount - 1 - index;
    const date = formatIsoDate(getPastDate(laterTestCount));
    const entryUnit = entryUnits[laterTestCount % entryUnits.length] ?? entryUnits[0];
    const trend = FITNESS.latest - (FITNESS.gain * laterTestCount) / testCount;
    const fitness = trend + random.getNumber(-FITNESS.noise, FITNESS.noise);
    return simulateTest({ athlete, date, entryUnit, fitness }, random);
  });
  return { athlete, tests };
}

/** Returns complete tests of triathletes and runners in turn. The first athlete is active. */
export function generateSampleRecords({
  athleteCount,
  testsPerAthlete,
  today,
  seed = DEFAULT_SEED,
}: SampleDataOptions): AllRecords {
  const random = createRandom(seed);
  const histories = Array.from({ length: athleteCount }, (_, index) => {
    const template = index % 2 === 0 ? TRIATHLETE : RUNNER;
    const name = `${template.name} ${index + 1}`;
    return generateHistory({ ...template, name }, testsPerAthlete, today, random);
  });
  return buildRecords({
    athletes: histories.map(({ athlete }) => athlete),
    tests: histories.flatMap(({ tests }) => tests),
  });
}

function convertToDraft(test: StepTest): StepTest {
  return { ...test, status: 'draft', steps: test.steps.slice(0, DEMO_DRAFT_STEP_COUNT) };
}

/** Returns a season of a triathlete, who has a draft of `today` and one override, and a runner. */
export function generateDemoRecords(today: Date): AllRecords {
  const random = createRandom(DEFAULT_SEED);
  const triathlete = generateHistory(TRIATHLETE, 14, today, random);
  const runner = generateHistory(RUNNER, 6, today, random);

  const latestTest = triathlete.tests.at(-1);
  const tests = [...triathlete.tests, ...runner.tests].map((test) =>
    test === latestTest ? convertToDraft(test) : test,
  );

  const overriddenTest = tests.filter(({ sport }) => sport === 'cycling').at(-3);
  const getOverrides = (test: StepTest): TestResults =>
    test === overriddenTest ? { LT2: buildManualResult(test, 'LT2', DEMO_LT2_OVERRIDE) } : {};

  return buildRecords({
    athletes: [triathlete.athlete, runner.athlete],
    tests,
    results: tests.flatMap((test) => deriveResults(test, getOverrides(test))),
  });
}
