import { expect, test } from './support/fixtures';
import { buildRunningSeason } from './support/samples';
import { getTestRows } from './support/testList';
import { getReferenceHeader } from './support/zones';

/** At this instant it is already 16 June at UTC+14, and still 14 June at UTC−11. */
const NOW = new Date('2024-06-15T10:30:00Z');
const LOCAL_DATES = { 'Pacific/Kiritimati': '2024-06-16', 'Pacific/Pago_Pago': '2024-06-14' };

for (const [timezoneId, localDate] of Object.entries(LOCAL_DATES)) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a stored date is the same day on every screen', async ({ app }) => {
      await app.launchWithRecords({ tests: buildRunningSeason() });
      await expect(getTestRows(app)).toHaveText([/2024-05-12/, /2024-03-01/]);
      await app.openTab('Zones');
      await expect(getReferenceHeader(app)).toContainText('2024-05-12');
      await app.openTab('Progress');
      await app.tapButton(/^LT2 .*2024-03-01/);
      await expect(app.getHeading('Test result')).toBeVisible();
      await expect(app.getText('2024-03-01')).toBeVisible();
    });

    test('a new test is dated the local day', async ({ app, page }) => {
      await page.clock.setSystemTime(NOW);
      await app.launchWithRecords({}, '/tests/new');
      await app.expectFields({ Date: localDate });
      await app.tapButton('Save');

      await expect(app.getButton('Add step')).toBeVisible();
      await expect(app.getText(localDate)).toBeVisible();
    });
  });
}
