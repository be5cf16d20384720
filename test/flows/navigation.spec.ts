import { createId } from '../builders';
import { expect, test } from './support/fixtures';
import { failRendering, restoreRendering } from './support/renderFault';
import { buildCyclingTest } from './support/samples';
import { getTestRows } from './support/testList';
import { expectThreshold } from './support/thresholds';

test('Back does not return to Onboarding', async ({ app, page }) => {
  await app.launchFreshInstall();
  await app.fillFields({ Name: 'Athlete A' });
  await app.tapButton('Save');
  await expect(app.getText('No tests yet')).toBeVisible();
  await page.goBack();

  // The Tests list is the app's only history entry, so Back leaves the app.
  await expect(page).toHaveURL('about:blank');
});

test('a link to Onboarding opens Tests once there is an athlete', async ({ app }) => {
  await app.launchWithRecords({}, '/onboarding');

  await expect(app.getHeading('Tests')).toBeVisible();
});

test('Back does not return to a saved New test form', async ({ app, page }) => {
  await app.launchWithRecords();
  await app.tapButton('Start a step test');
  await app.fillFields({ 'Start intensity': '100' });
  await app.tapButton('Save');
  await expect(app.getButton('Add step')).toBeVisible();
  await page.goBack();

  await expect(getTestRows(app)).toHaveText([/draft/]);
});

for (const [target, path] of Object.entries({ test: `/tests/${createId()}`, page: '/missing' })) {
  test(`a link to a missing ${target} shows a message and a way on`, async ({ app }) => {
    await app.launchWithRecords({}, path);
    await expect(app.getText(`${target} not found`)).toBeVisible();
    await app.tapButton('Go to tests');

    await expect(app.getHeading('Tests')).toBeVisible();
  });
}

test.describe('a screen that throws', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launchWithRecords({ tests: [buildCyclingTest()] });
    await expect(getTestRows(app)).toBeVisible();
    await failRendering(page);
    await getTestRows(app).tap();
    await expect(app.getHeading(/went wrong/)).toBeVisible();
  });

  test('shows a way back to the tests', async ({ app }) => {
    await app.tapButton('Go to tests');

    await expect(getTestRows(app)).toContainText('LT1 214 W · LT2 258 W');
  });

  test('renders on a retry once the fault is gone', async ({ app, page }) => {
    await restoreRendering(page);
    await app.tapButton('Try again');

    await expectThreshold(app, 'LT1', ['214 W']);
  });
});
