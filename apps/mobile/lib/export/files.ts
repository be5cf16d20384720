import type { AllRecords, StepTest } from '@/db/schemas';
import type { ExportFile } from '../sharing';
import { buildCsv } from './csv';
import { buildFileName } from './fileName';
import { buildJson, buildTestJson } from './json';
import { buildMarkdown } from './markdown';
import type { AthleteLog, ExportFormat } from './types';

const FILE_TYPES: Record<ExportFormat, { extension: string; mimeType: string }> = {
  csv: { extension: 'csv', mimeType: 'text/csv' },
  json: { extension: 'json', mimeType: 'application/json' },
  markdown: { extension: 'md', mimeType: 'text/markdown' },
};

function createFile(format: ExportFormat, nameParts: string[], content: string): ExportFile {
  const { extension, mimeType } = FILE_TYPES[format];
  return { name: buildFileName(nameParts, extension), mimeType, content };
}

/** Holds `test` and no other test of `log`. */
export function buildTestFile(format: ExportFormat, log: AthleteLog, test: StepTest): ExportFile {
  const nameParts = [log.athlete.name, test.sport, test.date];
  switch (format) {
    case 'csv':
      return createFile(format, nameParts, buildCsv([test]));
    case 'json':
      return createFile(format, nameParts, buildTestJson(log, test));
    case 'markdown':
      return createFile(format, nameParts, buildMarkdown({ ...log, tests: [test] }));
  }
}

/** Holds every test of one athlete: oldest first in CSV, newest first in Markdown. */
export function buildAthleteFile(
  format: 'csv' | 'markdown',
  log: AthleteLog,
  exportDate: string,
): ExportFile {
  const content = format === 'csv' ? buildCsv([...log.tests].reverse()) : buildMarkdown(log);
  return createFile(format, [log.athlete.name, 'all tests', exportDate], content);
}

/** Holds every record of every athlete, as JSON. */
export function buildAllRecordsFile(records: AllRecords, exportDate: string): ExportFile {
  return createFile('json', ['all data', exportDate], buildJson(records));
}
