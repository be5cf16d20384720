import { expect, type Locator } from '@playwright/test';
import type { AppDriver } from './AppDriver';

export function getStepRows(app: AppDriver): Locator {
  return app.getButton(/^Step \d+\b/);
}

export function getStepRow(app: AppDriver, stepNumber: number): Locator {
  return app.getButton(new RegExp(`^Step ${stepNumber}\\b`));
}

/** Taps one key of the app's keypad for each character of `text`. */
export async function tapKeys(app: AppDriver, text: string): Promise<void> {
  for (const key of text) await app.tapButton(key === '.' ? 'Decimal point' : key);
}

/** Adds a step at the prefilled intensity, by keypad alone. */
export async function addStep(app: AppDriver, heartRate: string, lactate: string): Promise<void> {
  await app.tapButton('Add step');
  await tapKeys(app, heartRate);
  await tapKeys(app, lactate);
  await app.tapButton('Save step');
}

/** Asserts the whole step table. A description reads "150 W · 120 bpm · 1.0 mmol/L". */
export async function expectSteps(app: AppDriver, descriptions: string[]): Promise<void> {
  await expect(getStepRows(app)).toHaveCount(descriptions.length);
  for (const [index, description] of descriptions.entries()) {
    await expect(getStepRow(app, index + 1)).toHaveAccessibleName(
      `Step ${index + 1} · ${description}`,
    );
  }
}
