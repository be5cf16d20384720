import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

export { expect };

export const test = baseTest.extend<{ app: AppDriver }>({
  // Automatic, so that an uncaught page error fails every flow.
  app: [
    async ({ page }, runTest) => {
      const pageErrors: Error[] = [];
      page.on('pageerror', (error) => pageErrors.push(error));
      await runTest(new AppDriver(page));
      expect(pageErrors, 'uncaught page errors').toEqual([]);
    },
    { auto: true },
  ],
});
