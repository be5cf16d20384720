import { readFile } from 'node:fs/promises';
import type { AppDriver } from './AppDriver';

/** Taps a format, and returns the file that the share sheet's browser stand-in downloads. */
export async function exportFile(
  app: AppDriver,
  format: 'CSV' | 'JSON' | 'Markdown',
): Promise<{ name: string; content: string }> {
  const downloadPromise = app.page.waitForEvent('download');
  await app.tapButton(format);
  const download = await downloadPromise;
  const content = await readFile(await download.path(), 'utf8');
  return { name: download.suggestedFilename(), content };
}
