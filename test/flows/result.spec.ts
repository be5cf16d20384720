import { expect, test } from './support/fixtures';
import {
  ATHLETE_A,
  buildCyclingTest,
  buildPowerSteps,
  buildReversedTest,
  buildStoppedEarlyTest,
} from './support/samples';
import { tapKeys } from './support/steps';
import { getTestRows } from './support/testList';
import { expectThreshold, overrideThreshold } from './support/thresholds';

test('the method picker lists the answers of all six methods', async ({ app, page }) => {
  await app.launchOnTest(buildCyclingTest());

  await expect(page.getByRole('radio')).toHaveText([
    /Baseline \+ 0\.5.*214 W/,
    /Log-log.*221 W/,
    /Fixed 2\.0.*236 W/,
    /Modified Dmax.*258 W/,
    /Dmax.*238 W/,
    /OBLA 4.*275 W/,
  ]);
});

test('one tap on a method recalculates and saves', async ({ app }) => {
  await app.launchOnTest(buildCyclingTest());
  await app.chooseRadio(/^OBLA 4/);

  await expectThreshold(app, 'LT2', ['275 W', 'OBLA 4']);
  await expect(app.getChart()).toHaveAccessibleName(/LT1 at 214 W.*LT2 at 275 W/);
  await app.relaunchApp();
  await expect(getTestRows(app)).toContainText('LT1 214 W · LT2 275 W');
});

test('W/kg uses the body mass on the day of the test', async ({ app }) => {
  await app.launchWithRecords({
    athletes: [{ ...ATHLETE_A, massKg: 90 }],
    tests: [buildCyclingTest({ massKg: 55, lt2Method: 'obla4' })],
  });
  await getTestRows(app).tap();

  await expectThreshold(app, 'LT2', ['5.0 W/kg']);
});

test('a failure offers the methods that did answer', async ({ app }) => {
  await app.launchOnTest(buildStoppedEarlyTest());
  await app.tapButton(/Modified Dmax.*270 W/);

  await expectThreshold(app, 'LT2', ['270 W']);
  await expect(app.getAlert()).toHaveText([/no reading.*4\.0/i]);
});

test('a failure caused by a low resting lactate leads to that field', async ({ app }) => {
  const steps = buildPowerSteps([1.4, 1.4, 1.6, 2.1, 3.6, 6.0]);
  await app.launchOnTest(buildCyclingTest({ restingLactate: 0.8, steps }));
  await expect(app.getAlert('Threshold not reached within tested range')).toContainText(
    /resting lactate.*0\.8/i,
  );
  await app.tapButton(/resting lactate/);
  await expect(app.getField('Resting lactate')).toBeFocused();
  await app.fillFields({ 'Resting lactate': '' });
  await app.tapButton('Save');

  await expectThreshold(app, 'LT1', ['228 W', '1.9 mmol/L']);
});

test('a detected LT1 that is not below LT2 asks for an override', async ({ app }) => {
  await app.launchOnTest(buildReversedTest());
  const warning = app.getAlert('LT1 not below LT2');
  await warning.getByRole('button', { name: /LT1/ }).tap();
  await tapKeys(app, '200');
  await app.tapButton('Save LT1');

  await expectThreshold(app, 'LT1', ['200 W']);
  await expect(warning).toBeHidden();
});

test('a manual LT1 equal to LT2 gets the same warning', async ({ app }) => {
  await app.launchOnTest(buildCyclingTest({ lt2Method: 'obla4' }));
  await overrideThreshold(app, 'LT1', '275');

  await expect(app.getAlert('LT1 not below LT2')).toBeInViewport();
});

test('changing the default methods leaves existing tests alone', async ({ app }) => {
  await app.launchWithRecords({ tests: [buildCyclingTest()] }, '/settings');
  await app.chooseRadio('Fixed 2.0');
  await app.chooseRadio('OBLA 4');
  await app.openTab('Tests');
  await expect(getTestRows(app)).toContainText('LT1 214 W · LT2 258 W');

  await app.relaunchApp();
  await expect(getTestRows(app)).toContainText('LT1 214 W · LT2 258 W');
});

test("a complete test's readings show without editing it", async ({ app, page }) => {
  await app.launchOnTest(buildCyclingTest());

  await expect(
    page.getByRole('group', { name: 'Step 6 · 300 W · 180 bpm · 6.0 mmol/L' }),
  ).toBeVisible();
});
