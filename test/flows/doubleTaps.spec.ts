import { expect, test } from './support/fixtures';
import { buildCyclingTest, buildDraft } from './support/samples';
import { expectSteps, getStepRows } from './support/steps';
import { getTestRows } from './support/testList';
import { getReferenceHeader } from './support/zones';

test('a double tap on Save in Onboarding makes one athlete and opens Tests', async ({ app }) => {
  await app.launchFreshInstall();
  await app.fillFields({ Name: 'Athlete A' });
  await app.doubleTapButton('Save');

  await expect(app.getText('No tests yet')).toBeVisible();
  await app.openTab('Settings');
  await expect(app.getRadio(/^Athlete A/)).toHaveCount(1);
});

test('a double tap on Save in New test makes one test and opens Step entry', async ({ app }) => {
  await app.launchWithRecords();
  await app.tapButton('Start a step test');
  await app.doubleTapButton('Save');

  await expect(app.getButton('Add step')).toBeVisible();
  await app.tapButton('Back');
  await expect(getTestRows(app)).toHaveCount(1);
});

test('a double tap on Add step opens one untouched editor', async ({ app }) => {
  await app.launchOnTest(buildDraft(1));
  await app.doubleTapButton('Add step');

  await app.expectFields({ Intensity: '180', 'Heart rate': '', Lactate: '' });
  await expect(app.getAlert()).toHaveCount(0);
  await app.tapButton('Back');
  await expect(getStepRows(app)).toHaveCount(1);
});

test('a double tap on Save step makes one step', async ({ app }) => {
  await app.launchOnTest(buildDraft(0));
  await app.tapButton('Add step');
  await app.fillFields({ 'Heart rate': '120', Lactate: '1.0' });
  await app.doubleTapButton('Save step');

  await expectSteps(app, ['150 W · 120 bpm · 1.0 mmol/L']);
  await expect(app.getButton('Save step')).toBeHidden();
});

test('a double tap on Finish leaves the test complete', async ({ app }) => {
  await app.launchOnTest(buildDraft(6));
  await app.doubleTapButton('Finish');

  await expect(app.getHeading('Test result')).toBeVisible();
  await app.tapButton('Back');
  await expect(getTestRows(app)).toContainText('LT1 214 W · LT2 258 W');
});

test('a double tap on Use for zones stays on Zones', async ({ app }) => {
  await app.launchWithRecords({ tests: [buildCyclingTest()] });
  await getTestRows(app).tap();
  await app.doubleTapButton('Use for zones');

  await expect(getReferenceHeader(app)).toBeVisible();
});

test('a double tap on a format shares one file', async ({ app, page }) => {
  const fileNames: string[] = [];
  page.on('download', (download) => fileNames.push(download.suggestedFilename()));
  await app.launchWithRecords({ tests: [buildCyclingTest()] }, '/export');
  await app.doubleTapButton('CSV');
  await expect.poll(() => fileNames).not.toEqual([]);
  await expect(app.getButton('CSV')).toBeEnabled();

  expect(fileNames).toHaveLength(1);
});
