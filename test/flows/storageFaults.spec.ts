import type { AppDriver } from './support/AppDriver';
import { exportFile } from './support/exports';
import { expect, test } from './support/fixtures';
import { buildCyclingTest, buildDraft } from './support/samples';
import { expectSteps } from './support/steps';
import {
  buildEntries,
  failReadsAtLaunch,
  failStorageCalls,
  readEntries,
  restoreStorage,
  TESTS_KEY,
} from './support/storage';
import { getTestRows } from './support/testList';

const SAVE_FAILURE = 'Could not save, try again';
const UNREADABLE_RECORDS = 'Some records could not be read';

async function createDraft(app: AppDriver): Promise<void> {
  await app.tapButton('Start a step test');
  await app.tapButton('Save');
  await expect(app.getButton('Add step')).toBeVisible();
}

test.describe('after a failed write', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launchOnNewStep(buildDraft(0));
    await failStorageCalls(page, 'setItem');
    await app.fillFields({ 'Heart rate': '120', Lactate: '1.2' });
    await app.tapButton('Save step');
    await expect(app.getAlert(SAVE_FAILURE)).toBeVisible();
    await expectSteps(app, ['150 W · 120 bpm · 1.2 mmol/L']);
  });

  test('the message stays on every screen until a retry stores the edit', async ({ app, page }) => {
    await app.tapButton('Retry');
    await app.tapButton('Back');
    await app.openTab('Zones');
    await expect(app.getAlert(SAVE_FAILURE)).toBeVisible();

    await restoreStorage(page);
    await app.tapButton('Retry');
    await expect(app.getAlert(SAVE_FAILURE)).toBeHidden();
    await app.relaunchApp();
    await getTestRows(app).tap();
    await expectSteps(app, ['150 W · 120 bpm · 1.2 mmol/L']);
  });

  test('an export holds the unsaved edit', async ({ app }) => {
    await app.tapButton('Back');
    await app.openTab('Settings');
    await app.tapButton('Export all');
    const file = await exportFile(app, 'JSON');

    expect(JSON.parse(file.content)).toMatchObject({ tests: [{ steps: [{ lactate: 1.2 }] }] });
    await expect(app.getAlert(SAVE_FAILURE)).toBeVisible();
  });
});

test.describe('a record that fails its schema', () => {
  const invalidTest = buildCyclingTest({
    notes: 'Note A',
    steps: [{ intensity: 150, lactate: 77.7 }],
  });

  test.beforeEach(async ({ app }) => {
    const tests = [invalidTest, buildCyclingTest({ date: '2024-03-01' })];
    await app.launchWithRecords({ tests, results: [] });
    await expect(app.getAlert(UNREADABLE_RECORDS)).toBeVisible();
  });

  test('is skipped while its neighbour loads', async ({ app }) => {
    await app.tapButton('Dismiss');

    await expect(app.getAlert(UNREADABLE_RECORDS)).toBeHidden();
    await expect(getTestRows(app)).toHaveText([/2024-03-01.*LT1 214 W · LT2 258 W/]);
  });

  test('is logged without names or readings', async ({ page }) => {
    const log = (await page.consoleMessages()).map((message) => message.text()).join('\n');

    expect(log).toMatch(/skipped/i);
    expect(log).not.toMatch(/Athlete A|Note A|77\.7/);
  });

  test('survives a later save', async ({ app, page }) => {
    await createDraft(app);
    await app.relaunchApp();

    await expect(getTestRows(app)).toHaveCount(2);
    expect((await readEntries(page))[TESTS_KEY]).toContain(JSON.stringify(invalidTest));
  });
});

test('a value that is not JSON survives a later save', async ({ app, page }) => {
  await app.launchWithEntries({ ...buildEntries(), [TESTS_KEY]: '{truncated value' });
  await expect(app.getAlert(UNREADABLE_RECORDS)).toBeVisible();
  await createDraft(app);
  await app.relaunchApp();

  await expect(getTestRows(app)).toHaveCount(1);
  expect((await readEntries(page))[TESTS_KEY]).toContain('{truncated value');
});

test('a failed read offers a retry instead of Onboarding, and writes nothing', async ({
  app,
  page,
}) => {
  const entries = buildEntries({ tests: [buildCyclingTest()] });
  await failReadsAtLaunch(page);
  await app.launchWithEntries(entries);
  await app.tapButton('Retry');
  await expect(app.getHeading(/could not read/i)).toBeVisible();
  expect(await readEntries(page)).toEqual(entries);

  await restoreStorage(page);
  await app.tapButton('Retry');
  await expect(getTestRows(app)).toContainText('LT1 214 W · LT2 258 W');
});

test('data of a newer format version is left untouched', async ({ app, page }) => {
  const entries = { ...buildEntries(), [TESTS_KEY]: JSON.stringify({ version: 2, records: [] }) };
  await app.launchWithEntries(entries);
  await app.relaunchApp();

  await expect(app.getText(/newer version/)).toBeVisible();
  expect(await readEntries(page)).toEqual(entries);
});

test('a failed Delete all data says so and keeps the tests', async ({ app, page }) => {
  await app.launchWithRecords({ tests: [buildCyclingTest()] }, '/settings');
  await failStorageCalls(page, 'removeItem');
  await app.tapButton('Delete all data');
  await app.getField(/DELETE/).fill('DELETE');
  await app.tapButton('Delete all');

  await expect(app.getAlert(/could not delete/i)).toBeVisible();
  await app.relaunchApp();
  await expect(getTestRows(app)).toHaveCount(1);
});
