import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import {
  ATHLETE_A,
  ATHLETE_B,
  buildCyclingTest,
  buildDraft,
  buildRunningTest,
  buildStoppedEarlyTest,
  buildSwimmingTest,
} from './support/samples';
import { deleteTest, getTestRow } from './support/testList';
import { getReferenceHeader, getZoneRow, getZoneRows, pinTest } from './support/zones';

const OLDER_DATE = '2024-03-01';
const NEWER_DATE = '2024-05-12';

/** Taps `buttonName` on the test of `date`, and returns to Zones. */
async function changeTestStatus(
  app: AppDriver,
  date: string,
  buttonName: 'Finish' | 'Edit steps',
): Promise<void> {
  await app.openTab('Tests');
  await getTestRow(app, date).tap();
  await app.tapButton(buttonName);
  await expect(app.getButton(buttonName)).toBeHidden();
  await app.tapButton('Back');
  await app.openTab('Zones');
}

async function switchAthlete(app: AppDriver, name: string): Promise<void> {
  await app.openTab('Settings');
  await app.chooseRadio(new RegExp(`^${name}`));
}

test('returning the only test to draft leaves no zones', async ({ app }) => {
  await app.launchWithRecords({ tests: [buildCyclingTest({ date: NEWER_DATE })] }, '/zones');
  await changeTestStatus(app, NEWER_DATE, 'Edit steps');

  await expect(app.getText('Complete a test to see zones')).toBeVisible();
});

test('finishing an old test does not take over the zones', async ({ app }) => {
  const tests = [buildCyclingTest({ date: NEWER_DATE }), buildDraft(6, { date: OLDER_DATE })];
  await app.launchWithRecords({ tests });
  await changeTestStatus(app, OLDER_DATE, 'Finish');

  await expect(getReferenceHeader(app)).toContainText(NEWER_DATE);
});

test('among tests of one day, the one entered last is the reference', async ({ app }) => {
  const tests = [buildCyclingTest(), buildCyclingTest({ lt2Method: 'obla4' })];
  await app.launchWithRecords({ tests }, '/zones');

  await expect(getZoneRow(app, 'Z2')).toContainText('214–275 W');
});

test('a triathlete has zones for three sports, starting on the one last finished', async ({
  app,
}) => {
  const tests = [
    buildCyclingTest({ date: NEWER_DATE }),
    buildSwimmingTest({ date: NEWER_DATE }),
    buildRunningTest({ date: OLDER_DATE, status: 'draft' }),
  ];
  await app.launchWithRecords({ tests });
  await changeTestStatus(app, OLDER_DATE, 'Finish');

  await expect(app.getRadio('Running')).toBeChecked();
  await expect(getZoneRow(app, 'Z2')).toContainText('5:30–4:30 /km');
  await app.chooseRadio('Swimming');
  await expect(getZoneRow(app, 'Z2')).toContainText('1:50–1:30 /100 m');
  await app.chooseRadio('Cycling');
  await expect(getZoneRow(app, 'Z2')).toContainText('214–258 W');
});

test('a coach keeps a pin for each of two athletes', async ({ app }) => {
  const tests = [
    buildCyclingTest({ date: OLDER_DATE }),
    buildCyclingTest({ date: NEWER_DATE }),
    buildCyclingTest({ athleteId: ATHLETE_B.id, date: '2024-02-02', lt2Method: 'obla4' }),
    buildCyclingTest({ athleteId: ATHLETE_B.id, date: '2024-06-06' }),
  ];
  await app.launchWithRecords({ athletes: [ATHLETE_A, ATHLETE_B], tests });
  await pinTest(app, OLDER_DATE);
  await switchAthlete(app, 'Athlete B');
  await pinTest(app, '2024-02-02');

  await switchAthlete(app, 'Athlete A');
  await app.openTab('Zones');
  await expect(app.getText('Athlete A')).toBeVisible();
  await expect(getReferenceHeader(app)).toContainText(OLDER_DATE);
  await expect(getZoneRow(app, 'Z2')).toContainText('214–258 W');

  await app.relaunchApp();
  await switchAthlete(app, 'Athlete B');
  await app.openTab('Zones');
  await expect(app.getText('Athlete B')).toBeVisible();
  await expect(getReferenceHeader(app)).toContainText('2024-02-02');
  await expect(getZoneRow(app, 'Z2')).toContainText('214–275 W');
});

test('a pin stays when a newer test is finished, and the newer is one tap away', async ({
  app,
}) => {
  const tests = [buildCyclingTest({ date: OLDER_DATE }), buildDraft(6, { date: NEWER_DATE })];
  await app.launchWithRecords({ tests });
  await pinTest(app, OLDER_DATE);
  await changeTestStatus(app, NEWER_DATE, 'Finish');
  await expect(getReferenceHeader(app)).toContainText(OLDER_DATE);

  await app.tapButton(/newer/);
  await expect(getReferenceHeader(app)).toContainText(NEWER_DATE);
});

test.describe('a pinned test', () => {
  test.beforeEach(async ({ app }) => {
    const pinnedTest = buildCyclingTest({ date: OLDER_DATE });
    await app.launchWithRecords({
      tests: [pinnedTest, buildCyclingTest({ date: NEWER_DATE })],
      settings: { referenceTestIds: { [ATHLETE_A.id]: { cycling: pinnedTest.id } } },
    });
  });

  test('is replaced with a notice while it is edited, and returns on Finish', async ({ app }) => {
    await changeTestStatus(app, OLDER_DATE, 'Edit steps');
    await expect(app.getText(/being edited/)).toBeVisible();
    await expect(getReferenceHeader(app)).toContainText(NEWER_DATE);

    await changeTestStatus(app, OLDER_DATE, 'Finish');
    await expect(getReferenceHeader(app)).toContainText(OLDER_DATE);
    await expect(app.getText(/being edited/)).toBeHidden();
  });

  test('is replaced by the latest complete test when it is deleted', async ({ app }) => {
    await deleteTest(app, OLDER_DATE);
    await app.openTab('Zones');

    await expect(getReferenceHeader(app)).toContainText(NEWER_DATE);
  });
});

test.describe('a reference without LT2', () => {
  test.beforeEach(async ({ app }) => {
    const tests = [
      buildCyclingTest({ date: OLDER_DATE }),
      buildStoppedEarlyTest({ date: NEWER_DATE }),
    ];
    await app.launchWithRecords({ tests }, '/zones');
  });

  test('gives the reason, and is replaced by the last usable test only on request', async ({
    app,
  }) => {
    await expect(getReferenceHeader(app)).toContainText(NEWER_DATE);
    await expect(app.getAlert(/no LT2/)).toBeVisible();
    await expect(getZoneRows(app)).toHaveCount(0);

    await app.getAlert().getByRole('button', { name: OLDER_DATE }).tap();
    await expect(getReferenceHeader(app)).toContainText(OLDER_DATE);
    await expect(getZoneRow(app, 'Z2')).toContainText('214–258 W');
  });

  test("leads to that test's manual entry", async ({ app }) => {
    await app.tapButton('Enter LT2 manually');

    await expect(app.getButton('Save LT2')).toBeVisible();
    await expect(app.getText(NEWER_DATE)).toBeVisible();
  });
});
