import { expect, test } from './support/fixtures';
import { buildCyclingTest, buildDraft, buildPowerSteps } from './support/samples';
import { addStep, expectSteps, getStepRow, getStepRows, tapKeys } from './support/steps';
import { getTestRows } from './support/testList';

test('a tapped row is edited in place', async ({ app }) => {
  await app.launchOnTest(buildDraft(2));
  await getStepRow(app, 1).tap();
  await app.getField('Lactate').tap();
  await tapKeys(app, '.8');
  await app.tapButton('Save step');

  await expectSteps(app, ['150 W · 120 bpm · 0.8 mmol/L', '180 W · 132 bpm · 1.1 mmol/L']);
});

test('a left-out step stays in the table and counts only once included again', async ({ app }) => {
  await app.launchOnTest(buildDraft(4));
  await getStepRow(app, 2).tap();
  await app.tapButton('Leave out');
  await expect(getStepRow(app, 2)).toHaveAccessibleName(/180 W.*left out/);
  await expect(app.getButton('Finish')).toBeDisabled();

  await getStepRow(app, 2).tap();
  await app.tapButton('Include');
  await expect(app.getButton('Finish')).toBeEnabled();
});

test('deleting a step renumbers the rest, and Undo restores it', async ({ app }) => {
  await app.launchOnTest(buildDraft(2));
  await getStepRow(app, 1).tap();
  await app.tapButton('Delete step');
  await expectSteps(app, ['180 W · 132 bpm · 1.1 mmol/L']);

  await app.tapButton('Undo');
  await expectSteps(app, ['150 W · 120 bpm · 1.0 mmol/L', '180 W · 132 bpm · 1.1 mmol/L']);
});

test('a second sample at one intensity does not count toward Finish', async ({ app }) => {
  const steps = [...buildPowerSteps([1.0, 1.1, 1.4]), { intensity: 210, lactate: 1.5 }];
  await app.launchOnTest(buildCyclingTest({ status: 'draft', steps }));

  await expect(getStepRows(app)).toHaveCount(4);
  await expect(app.getButton('Finish')).toBeDisabled();
});

test('the status line counts missing steps, then says whether 4.0 was reached', async ({ app }) => {
  await app.launchOnTest(buildDraft(3));
  await expect(app.getText(/1 more step/)).toBeVisible();
  await addStep(app, '156', '3');
  await expect(app.getText(/no reading.*4\.0/i)).toBeVisible();
  await addStep(app, '168', '5');
  await expect(app.getText(/lactate.*reached 4\.0/i)).toBeVisible();
});

test('a step that does not rise gets a warning and is saved', async ({ app }) => {
  await app.launchOnNewStep(buildDraft(1));
  await app.fillFields({ Intensity: '140', 'Heart rate': '118', Lactate: '1.0' });
  await expect(app.getAlert(/not rise/)).toBeVisible();
  await app.tapButton('Save step');

  await expectSteps(app, ['150 W · 120 bpm · 1.0 mmol/L', '140 W · 118 bpm · 1.0 mmol/L']);
});

test('an intensity that would be out of range is not prefilled', async ({ app }) => {
  const steps = [{ intensity: 1990, lactate: 1.0 }];
  await app.launchOnNewStep(buildCyclingTest({ status: 'draft', increment: 30, steps }));

  await app.expectFields({ Intensity: '' });
});

test.describe('a half-typed step', () => {
  const expectedTexts = { Intensity: '270', 'Heart rate': '168', Lactate: '3.' };

  test.beforeEach(async ({ app }) => {
    await app.launchOnTest(buildDraft(4));
    await app.tapButton('Add step');
    await tapKeys(app, '168');
    await tapKeys(app, '3.');
    await app.expectFields(expectedTexts);
  });

  test('is still there after leaving the screen', async ({ app }) => {
    await app.tapButton('Back');
    await expect(getStepRows(app)).toHaveCount(4);
    await app.tapButton('Back');
    await getTestRows(app).tap();
    await app.tapButton('Add step');

    await app.expectFields(expectedTexts);
  });

  test('can be completed after a relaunch', async ({ app }) => {
    await app.relaunchApp();
    await getTestRows(app).tap();
    await app.tapButton('Resume');
    await tapKeys(app, '6');

    await app.expectFields({ ...expectedTexts, Lactate: '3.6' });
  });

  test('is not discarded by Finish without a question', async ({ app }) => {
    await app.tapButton('Back');
    await app.tapButton('Finish');

    await expect(app.getDialog()).toContainText(/step 5/i);
    await app.tapButton('Discard and finish');
    await expect(app.getHeading('Test result')).toBeVisible();
  });
});
