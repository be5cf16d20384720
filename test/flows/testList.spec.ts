import { expect, test } from './support/fixtures';
import {
  ATHLETE_A,
  ATHLETE_B,
  buildCyclingTest,
  buildDraft,
  buildRunningTest,
} from './support/samples';
import { getTestRows, requestTestDeletion } from './support/testList';

test("the list shows the active athlete's tests, newest first", async ({ app }) => {
  const tests = [
    buildDraft(2, { date: '2024-06-01' }),
    buildRunningTest({ date: '2024-03-01' }),
    buildCyclingTest({ date: '2024-05-12' }),
    buildCyclingTest({ athleteId: ATHLETE_B.id }),
  ];
  await app.launchWithRecords({ athletes: [ATHLETE_A, ATHLETE_B], tests });

  await expect(app.getText('Athlete A')).toBeVisible();
  await expect(getTestRows(app)).toHaveText([
    /2024-06-01.*Cycling.*draft/,
    /2024-05-12.*Cycling.*LT1 214 W · LT2 258 W/,
    /2024-03-01.*Running.*LT1 5:30 \/km · LT2 4:30 \/km/,
  ]);
});

test('cancelling the delete question keeps the test', async ({ app }) => {
  await app.launchWithRecords({ tests: [buildCyclingTest({ date: '2024-05-12' })] });
  await requestTestDeletion(app, '2024-05-12');
  await app.tapButton('Cancel');

  await expect(app.getDialog()).toBeHidden();
  await expect(getTestRows(app)).toHaveCount(1);
});

test('scrolling reaches the oldest of many tests', async ({ app, page }) => {
  const tests = Array.from({ length: 150 }, () => buildCyclingTest());
  await app.launchWithRecords({ tests: [buildCyclingTest({ date: '2020-01-01' }), ...tests] });
  await getTestRows(app).first().tap();
  await app.tapButton('Back');
  await getTestRows(app).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(app.getText('2020-01-01')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});
