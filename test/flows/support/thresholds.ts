import { expect, type Locator } from '@playwright/test';
import type { ThresholdKind } from '@/db/schemas';
import type { AppDriver } from './AppDriver';
import { tapKeys } from './steps';

export function getThresholdTile(app: AppDriver, kind: ThresholdKind): Locator {
  return app.page.getByRole('group').filter({ hasText: new RegExp(`^${kind}`) });
}

/** Asserts that the threshold's tile on Test result shows each of `expectedTexts`. */
export async function expectThreshold(
  app: AppDriver,
  kind: ThresholdKind,
  expectedTexts: readonly string[],
): Promise<void> {
  for (const text of expectedTexts) {
    await expect(getThresholdTile(app, kind)).toContainText(text, { useInnerText: true });
  }
}

/** Starts on Test result, and returns there when `intensity` is valid. */
export async function overrideThreshold(
  app: AppDriver,
  kind: ThresholdKind,
  intensity: string,
): Promise<void> {
  await app.tapButton('Manual override');
  await app.chooseRadio(kind);
  await tapKeys(app, intensity);
  await app.tapButton(`Save ${kind}`);
}
