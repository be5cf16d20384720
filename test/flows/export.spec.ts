import { parse } from 'csv-parse/sync';
import { exportFile } from './support/exports';
import { expect, test } from './support/fixtures';
import { ATHLETE_A, ATHLETE_B, buildCyclingTest, buildRunningTest } from './support/samples';
import { getTestRow } from './support/testList';

const TESTS = [
  buildCyclingTest({ date: '2024-03-01' }),
  buildRunningTest({ date: '2024-05-12' }),
  buildCyclingTest({ date: '2024-06-06', athleteId: ATHLETE_B.id }),
];

test.beforeEach(async ({ app }) => {
  await app.launchWithRecords({ athletes: [ATHLETE_A, ATHLETE_B], tests: TESTS }, '/settings');
});

test('JSON of everything holds the records of every athlete', async ({ app }) => {
  await app.tapButton('Export all');
  const file = await exportFile(app, 'JSON');

  expect(JSON.parse(file.content)).toMatchObject({
    formatVersion: 1,
    athletes: [ATHLETE_A, ATHLETE_B],
    tests: TESTS,
  });
});

test("CSV of everything holds the active athlete's tests, and its name says so", async ({
  app,
}) => {
  await app.tapButton('Export all');
  const file = await exportFile(app, 'CSV');
  const rows = parse<{ date: string }>(file.content, { columns: true });

  expect(file.name).toMatch(/athlete-a.*\.csv$/);
  expect(new Set(rows.map((row) => row.date))).toEqual(new Set(['2024-03-01', '2024-05-12']));
});

test('a Markdown report of one test holds no other', async ({ app }) => {
  await app.tapButton('Export a single test');
  await getTestRow(app, '2024-05-12').tap();
  const file = await exportFile(app, 'Markdown');

  expect(file.name).toMatch(/\.md$/);
  expect(file.content).toContain('2024-05-12');
  expect(file.content).not.toContain('2024-03-01');
});
