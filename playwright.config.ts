import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './test/chromium';

const HOST = '127.0.0.1';
const PORT = 4319;
const BASE_URL = `http://${HOST}:${PORT}`;

export default defineConfig({
  testDir: 'test/flows',
  tsconfig: 'test/tsconfig.json',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  retries: 0,
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: BASE_URL,
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: `npx sirv dev/dist --single --quiet --host ${HOST} --port ${PORT}`,
    url: BASE_URL,
  },
});
