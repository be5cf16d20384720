import { defineConfig } from '@playwright/test';
import which from 'which';

const HOST = '127.0.0.1';
const PORT = 4319;
const BASE_URL = `http://${HOST}:${PORT}`;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  for (const command of commands) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(
    `Chromium not found (tried ${commands.join(', ')}). Add it to PATH, or set CHROMIUM_PATH to its executable.`,
  );
}

export default defineConfig({
  testDir: 'test/flows',
  tsconfig: 'test/tsconfig.json',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  retries: 0,
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
  webServer: {
    command: `npx sirv dev/dist --single --quiet --host ${HOST} --port ${PORT}`,
    url: BASE_URL,
  },
});
