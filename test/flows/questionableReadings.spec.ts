import { expect, test } from './support/fixtures';
import { buildCyclingTest, buildDraft, buildPowerSteps } from './support/samples';
import { addStep, getStepRow } from './support/steps';
import { expectThreshold } from './support/thresholds';

const BAD_SAMPLE_STEPS = buildPowerSteps([1.2, 4.0, 1.3, 2.0, 3.5, 6.0]);

const SIGN_CASES = [
  {
    sign: 'lactate 1.0 above the next step',
    steps: buildPowerSteps([1.0, 3.5, 2.5]),
    message: /sweat/i,
  },
  { sign: 'a missed decimal point', steps: buildPowerSteps([1.4, 20]), message: /2\.0/ },
  {
    sign: 'an early rise that falls back',
    steps: buildPowerSteps([1.0, 1.8, 1.3]),
    message: /LT1/,
  },
  {
    sign: 'a heart rate 10 above the next step',
    steps: [...buildPowerSteps([1.0, 1.1]), { intensity: 210, heartRate: 122, lactate: 1.4 }],
    message: /heart rate/i,
  },
];

for (const { sign, steps, message } of SIGN_CASES) {
  test(`${sign} marks its row`, async ({ app }) => {
    await app.launchOnTest(buildCyclingTest({ status: 'draft', steps }));

    await expect(app.getAlert()).toHaveText([message]);
    await expect(app.getButton('Edit step 2')).toBeVisible();
    await expect(app.getButton('Leave out step 2')).toBeVisible();
  });
}

test('a questionable reading is saved as typed, and its offers come into view', async ({ app }) => {
  await app.launchOnTest(buildDraft(5));
  await addStep(app, '180', '20');

  await expect(getStepRow(app, 6)).toHaveAccessibleName(/20\.0 mmol\/L/);
  await expect(app.getButton('Edit step 6')).toBeInViewport({ ratio: 1 });
  await expect(app.getButton('Finish')).toBeEnabled();
});

test('leaving out a questionable reading clears its mark', async ({ app }) => {
  await app.launchOnTest(buildCyclingTest({ status: 'draft', steps: BAD_SAMPLE_STEPS }));
  await app.tapButton('Leave out step 2');

  await expect(getStepRow(app, 2)).toHaveAccessibleName(/4\.0 mmol\/L.*left out/);
  await expect(app.getAlert()).toHaveCount(0);
});

test('Test result leads to a questionable reading, and Finish recalculates', async ({ app }) => {
  await app.launchOnTest(buildCyclingTest({ steps: BAD_SAMPLE_STEPS }));
  await expectThreshold(app, 'LT1', ['155 W']);
  await app.tapButton(/step 2/);
  await app.tapButton('Leave out');
  await app.tapButton('Finish');

  // The level of 1.7 lies 4/7 of the way from 210 W to 240 W.
  await expectThreshold(app, 'LT1', ['227 W']);
});
