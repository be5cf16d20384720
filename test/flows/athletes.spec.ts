import { expect, test } from './support/fixtures';
import { ATHLETE_A, ATHLETE_B, buildCyclingTest, buildRunningSeason } from './support/samples';
import { readEntries } from './support/storage';

test('Onboarding refuses a blank name and one of 41 characters', async ({ app }) => {
  await app.launchFreshInstall();
  for (const name of ['   ', 'A'.repeat(41)]) {
    await app.fillFields({ Name: name });
    await app.tapButton('Save');

    await expect(app.getAlert(/40 characters/)).toBeVisible();
  }
});

test('an added athlete starts with no tests', async ({ app }) => {
  await app.launchWithRecords({ tests: [buildCyclingTest()] }, '/settings');
  await app.tapButton('Add athlete');
  await app.fillFields({ Name: 'Athlete B' });
  await app.tapButton('Save');
  await app.chooseRadio(/^Athlete B/);
  await app.openTab('Tests');

  await expect(app.getText('Athlete B')).toBeVisible();
  await expect(app.getText('No tests yet')).toBeVisible();
});

test("an athlete's name and mass are corrected", async ({ app }) => {
  await app.launchWithRecords({}, '/settings');
  await app.tapButton('Edit Athlete A');
  await app.fillFields({ Name: ' 選手 A ', 'Body mass': '72,5' });
  await app.tapButton('Save');

  await expect(app.getRadio(/^選手 A.*72\.5 kg/)).toBeChecked();
});

test('deleting an athlete says how many tests go too, and removes them', async ({ app, page }) => {
  await app.launchWithRecords(
    { athletes: [ATHLETE_A, ATHLETE_B], tests: buildRunningSeason() },
    '/settings',
  );
  await app.tapButton('Edit Athlete A');
  await app.tapButton('Delete athlete');
  await expect(app.getDialog()).toContainText('2 tests');
  await app.tapButton('Delete');

  await expect(app.getRadio(/^Athlete B/)).toBeChecked();
  await expect(app.getRadio(/^Athlete A/)).toBeHidden();
  await expect
    .poll(async () => JSON.stringify(await readEntries(page)))
    .not.toContain(ATHLETE_A.id);
});

test('the last athlete cannot be deleted', async ({ app }) => {
  await app.launchWithRecords({}, `/athletes/${ATHLETE_A.id}`);

  await expect(app.getText(/last athlete.*Delete all/)).toBeVisible();
  await expect(app.getButton('Delete athlete')).toBeHidden();
});
