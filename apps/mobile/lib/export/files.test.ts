import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import uniq from 'lodash/uniq';
import { expect, test } from 'vitest';
import { buildAthlete, buildRecords, buildTest } from '../../../../test/builders';
import { buildAthleteLog, hostileText } from '../../../../test/exportFixtures';
import { parseMarkdown } from '../../../../test/parseMarkdown';
import { buildAllRecordsFile, buildAthleteFile, buildTestFile } from './files';
import { EXPORT_FORMATS } from './types';

const EXPORT_DATE = '2024-07-01';
const olderTest = buildTest({ date: '2024-03-02' });
const log = buildAthleteLog({ tests: [buildTest({ date: '2024-06-08' }), olderTest] });

test.each([
  ['csv', 'millimole-athlete-a-cycling-2024-03-02.csv', 'text/csv'],
  ['json', 'millimole-athlete-a-cycling-2024-03-02.json', 'application/json'],
  ['markdown', 'millimole-athlete-a-cycling-2024-03-02.md', 'text/markdown'],
] as const)('sets the name and MIME type of a single-test %s file', (format, name, mimeType) => {
  expect(buildTestFile(format, log, olderTest)).toMatchObject({ name, mimeType });
});

test.each(EXPORT_FORMATS)('limits a single-test %s file to that test', (format) => {
  const { content } = buildTestFile(format, log, olderTest);
  expect(content).toContain('2024-03-02');
  expect(content).not.toContain('2024-06-08');
});

test('names a file of all tests after its athlete', () => {
  const { name } = buildAthleteFile('csv', log, EXPORT_DATE);
  expect(name).toBe('millimole-athlete-a-all-tests-2024-07-01.csv');
});

test('names the file of all records after the export date', () => {
  const { name } = buildAllRecordsFile(buildRecords(), EXPORT_DATE);
  expect(name).toBe('millimole-all-data-2024-07-01.json');
});

test('orders CSV rows oldest first', () => {
  const { content } = buildAthleteFile('csv', log, EXPORT_DATE);
  const dates = parse(content, { from: 2 }).map(([date]) => date);
  expect(uniq(dates)).toEqual(['2024-03-02', '2024-06-08']);
});

test('orders Markdown sections newest first', () => {
  const { texts } = parseMarkdown(buildAthleteFile('markdown', log, EXPORT_DATE).content);
  expect(texts.filter((text) => text.startsWith('Cycling'))).toEqual([
    'Cycling test of 2024-06-08',
    'Cycling test of 2024-03-02',
  ]);
});

test('writes the same CSV for any name and notes', () => {
  const expected = buildTestFile('csv', log, olderTest).content;
  fc.assert(
    fc.property(hostileText, hostileText, (name, notes) => {
      const renamedLog = { ...log, athlete: buildAthlete({ name }) };
      expect(buildTestFile('csv', renamedLog, { ...olderTest, notes }).content).toBe(expected);
    }),
  );
});
