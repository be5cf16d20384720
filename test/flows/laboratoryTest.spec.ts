import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { addStep, expectSteps } from './support/steps';
import { expectThreshold } from './support/thresholds';
import { getReferenceHeader, getZoneRow } from './support/zones';

async function expectLaboratoryThresholds(app: AppDriver): Promise<void> {
  await expectThreshold(app, 'LT1', ['126 W', '168 bpm']);
  await expectThreshold(app, 'LT2', ['167 W', '186 bpm']);
}

test('a laboratory test goes from a fresh install to zones, and survives a reload', async ({
  app,
  page,
}) => {
  test.slow();
  await app.launchFreshInstall();
  await app.fillFields({ Name: 'Athlete A' });
  await app.chooseRadio('Cycling');
  await app.tapButton('Save');
  await app.tapButton('Start a step test');
  await app.fillFields({ 'Start intensity': '100', Increment: '20' });
  await app.tapButton('Save');
  await addStep(app, '142', '1.0');
  await addStep(app, '164', '1.2');
  await addStep(app, '178', '2.2');
  await addStep(app, '183', '3.4');
  await addStep(app, '192', '4.7');
  await addStep(app, '198', '7.7');
  await app.tapButton('Finish');

  await expectLaboratoryThresholds(app);
  await app.tapButton('Use for zones');
  await expect(getZoneRow(app, 'Z2')).toContainText('126–167 W');

  await page.reload();
  await expect(getZoneRow(app, 'Z2')).toContainText('126–167 W');
  await getReferenceHeader(app).tap();
  await expectLaboratoryThresholds(app);
  await app.tapButton('Edit steps');
  await expectSteps(app, [
    '100 W · 142 bpm · 1.0 mmol/L',
    '120 W · 164 bpm · 1.2 mmol/L',
    '140 W · 178 bpm · 2.2 mmol/L',
    '160 W · 183 bpm · 3.4 mmol/L',
    '180 W · 192 bpm · 4.7 mmol/L',
    '200 W · 198 bpm · 7.7 mmol/L',
  ]);
});
