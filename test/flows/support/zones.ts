import type { Locator } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { getTestRow } from './testList';

export function getZoneRows(app: AppDriver): Locator {
  return app.getButton(/^[1-8] /);
}

export function getZoneRow(app: AppDriver, zoneName: string): Locator {
  return app.getButton(new RegExp(`^[1-8] ${zoneName} `));
}

export function getReferenceHeader(app: AppDriver): Locator {
  return app.getButton(/^Based on test of/);
}

/** Starts on any tab, and ends on Zones. */
export async function pinTest(app: AppDriver, date: string): Promise<void> {
  await app.openTab('Tests');
  await getTestRow(app, date).tap();
  await app.tapButton('Use for zones');
}
