import fc from 'fast-check';
import times from 'lodash/times';
import { beforeAll, expect, it, vi } from 'vitest';
import { buildAthlete, buildRecords, buildTest, TYPICAL_STEPS } from '../builders';
import { serializeRecords } from '../serializeRecords';
import { ATHLETE_COMMANDS } from './athleteCommands';
import type { UserCommand } from './commands';
import type { Outcome } from './controlledStorage';
import { startSimulation } from './simulation';
import { TEST_COMMANDS } from './testCommands';

const RUN_COUNT = Number(process.env.STORAGE_MODEL_RUNS ?? 200);
const NO_TIMEOUT = 0;

type SimulationEvent =
  | { type: 'runCommand'; name: string; choice: number }
  | { type: 'settleCalls'; outcomes: Outcome[] }
  | { type: 'settleAllCalls' | 'recoverFromFailures' | 'deleteAllData' | 'killAndRelaunch' };

const COMMANDS: Record<string, UserCommand> = { ...ATHLETE_COMMANDS, ...TEST_COMMANDS };
const FREQUENT_COMMANDS = ['addStep', 'addStep', 'typeDraft', 'typeDraft', 'createTest'];

const commandArbitrary = fc.record({
  type: fc.constant('runCommand'),
  name: fc.constantFrom(...FREQUENT_COMMANDS, ...Object.keys(COMMANDS)),
  choice: fc.nat(9999),
});
const outcomeArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constant('success') },
  { weight: 1, arbitrary: fc.constantFrom('failure', 'appliedFailure') },
);
const settleArbitrary = fc.record({
  type: fc.constant('settleCalls'),
  outcomes: fc.array(outcomeArbitrary, { minLength: 1, maxLength: 3 }),
});
const eventArbitrary: fc.Arbitrary<SimulationEvent> = fc.oneof(
  { weight: 120, arbitrary: commandArbitrary },
  { weight: 45, arbitrary: settleArbitrary },
  { weight: 20, arbitrary: fc.constant({ type: 'settleAllCalls' }) },
  { weight: 6, arbitrary: fc.constant({ type: 'recoverFromFailures' }) },
  { weight: 10, arbitrary: fc.constant({ type: 'killAndRelaunch' }) },
  { weight: 1, arbitrary: fc.constant({ type: 'deleteAllData' }) },
);

/** Saves one command, then kills the app partway through saving a second on the same test. */
const interruptedSaveArbitrary = fc
  .record({
    savedName: fc.constantFrom('typeDraft', 'setOverride', 'pinReference'),
    command: commandArbitrary,
    writeCount: fc.integer({ min: 1, max: 2 }),
  })
  .map(({ savedName, command, writeCount }): SimulationEvent[] => [
    { ...command, name: savedName },
    { type: 'recoverFromFailures' },
    command,
    { type: 'settleCalls', outcomes: times(writeCount, () => 'success') },
    { type: 'killAndRelaunch' },
  ]);

const eventsArbitrary = fc
  .array(fc.oneof({ weight: 15, arbitrary: eventArbitrary }, interruptedSaveArbitrary), {
    maxLength: 150,
    size: 'max',
  })
  .map((events) => events.flat());

const athletes = [buildAthlete(), buildAthlete({ name: 'Athlete B' })];
const tests = athletes.flatMap(({ id: athleteId }) => [
  buildTest({ athleteId }),
  buildTest({ athleteId, status: 'draft', steps: TYPICAL_STEPS.slice(0, 3) }),
]);
const SEEDED_ENTRIES = serializeRecords(buildRecords({ athletes, tests }));

async function runEvents(isFreshInstall: boolean, events: SimulationEvent[]): Promise<void> {
  let simulation = await startSimulation(isFreshInstall ? {} : SEEDED_ENTRIES);
  for (const event of events) {
    if (event.type === 'runCommand') {
      const command = COMMANDS[event.name];
      expect.assert(command);
      await simulation.runCommand(command, event.choice);
    } else if (event.type === 'settleCalls') {
      await simulation.settleCalls(event.outcomes);
    } else if (event.type === 'killAndRelaunch') {
      simulation = await simulation.killAndRelaunch();
    } else {
      await simulation[event.type]();
    }
  }
  await simulation.recoverFromFailures();
  await simulation.killAndRelaunch();
}

beforeAll(() => {
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  vi.spyOn(console, 'warn').mockImplementation(() => {});
});

it(
  'relaunches with everything reported as saved, under random failures and kills',
  { timeout: NO_TIMEOUT },
  async () => {
    const property = fc.asyncProperty(fc.boolean(), eventsArbitrary, runEvents);
    await fc.assert(property, { numRuns: RUN_COUNT });
  },
);
