import type { Settings, StepTest } from '@/db/schemas';
import { TYPICAL_STEPS } from '../builders';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import {
  buildCyclingTest,
  buildPowerSteps,
  buildReversedTest,
  buildRunningTest,
  buildStoppedEarlyTest,
  buildTreadmillTest,
} from './support/samples';
import { getZoneRow, getZoneRows } from './support/zones';

async function launchOnZones(
  app: AppDriver,
  zoneSystem: Settings['zoneSystem'],
  stepTest: StepTest,
): Promise<void> {
  await app.launchWithRecords({ tests: [stepTest], settings: { zoneSystem } }, '/zones');
}

test('the 7-zone system takes its fractions of LT2', async ({ app }) => {
  await launchOnZones(app, 'seven', buildCyclingTest({ lt2Method: 'obla4' }));

  await expect(getZoneRows(app)).toHaveText([
    /A1.*below 193 W.*below 119 bpm/,
    /A2.*193–220 W.*119–136 bpm/,
    /A3.*220–248 W.*136–153 bpm/,
    /AT.*248–275 W.*153–170 bpm/,
    /VO2.*275–294 W/,
    /LT.*lactate tolerance.*294–316 W/i,
    /Sprint.*above 316 W/,
  ]);
});

test('the 8-zone system applies its fractions to speed, and reads from slower to faster', async ({
  app,
}) => {
  await launchOnZones(app, 'eight', buildRunningTest());

  await expect(getZoneRows(app)).toHaveText([
    /Recovery.*slower than 6:07 \/km/,
    /Aerobic.*6:07–5:30 \/km/,
    /Tempo.*5:30–4:57 \/km/,
    /Sub-threshold.*4:57–4:38 \/km/,
    /Threshold.*4:38–4:22 \/km/,
    /VO2.*4:22–4:01 \/km/,
    /Anaerobic.*4:01–3:36 \/km/,
    /Sprint.*faster than 3:36 \/km/,
  ]);
});

test('a test entered in km/h shows speed beside pace', async ({ app }) => {
  await launchOnZones(app, 'three', buildTreadmillTest());

  await expect(getZoneRow(app, 'Z2')).toHaveText(/5:00–4:00 \/km.*12\.0–15\.0 km\/h/);
});

test('a heart-rate bound above the highest reading is set apart', async ({ app }) => {
  await launchOnZones(app, 'seven', buildCyclingTest({ lt2Method: 'obla4' }));

  await expect(getZoneRow(app, 'VO2')).toContainText('170–182*');
  await expect(app.getText(/180 bpm.*by power/)).toBeVisible();
});

test('zones without heart rates say why', async ({ app }) => {
  const steps = TYPICAL_STEPS.map((step) => ({ ...step, heartRate: null }));
  await launchOnZones(app, 'three', buildCyclingTest({ steps }));

  await expect(app.getText(/no heart rates/i)).toBeVisible();
  await expect(getZoneRow(app, 'Z2')).not.toContainText('bpm');
});

test('an empty zone keeps its row and gives its reason', async ({ app }) => {
  // LT1 of 260 W is above 0.94 × LT2 of 270 W.
  await launchOnZones(
    app,
    'eight',
    buildStoppedEarlyTest({ lt1Method: 'fixed2', lt2Method: 'modDmax' }),
  );

  await expect(getZoneRows(app)).toHaveCount(8);
  await expect(getZoneRow(app, 'Sub-threshold')).toContainText(/too close/);
});

test('tapping a zone shows what the test measured across it', async ({ app }) => {
  await launchOnZones(app, 'three', buildCyclingTest({ lt2Method: 'obla4' }));
  await getZoneRow(app, 'Z1').tap();

  await expect(app.getText(/1\.0–1\.5 mmol\/L.*120–146 bpm/)).toBeVisible();
});

test('the chosen system survives a relaunch', async ({ app }) => {
  await launchOnZones(app, 'three', buildCyclingTest());
  await app.chooseRadio('8-zone');
  await app.relaunchApp();
  await app.openTab('Zones');

  await expect(app.getRadio('8-zone')).toBeChecked();
  await expect(getZoneRows(app)).toHaveCount(8);
});

test('with LT1 not below LT2, only the 7-zone system gives zones', async ({ app }) => {
  await launchOnZones(app, 'three', buildReversedTest());
  await expect(app.getAlert('LT1 not below LT2')).toBeVisible();
  await app.chooseRadio('8-zone');
  await expect(getZoneRows(app)).toHaveCount(0);

  await app.chooseRadio('7-zone');
  await expect(getZoneRows(app)).toHaveCount(7);
});

test('zones from a test with a questionable reading lead to that reading', async ({ app }) => {
  const steps = buildPowerSteps([1.0, 1.1, 14, 2.1, 3.6, 6.0]);
  await launchOnZones(app, 'three', buildCyclingTest({ steps, lt2Method: 'obla4' }));
  await app.tapButton('Review');

  await expect(app.getAlert('Check step 3')).toBeVisible();
});

test('zones from a test that stopped early carry a warning', async ({ app }) => {
  await launchOnZones(app, 'three', buildStoppedEarlyTest({ lt2Method: 'modDmax' }));

  await expect(app.getAlert('zones may be low')).toBeVisible();
});
