import { expect, test } from './support/fixtures';
import { buildCyclingTest, buildDraft, buildTreadmillTest } from './support/samples';
import { addStep, getStepRow } from './support/steps';

test("New test starts from each sport's last protocol, without resting lactate or notes", async ({
  app,
}) => {
  const tests = [
    buildCyclingTest({
      date: '2024-05-12',
      stepMinutes: 5,
      startIntensity: 150,
      increment: 30,
      restingLactate: 0.9,
      notes: 'Note A',
    }),
    buildCyclingTest({ date: '2024-03-01', startIntensity: 100, increment: 20 }),
    buildTreadmillTest({ stepMinutes: 3, startIntensity: 3600 / 10.5, increment: 1.5 }),
  ];
  await app.launchWithRecords({ tests }, '/tests/new');
  await app.expectFields({ 'Step duration': '5', 'Start intensity': '150', Increment: '30' });
  await app.expectFields({ 'Resting lactate': '', Notes: '' });

  await app.chooseRadio('Running');
  await expect(app.getRadio('km/h')).toBeChecked();
  await app.expectFields({ 'Step duration': '3', 'Start intensity': '10.5', Increment: '1.5' });

  await app.chooseRadio('Swimming');
  await app.expectFields({ 'Step duration': '4', 'Start intensity': '', Increment: '' });
});

test.describe('New test', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchWithRecords();
    await app.tapButton('Start a step test');
  });

  test('has a note on how to run a step test', async ({ app }) => {
    await app.tapButton('How to run a step test');

    for (const advice of [/easy/, /equal/, /dry finger/, /cut short/, /unwell/]) {
      await expect(app.getText(advice)).toBeVisible();
    }
  });

  test('refuses a date in the future', async ({ app }) => {
    await app.fillFields({ Date: '2999-01-01' });
    await app.tapButton('Save');

    await expect(app.getAlert(/future/)).toBeInViewport();
    await expect(app.getHeading('New test')).toBeVisible();
  });

  test('gives the range of each field that is out of range', async ({ app }) => {
    await app.fillFields({
      'Start intensity': '19',
      Increment: '0',
      'Step duration': '11',
      'Resting lactate': '0.2',
    });
    await app.tapButton('Save');

    await expect(app.getAlert()).toHaveText([
      /20–2000 W/,
      /increment/i,
      /1(\.0)?–10/,
      /0\.3–25\.0/,
    ]);
  });

  test('limits notes to 2,000 characters', async ({ app }) => {
    await app.fillFields({ Notes: 'n'.repeat(2001) });
    await app.tapButton('Save');
    await expect(app.getAlert(/2,000 characters/)).toBeInViewport();
    await app.expectFields({ Notes: 'n'.repeat(2001) });

    await app.fillFields({ Notes: 'n'.repeat(2000) });
    await app.tapButton('Save');
    await expect(app.getButton('Add step')).toBeVisible();
  });

  test('keeps the typing when the discard question is cancelled', async ({ app }) => {
    await app.fillFields({ Notes: 'Note A' });
    await app.tapButton('Back');
    await expect(app.getDialog()).toContainText(/discard/i);
    await app.tapButton('Cancel');

    await app.expectFields({ Notes: 'Note A' });
  });

  test('saves nothing when the discard question is confirmed', async ({ app }) => {
    await app.fillFields({ Notes: 'Note A' });
    await app.tapButton('Back');
    await app.tapButton('Discard');

    await expect(app.getText('No tests yet')).toBeVisible();
  });
});

test('the details of a test are corrected from Step entry', async ({ app }) => {
  const corrections = {
    Date: '2024-05-10',
    Increment: '25',
    'Step duration': '5',
    'Resting lactate': '0.9',
    Notes: 'Note A',
  };
  await app.launchOnTest(buildDraft(1));
  await app.tapButton('Details');
  await app.fillFields(corrections);
  await app.tapButton('Save');
  await app.tapButton('Details');

  await app.expectFields(corrections);
});

test('a test holds at most 30 steps', async ({ app }) => {
  const steps = Array.from({ length: 29 }, (_, index) => ({
    intensity: 100 + 10 * index,
    lactate: 1.0,
  }));
  await app.launchOnTest(buildCyclingTest({ status: 'draft', steps }));
  await addStep(app, '180', '4');

  await expect(getStepRow(app, 30)).toBeInViewport();
  await expect(app.getText(/30 steps/)).toBeVisible();
  await expect(app.getButton('Add step')).toBeDisabled();
});

test('changing the unit keeps what was typed', async ({ app }) => {
  const texts = { 'Start intensity': '10', Increment: '1', 'Step duration': '3' };
  await app.launchWithRecords({}, '/tests/new');
  await app.chooseRadio('Running');
  await app.fillFields(texts);
  await app.chooseRadio('km/h');

  await app.expectFields(texts);
});

test('the date of an open form follows the clock past midnight', async ({ app, page }) => {
  await page.clock.install({ time: '2024-05-10T22:00:00Z' });
  await app.launchWithRecords({}, '/tests/new');
  await page.clock.fastForward('09:00:00');

  await expect(page.getByLabel('Date')).toHaveValue('2024-05-11');
});

test('a new test is refused when the log is full', async ({ app }) => {
  const tests = Array.from({ length: 480 }, () => buildCyclingTest({ notes: 'n'.repeat(2000) }));
  await app.launchWithRecords({ tests }, '/tests/new');
  await app.tapButton('Save');

  await expect(app.getAlert('No room for another test')).toBeVisible();
});
