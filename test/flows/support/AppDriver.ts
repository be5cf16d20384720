import { expect, type Locator, type Page } from '@playwright/test';
import type { StepTest } from '@/db/schemas';
import type { RecordFields } from '../../builders';
import { buildEntries, type StorageEntries } from './storage';

/** A string must equal the whole accessible name. */
type Name = string | RegExp;
type TabName = 'Tests' | 'Zones' | 'Progress' | 'Settings';

/** Launches the app, and finds the open screen's controls by role and accessible name. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Seeds localStorage for this launch only, so a relaunch reads what the app saved. */
  async launchWithEntries(entries: StorageEntries, path = '/'): Promise<void> {
    const seedScript = await this.page.addInitScript((seedEntries) => {
      for (const [key, value] of Object.entries(seedEntries)) localStorage.setItem(key, value);
    }, entries);
    await this.loadPath(path);
    await seedScript.dispose();
  }

  async launchFreshInstall(): Promise<void> {
    await this.loadPath('/');
  }

  async launchWithRecords(records: RecordFields = {}, path = '/'): Promise<void> {
    await this.launchWithEntries(buildEntries(records), path);
  }

  /** Launches on Step entry for a draft, and on Test result for a complete test. */
  async launchOnTest(stepTest: StepTest): Promise<void> {
    await this.launchWithRecords({ tests: [stepTest] }, `/tests/${stepTest.id}`);
  }

  async launchOnNewStep(draft: StepTest): Promise<void> {
    await this.launchWithRecords({ tests: [draft] }, `/tests/${draft.id}/step`);
  }

  /** Lets queued tasks run, then discards all in-memory state and starts on the first screen. */
  async relaunchApp(): Promise<void> {
    await this.page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
    await this.loadPath('/');
  }

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: Name): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getRadio(name: Name): Locator {
    return this.page.getByRole('radio', { name, exact: true });
  }

  getHeading(name: Name): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getChart(name: Name = /^Lactate chart/): Locator {
    return this.page.getByRole('img', { name, exact: true });
  }

  getAlert(text?: string | RegExp): Locator {
    return this.page.getByRole('alert').filter({ hasText: text });
  }

  getDialog(): Locator {
    return this.page.getByRole('dialog');
  }

  /** Ignores the screens that stay mounted under the open one. A string matches a substring. */
  getText(text: string | RegExp): Locator {
    const exposedElements = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text).and(exposedElements).filter({ visible: true });
  }

  async tapButton(name: Name): Promise<void> {
    await this.getButton(name).tap();
  }

  /** The second tap goes to the same coordinates, whatever the first tap rendered there. */
  async doubleTapButton(name: Name): Promise<void> {
    const button = this.getButton(name);
    await button.hover();
    const { x, y } = await getCenter(button);
    await this.page.touchscreen.tap(x, y);
    await this.page.touchscreen.tap(x, y);
  }

  async chooseRadio(name: Name): Promise<void> {
    await this.getRadio(name).tap();
    await expect(this.getRadio(name)).toBeChecked();
  }

  async fillFields(textsByName: Record<string, string>): Promise<void> {
    for (const [name, text] of Object.entries(textsByName)) await this.getField(name).fill(text);
  }

  async expectFields(textsByName: Record<string, string>): Promise<void> {
    for (const [name, text] of Object.entries(textsByName)) {
      await expect(this.getField(name)).toHaveValue(text);
    }
  }

  async openTab(name: TabName): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).tap();
    await expect(this.getHeading(name)).toBeVisible();
  }

  private async loadPath(path: string): Promise<void> {
    await this.page.goto(path);
    await this.page.getByRole('heading').first().waitFor();
  }
}

export function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  return locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}
