import { expect, test } from './support/fixtures';
import { buildCyclingTest, buildStoppedEarlyTest, buildTreadmillTest } from './support/samples';
import { getStepRow, tapKeys } from './support/steps';
import { getTestRows } from './support/testList';
import { expectThreshold, getThresholdTile, overrideThreshold } from './support/thresholds';
import { getZoneRow } from './support/zones';

test.describe('an override inside the tested range', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchOnTest(buildCyclingTest());
    await overrideThreshold(app, 'LT2', '285');
  });

  test('is interpolated, and marked as manual wherever it shows', async ({ app }) => {
    await expectThreshold(app, 'LT2', ['285 W', '174 bpm', '4.8 mmol/L', 'Manual']);
    await expect(app.getChart()).toHaveAccessibleName(/manual LT2 at 285 W/i);
    await app.relaunchApp();
    await expect(getTestRows(app)).toContainText(/LT2 285 W.*manual/);
  });

  test('survives Edit steps', async ({ app }) => {
    await app.tapButton('Edit steps');
    await getStepRow(app, 6).tap();
    await app.fillFields({ Lactate: '8.0' });
    await app.tapButton('Save step');
    await app.tapButton('Finish');

    await expectThreshold(app, 'LT2', ['285 W', '5.8 mmol/L', 'Manual']);
  });

  test('is dropped by choosing the method that it replaced', async ({ app }) => {
    await expectThreshold(app, 'LT2', ['285 W']);
    await app.chooseRadio(/^Modified Dmax/);

    await expectThreshold(app, 'LT2', ['258 W', 'Modified Dmax']);
  });

  test('moves the zones', async ({ app }) => {
    await app.tapButton('Use for zones');

    await expect(getZoneRow(app, 'Z2')).toHaveText(/214–285 W.*146–174 bpm/);
    await expect(app.getChart()).toContainText(/manual/i);
  });
});

test('an override outside the tested range has a typed heart rate and no lactate', async ({
  app,
}) => {
  await app.launchOnTest(buildStoppedEarlyTest());
  await app.tapButton('Enter LT2 manually');
  await tapKeys(app, '320');
  await app.tapButton('Next');
  await tapKeys(app, '185');
  await app.tapButton('Save LT2');

  await expectThreshold(app, 'LT2', ['320 W', '185 bpm', 'Manual']);
  await expect(getThresholdTile(app, 'LT2')).not.toContainText('mmol/L');
  await app.tapButton('Use for zones');
  await expect(getZoneRow(app, 'Z2')).toHaveText(/233–320 W.*153–185/);
});

test('an override outside the valid power range is refused', async ({ app }) => {
  await app.launchOnTest(buildCyclingTest());
  await overrideThreshold(app, 'LT1', '19');

  await expect(app.getAlert('20–2000 W')).toBeVisible();
  await app.expectFields({ Intensity: '19' });
});

test('an override of a test entered in km/h is typed in km/h', async ({ app }) => {
  await app.launchOnTest(buildTreadmillTest());
  await overrideThreshold(app, 'LT1', '13');

  await expectThreshold(app, 'LT1', ['13.0 km/h', '4:37 /km', 'Manual']);
});
