import type { Page } from '@playwright/test';

/**
 * Makes Test result of the default cycling test throw until `restoreRendering`, by failing to
 * format the 1.5 mmol/L at its LT1.
 */
export async function failRendering(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { toFixed } = Number.prototype;
    Object.assign(Number.prototype, {
      toFixed(this: number, digitCount?: number) {
        if (Number(this) === 1.5) throw new Error('Injected toFixed failure');
        return toFixed.call(this, digitCount);
      },
    });
    addEventListener('restore-rendering', () => Object.assign(Number.prototype, { toFixed }));
  });
}

export async function restoreRendering(page: Page): Promise<void> {
  await page.evaluate(() => dispatchEvent(new Event('restore-rendering')));
}
