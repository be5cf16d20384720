import { expect, test } from './support/fixtures';
import { buildDraft } from './support/samples';
import { getStepRow, tapKeys } from './support/steps';

test('Finish names every unsaved step before it discards them', async ({ app }) => {
  await app.launchOnNewStep(buildDraft(4));
  await tapKeys(app, '1683.6');
  await app.tapButton('Back');
  await getStepRow(app, 2).tap();
  await tapKeys(app, '2');
  await app.tapButton('Back');
  await app.tapButton('Finish');

  await expect(app.getDialog()).toContainText('Steps 2, 5 are not saved');
});

test('Cancel asks before it discards a new lactate reading', async ({ app }) => {
  await app.launchOnNewStep(buildDraft(1));
  await tapKeys(app, '1321.1');
  await app.tapButton('Cancel');

  await expect(app.getButton('Discard')).toBeVisible();
});
