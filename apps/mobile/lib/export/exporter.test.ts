import { afterEach, expect, test, vi } from 'vitest';
import { createRecordingSharing } from '../../../../test/recordingSharing';
import type { ExportFile } from '../sharing';
import { createExporter, type ExportStatus } from './exporter';

const FILE: ExportFile = { name: 'a.csv', mimeType: 'text/csv', content: 'a,b\n' };

function setUpExporter() {
  vi.spyOn(console, 'warn').mockReturnValue();
  const sharing = createRecordingSharing();
  const statuses: ExportStatus[] = [];
  const exporter = createExporter(sharing, (status) => statuses.push(status));
  return { sharing, statuses, exporter };
}

afterEach(() => vi.restoreAllMocks());

test('passes the built file to the share sheet', async () => {
  const { sharing, exporter } = setUpExporter();
  await exporter.exportFile(async () => FILE);
  expect(sharing.files).toEqual([FILE]);
});

test('reports no failure when the sheet is cancelled', async () => {
  const { sharing, statuses, exporter } = setUpExporter();
  sharing.outcome = 'cancelled';
  await exporter.exportFile(() => FILE);
  expect(statuses).toEqual(['busy', 'idle']);
});

test('reports a failure to share', async () => {
  const { sharing, statuses, exporter } = setUpExporter();
  sharing.outcome = 'failed';
  await exporter.exportFile(() => FILE);
  expect(statuses).toEqual(['busy', 'failed']);
});

test('reports a failure to build the file', async () => {
  const { statuses, exporter } = setUpExporter();
  await exporter.exportFile(() => Promise.reject(new Error('Failed to read records')));
  expect(statuses).toEqual(['busy', 'failed']);
});

test('clears a failure when the retry succeeds', async () => {
  const { sharing, statuses, exporter } = setUpExporter();
  sharing.outcome = 'failed';
  await exporter.exportFile(() => FILE);
  sharing.outcome = 'shared';
  await exporter.exportFile(() => FILE);
  expect(statuses).toEqual(['busy', 'failed', 'busy', 'idle']);
});

test('opens one sheet for a double tap', async () => {
  const { sharing, statuses, exporter } = setUpExporter();
  await Promise.all([exporter.exportFile(() => FILE), exporter.exportFile(() => FILE)]);
  expect(sharing.files).toEqual([FILE]);
  expect(statuses).toEqual(['busy', 'idle']);
});
