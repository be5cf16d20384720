import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

export const SMALL_VIEWPORT = { width: 320, height: 568 };

const MIN_TARGET_SIZE = 44;
const TARGET_ROLES = ['button', 'radio', 'tab', 'link', 'textbox'] as const;

async function listSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode opens no second page. It omits only cross-origin frames, and the app has none.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

async function listSmallTargets(page: Page): Promise<string[]> {
  const targets = TARGET_ROLES.map((role) => page.getByRole(role)).reduce((union, locator) =>
    union.or(locator),
  );
  const sizes = await targets.evaluateAll((elements: HTMLElement[]) =>
    elements.map((element) => ({
      name: element.ariaLabel ?? element.textContent,
      width: element.offsetWidth,
      height: element.offsetHeight,
    })),
  );
  return sizes
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `${name}: ${width}×${height}`);
}

function getEffectiveOpacity(locator: Locator): Promise<number> {
  return locator.evaluate((element) => {
    let opacity = 1;
    for (let node: Element | null = element; node; node = node.parentElement) {
      opacity *= Number(getComputedStyle(node).opacity);
    }
    return opacity;
  });
}

/** Audits the page once `readyElement` has faded in, since opacity changes measured contrast. */
export async function expectAccessiblePage(readyElement: Locator): Promise<void> {
  const page = readyElement.page();
  await expect(readyElement).toBeVisible();
  await expect.poll(() => getEffectiveOpacity(readyElement)).toBe(1);

  expect.soft(await listSeriousViolations(page), 'serious or critical violations').toEqual([]);
  expect.soft(await listSmallTargets(page), `targets under ${MIN_TARGET_SIZE} points`).toEqual([]);
}
