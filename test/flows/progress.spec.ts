import { getCenter } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import {
  buildCyclingTest,
  buildDraft,
  buildRunningSeason,
  buildStoppedEarlyTest,
} from './support/samples';
import { expectThreshold } from './support/thresholds';

test('Progress needs two complete tests of the chosen sport', async ({ app }) => {
  const tests = [buildCyclingTest(), buildDraft(6), ...buildRunningSeason()];
  await app.launchWithRecords({ tests }, '/progress');
  await app.chooseRadio('Cycling');
  await expect(app.getText('Add another test to see progression')).toBeVisible();

  await app.chooseRadio('Running');
  await expect(app.getButton(/^LT2 /)).toHaveCount(2);
});

test('each point opens its test', async ({ app }) => {
  await app.launchWithRecords({ tests: buildRunningSeason() }, '/progress');
  await app.tapButton(/^LT1 .*2024-03-01/);
  await expectThreshold(app, 'LT1', ['5:30 /km']);

  await app.tapButton('Back');
  await app.tapButton(/^Heart rate .*2024-05-12/);
  await expectThreshold(app, 'LT1', ['5:10 /km']);
});

test('two tests of one day each have a point that opens them', async ({ app }) => {
  const tests = [buildCyclingTest(), buildCyclingTest({ lt2Method: 'obla4' })];
  await app.launchWithRecords({ tests }, '/progress');

  for (const intensity of ['258 W', '275 W']) {
    await app.tapButton(new RegExp(`^LT2 ${intensity}`));
    await expectThreshold(app, 'LT2', [intensity]);
    await app.tapButton('Back');
  }
});

test('a later, faster pace is drawn higher and to the right', async ({ app }) => {
  await app.launchWithRecords({ tests: buildRunningSeason() }, '/progress');
  const slower = await getCenter(app.getButton(/^LT2 4:30/));
  const faster = await getCenter(app.getButton(/^LT2 4:10/));

  expect(faster.y).toBeLessThan(slower.y);
  expect(faster.x).toBeGreaterThan(slower.x);
});

test('a missing threshold has no point', async ({ app }) => {
  const tests = [buildCyclingTest({ date: '2024-03-01' }), buildStoppedEarlyTest()];
  await app.launchWithRecords({ tests }, '/progress');

  await expect(app.getButton(/^LT1 /)).toHaveCount(2);
  await expect(app.getButton(/^LT2 /)).toHaveAccessibleName(/258 W.*2024-03-01/);
});

test('Progress says when the tests used different methods', async ({ app }) => {
  const tests = [
    buildCyclingTest({ date: '2024-03-01' }),
    buildCyclingTest({ lt2Method: 'obla4' }),
  ];
  await app.launchWithRecords({ tests }, '/progress');

  await expect(app.getText(/different methods/)).toBeVisible();
});
