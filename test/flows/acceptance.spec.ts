import { exportFile } from './support/exports';
import { expect, test } from './support/fixtures';
import {
  buildCyclingTest,
  buildDraft,
  buildRunningSeason,
  buildStoppedEarlyTest,
} from './support/samples';
import { addStep, expectSteps, getStepRows } from './support/steps';
import { readEntries } from './support/storage';
import { deleteTest, getTestRow, getTestRows } from './support/testList';
import { expectThreshold } from './support/thresholds';
import { getReferenceHeader, getZoneRows } from './support/zones';

test('acceptance check 1: a fresh install opens Onboarding, then an empty list', async ({
  app,
}) => {
  await app.launchFreshInstall();
  await app.fillFields({ Name: 'Athlete A' });
  await app.chooseRadio('Running');
  await app.tapButton('Save');

  await expect(app.getHeading('Tests')).toBeVisible();
  await expect(app.getText('No tests yet')).toBeVisible();
  await expect(app.getButton('Start a step test')).toBeVisible();
});

test('acceptance check 2: Finish is disabled with three steps', async ({ app }) => {
  await app.launchOnTest(buildDraft(3));

  await expect(getStepRows(app)).toHaveCount(3);
  await expect(app.getButton('Finish')).toBeDisabled();
});

test('acceptance check 3: lactate 30 gets an inline error and is not saved', async ({ app }) => {
  await app.launchOnTest(buildDraft(1));
  await addStep(app, '132', '30');

  await expect(app.getAlert('0.3–25.0 mmol/L')).toBeVisible();
  await app.expectFields({ Lactate: '30' });
  await app.tapButton('Back');
  await expectSteps(app, ['150 W · 120 bpm · 1.0 mmol/L']);
});

test('acceptance check 4: OBLA 4 finds LT2 at 275 W', async ({ app }) => {
  await app.launchOnTest(buildDraft(6, { lt2Method: 'obla4' }));
  await app.tapButton('Finish');

  await expectThreshold(app, 'LT2', ['275 W', '170 bpm', '4.0 mmol/L', 'OBLA 4']);
});

test('acceptance check 5: baseline + 0.5 finds LT1 at 1.5 mmol/L', async ({ app }) => {
  await app.launchOnTest(buildDraft(6, { lt1Method: 'baselinePlus05', restingLactate: null }));
  await app.tapButton('Finish');

  await expectThreshold(app, 'LT1', ['214 W', '1.5 mmol/L', 'Baseline + 0.5']);
});

test('acceptance check 6: a threshold that is not reached offers manual entry', async ({ app }) => {
  await app.launchOnTest(buildStoppedEarlyTest({ status: 'draft' }));
  await app.tapButton('Finish');

  const failure = app.getAlert('Threshold not reached within tested range');
  await expect(failure).toContainText('peaked at 3.0');
  await expect(failure.getByRole('button', { name: /manual/i })).toBeVisible();
});

test('acceptance check 7: Z2 of the 3-zone system runs from LT1 to LT2', async ({ app }) => {
  await app.launchWithRecords({ tests: [buildCyclingTest()], settings: { zoneSystem: 'seven' } });
  await expect(getTestRows(app)).toContainText('LT1 214 W · LT2 258 W');
  await app.openTab('Zones');
  await app.chooseRadio('3-zone');

  await expect(getZoneRows(app)).toHaveText([
    /Z1.*below 214 W.*below 146 bpm/,
    /Z2.*214–258 W.*146–163 bpm/,
    /Z3.*above 258 W.*above 163 bpm/,
  ]);
});

test('acceptance check 8: Zones use the older test once the newer is deleted', async ({ app }) => {
  const tests = ['2024-03-01', '2024-05-12'].map((date) => buildCyclingTest({ date }));
  await app.launchWithRecords({ tests }, '/zones');
  await expect(getReferenceHeader(app)).toHaveAccessibleName('Based on test of 2024-05-12');
  await app.openTab('Tests');
  await deleteTest(app, '2024-05-12');
  await app.openTab('Zones');

  await expect(getReferenceHeader(app)).toHaveAccessibleName('Based on test of 2024-03-01');
});

test('acceptance check 9: Progress has two points a line, with pace labels', async ({ app }) => {
  await app.launchWithRecords({ tests: buildRunningSeason() });
  await app.openTab('Progress');

  await expect(app.getButton(/^LT1 5:[31]0 \/km/)).toHaveCount(2);
  await expect(app.getButton(/^LT2 4:[31]0 \/km/)).toHaveCount(2);
  await expect(app.getButton(/^Heart rate at LT2 170 bpm/)).toHaveCount(2);
  await expect(app.getChart(/^LT1/)).toContainText(/\d:\d\d/);
});

test('acceptance check 10: CSV export shares a .csv file with the header', async ({ app }) => {
  await app.launchOnTest(buildCyclingTest());
  await app.tapButton('Export');
  const file = await exportFile(app, 'CSV');

  expect(file.name).toMatch(/\.csv$/);
  expect(file.content.split(/\r?\n/)[0]).toBe('date,sport,step,intensity,heart_rate,lactate');
});

test('acceptance check 11: tests and settings survive a relaunch', async ({ app }) => {
  await app.launchWithRecords(
    { tests: [buildCyclingTest({ date: '2024-03-01' }), buildDraft(0)] },
    '/settings',
  );
  await app.chooseRadio('OBLA 4');
  await app.openTab('Tests');
  await getTestRow(app, '2024-05-12').tap();
  await addStep(app, '120', '1.2');
  await expect(getStepRows(app)).toHaveCount(1);
  await app.relaunchApp();

  await app.openTab('Settings');
  await expect(app.getRadio('OBLA 4')).toBeChecked();
  await app.openTab('Tests');
  await expect(getTestRow(app, '2024-03-01')).toContainText('LT1 214 W · LT2 258 W');
  await getTestRow(app, '2024-05-12').tap();
  await expectSteps(app, ['150 W · 120 bpm · 1.2 mmol/L']);
});

test('acceptance check 12: deleting all data returns to Onboarding', async ({ app, page }) => {
  await app.launchWithRecords({ tests: [buildCyclingTest()] }, '/settings');
  await app.tapButton('Delete all data');
  await expect(app.getButton('Delete all')).toBeDisabled();
  await app.getField(/DELETE/).fill('DELETE');
  await app.tapButton('Delete all');

  await app.expectFields({ Name: '' });
  await app.relaunchApp();
  await app.expectFields({ Name: '' });
  expect(await readEntries(page)).toEqual({});
});
