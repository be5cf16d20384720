import { buildStepDraft, createId } from '../builders';
import { expectAccessiblePage, SMALL_VIEWPORT } from './support/accessibility';
import { test } from './support/fixtures';
import { failRendering } from './support/renderFault';
import {
  ATHLETE_A,
  ATHLETE_B,
  buildCyclingTest,
  buildDraft,
  buildPowerSteps,
  buildRunningSeason,
  buildStoppedEarlyTest,
  buildSwimmingTest,
  buildTreadmillTest,
} from './support/samples';
import { getStepRow } from './support/steps';
import { buildEntries, failReadsAtLaunch, failStorageCalls, TESTS_KEY } from './support/storage';
import { getTestRow, getTestRows, requestTestDeletion } from './support/testList';
import { getZoneRow } from './support/zones';

const LONG_NAME = 'Athlete A with a name of 40 characters..';
const ATHLETES = [{ ...ATHLETE_A, name: LONG_NAME }, ATHLETE_B];

test.use({ viewport: SMALL_VIEWPORT });

test('Onboarding is accessible', async ({ app }) => {
  await app.launchFreshInstall();
  await app.tapButton('Save');
  await expectAccessiblePage(app.getAlert());
});

test('the empty tabs are accessible', async ({ app }) => {
  await app.launchWithRecords({ athletes: ATHLETES });
  await expectAccessiblePage(app.getText('No tests yet'));
  await app.openTab('Zones');
  await expectAccessiblePage(app.getText('Complete a test to see zones'));
  await app.openTab('Progress');
  await expectAccessiblePage(app.getText('Add another test to see progression'));
});

test('the Tests list and its delete dialog are accessible', async ({ app }) => {
  const tests = [buildSwimmingTest({ date: '2024-03-01' }), buildDraft(2)];
  await app.launchWithRecords({ athletes: ATHLETES, tests });
  await expectAccessiblePage(getTestRow(app, '2024-03-01'));
  await requestTestDeletion(app, '2024-03-01');
  await expectAccessiblePage(app.getButton('Cancel'));
});

test('New test and its discard dialog are accessible', async ({ app }) => {
  await app.launchWithRecords({ athletes: ATHLETES });
  await app.tapButton('Start a step test');
  await app.chooseRadio('Running');
  await app.fillFields({ 'Start intensity': '530' });
  await app.tapButton('How to run a step test');
  await expectAccessiblePage(app.getText(/unwell/));
  await app.tapButton('Back');
  await expectAccessiblePage(app.getButton('Discard'));
});

test('Step entry and its unsaved step dialog are accessible', async ({ app }) => {
  const steps = [
    ...buildPowerSteps([1.0, 1.1, 1.4, 21]),
    { intensity: 270, lactate: 3.6, excluded: true },
  ];
  const draft = buildCyclingTest({ status: 'draft', steps });
  const stepDrafts = [buildStepDraft({ testId: draft.id })];
  await app.launchWithRecords({ tests: [draft], stepDrafts }, `/tests/${draft.id}`);
  await expectAccessiblePage(getStepRow(app, 5));
  await app.tapButton('Finish');
  await expectAccessiblePage(app.getButton('Cancel'));
});

test('the step editor is accessible', async ({ app }) => {
  await app.launchOnTest(buildDraft(2));
  await getStepRow(app, 2).tap();
  await app.fillFields({ Lactate: '30' });
  await expectAccessiblePage(app.getAlert());
});

test('Test result, Test details and Manual override are accessible', async ({ app }) => {
  await app.launchOnTest(buildStoppedEarlyTest());
  await expectAccessiblePage(app.getChart());
  await app.tapButton(/^Details/);
  await expectAccessiblePage(app.getField('Notes'));
  await app.tapButton('Back');
  await app.tapButton('Manual override');
  await expectAccessiblePage(app.getField('Intensity'));
});

test('eight zones in pace, and an unusable reference, are accessible', async ({ app }) => {
  const tests = [buildStoppedEarlyTest(), buildTreadmillTest(), buildSwimmingTest()];
  await app.launchWithRecords(
    { athletes: ATHLETES, tests, settings: { zoneSystem: 'eight' } },
    '/zones',
  );
  await app.chooseRadio('Running');
  await getZoneRow(app, 'Tempo').tap();
  await expectAccessiblePage(getZoneRow(app, 'Sprint'));
  await app.chooseRadio('Cycling');
  await expectAccessiblePage(app.getAlert());
});

test('Progress is accessible', async ({ app }) => {
  await app.launchWithRecords({ athletes: ATHLETES, tests: buildRunningSeason() }, '/progress');
  await expectAccessiblePage(app.getChart(/^LT1/));
});

test('Settings and its delete dialog are accessible', async ({ app }) => {
  await app.launchWithRecords({ athletes: ATHLETES }, '/settings');
  await expectAccessiblePage(app.getText(/version \d+\.\d+/i));
  await app.tapButton('Delete all data');
  await expectAccessiblePage(app.getButton('Cancel'));
});

test('the athlete forms and their delete dialog are accessible', async ({ app }) => {
  await app.launchWithRecords({ athletes: ATHLETES }, '/settings');
  await app.tapButton('Add athlete');
  await expectAccessiblePage(app.getField('Name'));
  await app.tapButton('Back');
  await app.tapButton(`Edit ${LONG_NAME}`);
  await expectAccessiblePage(app.getButton('Delete athlete'));
  await app.tapButton('Delete athlete');
  await expectAccessiblePage(app.getButton('Cancel'));
});

test('the export screens are accessible', async ({ app }) => {
  await app.launchWithRecords({ athletes: ATHLETES, tests: [buildCyclingTest()] }, '/settings');
  await app.tapButton('Export all');
  await expectAccessiblePage(app.getButton('CSV'));
  await app.tapButton('Back');
  await app.tapButton('Export a single test');
  await expectAccessiblePage(getTestRows(app));
  await getTestRows(app).tap();
  await expectAccessiblePage(app.getButton('CSV'));
});

test('the storage banners are accessible', async ({ app, page }) => {
  await app.launchWithEntries({ ...buildEntries(), [TESTS_KEY]: '{' }, '/settings');
  await failStorageCalls(page, 'setItem');
  await app.chooseRadio('Log-log');
  await expectAccessiblePage(app.getButton('Retry'));
});

test('the failed read screen is accessible', async ({ app, page }) => {
  await failReadsAtLaunch(page);
  await app.launchWithRecords();
  await expectAccessiblePage(app.getButton('Retry'));
});

test('the missing test screen is accessible', async ({ app }) => {
  await app.launchWithRecords({}, `/tests/${createId()}`);
  await expectAccessiblePage(app.getButton('Go to tests'));
});

test('the crash screen is accessible', async ({ app, page }) => {
  await app.launchWithRecords({ tests: [buildCyclingTest()] });
  await failRendering(page);
  await getTestRows(app).tap();
  await expectAccessiblePage(app.getButton('Try again'));
});
