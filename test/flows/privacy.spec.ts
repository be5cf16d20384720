import { existsSync } from 'node:fs';
import path from 'node:path';
import { exportFile } from './support/exports';
import { expect, test } from './support/fixtures';
import { buildCyclingTest, buildDraft } from './support/samples';
import { addStep } from './support/steps';
import { getTestRow } from './support/testList';

const BUNDLE_DIRECTORY = path.join(__dirname, '../../dev/dist');

test('the app requests nothing but its own files', async ({ app, page, context, baseURL }) => {
  const urls: URL[] = [];
  context.on('request', (request) => urls.push(new URL(request.url())));
  page.on('websocket', (socket) => urls.push(new URL(socket.url())));
  // A request to another origin is recorded above, and never sent.
  await context.route(
    (url) => url.origin !== baseURL,
    (route) => route.abort(),
  );

  await app.launchWithRecords({ tests: [buildCyclingTest({ date: '2024-03-01' }), buildDraft(5)] });
  await getTestRow(app, '2024-05-12').tap();
  await addStep(app, '180', '6');
  await app.tapButton('Finish');
  await app.tapButton('Use for zones');
  await app.openTab('Progress');
  await app.openTab('Settings');
  await app.tapButton('Export all');
  await exportFile(app, 'JSON');

  const isBundleFile = ({ origin, pathname, search }: URL) =>
    origin === baseURL &&
    search === '' &&
    existsSync(path.join(BUNDLE_DIRECTORY, decodeURIComponent(pathname)));
  expect(urls.some((url) => url.pathname.endsWith('.js'))).toBe(true);
  expect(urls.filter((url) => !isBundleFile(url)).map(String)).toEqual([]);
});
