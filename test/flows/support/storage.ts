import type { Page } from '@playwright/test';
import { getAthleteKeys } from '@/db/keys';
import { buildRecords, type RecordFields } from '../../builders';
import { serializeRecords } from '../../serializeRecords';
import { ATHLETE_A } from './samples';

export type StorageEntries = Record<string, string>;
type StorageMethod = 'getItem' | 'setItem' | 'removeItem';

const KEY_PREFIX = 'millimole:';

/** The localStorage key of the tests of `ATHLETE_A`. */
export const TESTS_KEY = KEY_PREFIX + getAthleteKeys(ATHLETE_A.id).tests;

/** Returns the localStorage entries that hold `records`. The default athlete is `ATHLETE_A`. */
export function buildEntries(records: RecordFields = {}): StorageEntries {
  const entries = serializeRecords(buildRecords({ athletes: [ATHLETE_A], ...records }));
  return Object.fromEntries(
    Object.entries(entries).map(([key, value]) => [KEY_PREFIX + key, value]),
  );
}

export function readEntries(page: Page): Promise<StorageEntries> {
  return page.evaluate(() => Object.fromEntries(Object.entries<string>(localStorage)));
}

/** Runs in the page. AsyncStorage's web build calls localStorage, so its own code still runs. */
function injectStorageFault(method: StorageMethod): void {
  const originalMethod = Storage.prototype[method];
  Storage.prototype[method] = () => {
    throw new Error(`Injected ${method} failure`);
  };
  addEventListener('restore-storage', () => {
    Object.assign(Storage.prototype, { [method]: originalMethod });
  });
}

/** Makes `method` throw until `restoreStorage` or a relaunch. */
export async function failStorageCalls(page: Page, method: StorageMethod): Promise<void> {
  await page.evaluate(injectStorageFault, method);
}

/** Makes reads throw from each launch until `restoreStorage`. */
export async function failReadsAtLaunch(page: Page): Promise<void> {
  await page.addInitScript<StorageMethod>(injectStorageFault, 'getItem');
}

export async function restoreStorage(page: Page): Promise<void> {
  await page.evaluate(() => dispatchEvent(new Event('restore-storage')));
}
