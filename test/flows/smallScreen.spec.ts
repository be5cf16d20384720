import { SMALL_VIEWPORT } from './support/accessibility';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { buildDraft, buildSwimmingTest } from './support/samples';
import { getStepRow } from './support/steps';
import { getZoneRows } from './support/zones';

const FIELD_NAMES = ['Intensity', 'Heart rate', 'Lactate'];
const BUTTON_NAMES = ['1', '3', 'Decimal point', '0', 'Backspace', 'Next', 'Save step'];

test.use({ viewport: SMALL_VIEWPORT });

/** Types with the hardware keyboard, because a tap would scroll its target into view. */
async function expectEditorToFitWithMessage(app: AppDriver, invalidText: string): Promise<void> {
  await app.page.keyboard.type(invalidText);
  const elements = [
    app.getAlert(),
    ...FIELD_NAMES.map((name) => app.getField(name)),
    ...BUTTON_NAMES.map((name) => app.getButton(name)),
  ];
  for (const element of elements) await expect(element).toBeInViewport({ ratio: 1 });
}

test('the editor of a new step fits without scrolling', async ({ app }) => {
  await app.launchOnNewStep(
    buildSwimmingTest({
      status: 'draft',
      steps: [{ intensity: 120, heartRate: 125, lactate: 1.0 }],
    }),
  );
  await expect(app.getField('Intensity')).toBeFocused();

  await expectEditorToFitWithMessage(app, '959');
});

test('the editor of a saved step fits without scrolling', async ({ app }) => {
  await app.launchOnTest(buildDraft(2));
  await getStepRow(app, 2).tap();
  await expect(app.getField('Lactate')).toBeFocused();

  await expectEditorToFitWithMessage(app, '2.4.1');
});

test('eight zones in pace have no clipped text', async ({ app }) => {
  await app.launchWithRecords(
    { tests: [buildSwimmingTest()], settings: { zoneSystem: 'eight' } },
    '/zones',
  );
  await expect(getZoneRows(app)).toHaveCount(8);

  const clippedTexts = await getZoneRows(app)
    .locator('*')
    .evaluateAll((elements) =>
      elements
        .filter(
          (element) =>
            element.scrollWidth > element.clientWidth ||
            element.getBoundingClientRect().right > innerWidth,
        )
        .map((element) => element.textContent),
    );
  expect(clippedTexts).toEqual([]);
});
