import type { ZoneSystem } from '@millimole/physiology';
import type { StepTest, TestResults } from '@/db/schemas';
import { SPORT_LABELS, ZONE_SYSTEM_LABELS } from '../labels';
import { areThresholdsReversed } from '../thresholds';
import { buildZoneTable } from '../zones/zoneTable';
import { escapeText, quoteText } from './markdownSyntax';
import {
  formatProtocolTable,
  formatStepTable,
  formatThresholdTable,
  formatZoneTable,
} from './markdownTables';
import type { AthleteLog } from './types';

// Each `build…Section` returns a list of Markdown blocks.

function buildNotesSection({ notes }: StepTest): string[] {
  return notes.trim() === '' ? [] : ['### Notes', quoteText(notes)];
}

function buildStepsSection(test: StepTest): string[] {
  const blocks = ['### Steps', test.steps.length === 0 ? 'No steps yet.' : formatStepTable(test)];
  if (test.steps.some((step) => step.excluded)) {
    blocks.push('Left-out steps are not used to find the thresholds.');
  }
  return blocks;
}

function buildThresholdsSection(test: StepTest, results: TestResults): string[] {
  const blocks = ['### Thresholds', formatThresholdTable(test, results)];
  if (areThresholdsReversed(test, results)) blocks.push('**Warning:** LT1 not below LT2.');
  return blocks;
}

function buildZonesSection(test: StepTest, results: TestResults, system: ZoneSystem): string[] {
  const heading = `### Zones (${ZONE_SYSTEM_LABELS[system]})`;
  const table = buildZoneTable(system, test, results);
  if ('error' in table) return [heading, `No zones: ${table.error}.`];
  return [heading, formatZoneTable(test, table.rows), ...table.notes.map(escapeText)];
}

function buildTestSection(test: StepTest, { resultsByTest, zoneSystem }: AthleteLog): string[] {
  const blocks = [
    `## ${SPORT_LABELS[test.sport]} test of ${test.date}`,
    '### Protocol',
    formatProtocolTable(test),
    ...buildNotesSection(test),
    ...buildStepsSection(test),
  ];
  if (test.status === 'draft') {
    return [...blocks, 'This test is a draft, so it has no thresholds or zones yet.'];
  }
  const results = resultsByTest[test.id] ?? {};
  return [
    ...blocks,
    ...buildThresholdsSection(test, results),
    ...buildZonesSection(test, results, zoneSystem),
  ];
}

/** A report on every test of `log`, to send to a coach. */
export function buildMarkdown(log: AthleteLog): string {
  const blocks = [
    `# Lactate report: ${escapeText(log.athlete.name)}`,
    ...log.tests.flatMap((test) => buildTestSection(test, log)),
  ];
  return `${blocks.join('\n\n')}\n`;
}
