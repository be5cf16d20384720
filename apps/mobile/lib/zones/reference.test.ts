import { expect, test } from 'vitest';
import { buildTest, createId } from '../../../../test/builders';
import { resolveReference } from './reference';

const athleteId = createId();
const newerRide = buildTest({ athleteId, date: '2024-06-01' });
const olderRide = buildTest({ athleteId, date: '2024-03-01' });
const run = buildTest({ athleteId, date: '2024-01-01', sport: 'running' });

function buildSettings({ pinnedRide, zoneSport } = {}) {
  return {
    referenceTestIds: { [athleteId]: { cycling: pinnedRide?.id } },
    zoneSports: { [athleteId]: zoneSport },
  };
}

test('the latest complete test is the default', () => {
  const tests = [buildTest({ athleteId, status: 'draft' }), newerRide, olderRide];
  expect(resolveReference(tests, buildSettings()).test).toBe(newerRide);
});

test('drafts alone give no reference', () => {
  expect(resolveReference([{ ...newerRide, status: 'draft' }], buildSettings())).toBeUndefined();
});

test('a pin wins over a newer test', () => {
  const settings = buildSettings({ pinnedRide: olderRide });
  expect(resolveReference([newerRide, olderRide], settings).test).toBe(olderRide);
});

test('a pinned draft keeps its pin while the latest complete test stands in', () => {
  const draft = { ...olderRide, status: 'draft' };
  expect(resolveReference([newerRide, draft], buildSettings({ pinnedRide: draft }))).toMatchObject({
    test: newerRide,
    pinnedTest: draft,
  });
});

test('the stored sport selects its own reference', () => {
  expect(resolveReference([newerRide, run], buildSettings({ zoneSport: 'running' }))).toMatchObject(
    {
      sports: ['cycling', 'running'],
      test: run,
    },
  );
});

test('a stored sport without tests falls back to the sport of the latest test', () => {
  const settings = buildSettings({ zoneSport: 'swimming' });
  expect(resolveReference([newerRide, run], settings).sport).toBe('cycling');
});
