import type { Locator } from '@playwright/test';
import { getCenter, type AppDriver } from './AppDriver';

const SWIPE_DISTANCE = 120;

export function getTestRows(app: AppDriver): Locator {
  return app.getButton(/^\d{4}-\d{2}-\d{2}/);
}

export function getTestRow(app: AppDriver, date: string): Locator {
  return getTestRows(app).filter({ hasText: date });
}

/** Swipes the row open and taps its action, which opens the confirmation dialog. */
export async function requestTestDeletion(app: AppDriver, date: string): Promise<void> {
  const row = getTestRow(app, date);
  await row.hover();
  const { x, y } = await getCenter(row);
  await app.page.mouse.down();
  await app.page.mouse.move(x - SWIPE_DISTANCE, y, { steps: 6 });
  await app.page.mouse.up();
  await app.tapButton('Delete test');
}

export async function deleteTest(app: AppDriver, date: string): Promise<void> {
  await requestTestDeletion(app, date);
  await app.tapButton('Delete');
}
