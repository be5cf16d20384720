import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FORMAT_VERSION } from '@/db/schemas';
import { deriveResults } from '@/state/results';
import { buildAthlete, buildRecords, buildStepDraft, buildTest } from '../../../../test/builders';
import { buildAthleteLog, hostileText } from '../../../../test/exportFixtures';
import { buildJson, buildTestJson } from './json';

test('holds every record of every athlete, with the format version', () => {
  const athletes = [buildAthlete(), buildAthlete({ name: 'Athlete B' })];
  const tests = athletes.map((athlete) => buildTest({ athleteId: athlete.id }));
  const stepDrafts = tests.map(({ id }) => buildStepDraft({ testId: id }));
  const records = buildRecords({ athletes, tests, stepDrafts, settings: { zoneSystem: 'eight' } });
  expect(JSON.parse(buildJson(records))).toEqual({ formatVersion: FORMAT_VERSION, ...records });
});

test('keeps the excluded flag and the unrounded intensity of a step', () => {
  const steps = [{ intensity: 3600 / 9.5, lactate: 1, excluded: true }];
  const tests = [buildTest({ sport: 'running', unit: 'secPerKm', steps })];
  expect(JSON.parse(buildJson(buildRecords({ tests })))).toMatchObject({ tests: [{ steps }] });
});

test('limits a single-test export to that test and its athlete', () => {
  const [stepTest, otherTest] = [buildTest(), buildTest()];
  const stepDraft = buildStepDraft({ testId: stepTest.id });
  const log = buildAthleteLog({
    tests: [otherTest, stepTest],
    stepDrafts: [buildStepDraft({ testId: otherTest.id }), stepDraft],
  });
  expect(JSON.parse(buildTestJson(log, stepTest))).toEqual({
    formatVersion: FORMAT_VERSION,
    athletes: [log.athlete],
    tests: [stepTest],
    results: deriveResults(stepTest),
    stepDrafts: [stepDraft],
  });
});

test('round-trips any name and notes', () => {
  fc.assert(
    fc.property(hostileText, hostileText, (name, notes) => {
      const log = buildAthleteLog({ athlete: buildAthlete({ name }) });
      expect(JSON.parse(buildTestJson(log, buildTest({ notes })))).toMatchObject({
        athletes: [{ name }],
        tests: [{ notes }],
      });
    }),
  );
});
