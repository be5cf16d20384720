import { getCenter, type AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { buildDraft, buildRunningTest } from './support/samples';
import { addStep, expectSteps, getStepRow, tapKeys } from './support/steps';
import { expectThreshold } from './support/thresholds';

test('a usual cycling step takes eight taps', async ({ app, page }) => {
  await app.launchOnTest(buildDraft(1));
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('pointerup', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  await addStep(app, '132', '1.1');

  await expectSteps(app, ['150 W · 120 bpm · 1.0 mmol/L', '180 W · 132 bpm · 1.1 mmol/L']);
  expect(await counter.jsonValue()).toEqual({ tapCount: 8 });
});

// With no protocol, two typed intensities set the rise that prefills the other two steps.
const PACE_CASES = [
  {
    unit: 'min/km',
    radios: ['Running', 'min/km'],
    keys: ['600', '530'],
    lastRow: /4:30/,
    lt1: ['5:30 /km'],
    lt2: ['4:30 /km'],
  },
  {
    unit: 'km/h',
    radios: ['Running', 'km/h'],
    keys: ['8.5', '10'],
    lastRow: /13\.0.*4:37 \/km/,
    lt1: ['10.0 km/h', '6:00 /km'],
    lt2: ['13.0 km/h', '4:37 /km'],
  },
  {
    unit: 'min/100 m',
    radios: ['Swimming'],
    keys: ['110', '105'],
    lastRow: /0:55/,
    lt1: ['1:05 /100 m'],
    lt2: ['0:55 /100 m'],
  },
] as const;

async function addStepAtIntensity(
  app: AppDriver,
  intensity: string,
  heartRate: string,
  lactate: string,
): Promise<void> {
  await app.tapButton('Add step');
  await tapKeys(app, intensity);
  await app.tapButton('Next');
  await tapKeys(app, heartRate);
  await tapKeys(app, lactate);
  await app.tapButton('Save step');
}

for (const { unit, radios, keys, lastRow, lt1, lt2 } of PACE_CASES) {
  test(`a test in ${unit} is entered by keypad alone`, async ({ app }) => {
    test.slow();
    await app.launchWithRecords({ settings: { defaultLt2Method: 'obla4' } }, '/tests/new');
    for (const radio of radios) await app.chooseRadio(radio);
    await app.tapButton('Save');
    await addStepAtIntensity(app, keys[0], '125', '1');
    await addStepAtIntensity(app, keys[1], '140', '1.5');
    await addStep(app, '155', '2');
    await addStep(app, '170', '4');

    await expect(getStepRow(app, 4)).toHaveText(lastRow);
    await app.tapButton('Finish');
    await expectThreshold(app, 'LT1', lt1);
    await expectThreshold(app, 'LT2', lt2);
  });
}

for (const key of ['Tab', 'Enter']) {
  test(`a hardware keyboard moves on with ${key} and saves with Enter`, async ({ app, page }) => {
    await app.launchOnNewStep(buildDraft(0, { startIntensity: null }));
    await expect(app.getField('Intensity')).toBeFocused();
    await page.keyboard.type('200');
    await page.keyboard.press(key);
    await expect(app.getField('Heart rate')).toBeFocused();
    await page.keyboard.type('141');
    await page.keyboard.press(key);
    await expect(app.getField('Lactate')).toBeFocused();
    await page.keyboard.type('2,4');
    await page.keyboard.press('Enter');

    await expectSteps(app, ['200 W · 141 bpm · 2.4 mmol/L']);
  });
}

test('the keypad replaces the value of a filled field', async ({ app }) => {
  await app.launchOnNewStep(buildDraft(1));
  await app.expectFields({ Intensity: '180' });
  await app.getField('Intensity').tap();
  await tapKeys(app, '175');

  await app.expectFields({ Intensity: '175' });
});

for (const gesture of ['tap', 'click'] as const) {
  test(`after a ${gesture}, a hardware keyboard replaces a filled field's value`, async ({
    app,
    page,
  }) => {
    await app.launchOnNewStep(buildDraft(1));
    await app.expectFields({ Intensity: '180' });
    await app.getField('Intensity')[gesture]();
    await page.keyboard.type('175');

    await app.expectFields({ Intensity: '175' });
  });
}

test('Backspace removes the last character', async ({ app }) => {
  await app.launchOnNewStep(buildDraft(0));
  await tapKeys(app, '13');
  await app.tapButton('Backspace');

  await app.expectFields({ 'Heart rate': '1' });
});

test('heart rate may stay empty', async ({ app }) => {
  await app.launchOnNewStep(buildDraft(0));
  await app.tapButton('Next');
  await tapKeys(app, '.9');
  await app.tapButton('Save step');

  await expectSteps(app, ['150 W · 0.9 mmol/L']);
});

test('no error shows while a valid value is half typed', async ({ app }) => {
  await app.launchOnNewStep(buildDraft(0));
  for (const key of ['1', '2', '0', '0', '.', '9']) {
    await tapKeys(app, key);
    expect(await app.getAlert().allTextContents()).toEqual([]);
  }

  await app.expectFields({ 'Heart rate': '120', Lactate: '0.9' });
});

test('malformed lactate gets a message and stays as typed', async ({ app }) => {
  await app.launchOnNewStep(buildDraft(0));
  for (const text of ['2.45', '<0.5', '1e1', '-1', '2.4.1']) {
    await app.fillFields({ Lactate: text });
    await app.tapButton('Save step');

    await expect(app.getAlert(/one decimal|number/)).toBeVisible();
    await app.expectFields({ Lactate: text });
  }
});

test('an impossible or ambiguous pace gets a message and stays as typed', async ({ app }) => {
  await app.launchOnNewStep(buildRunningTest({ status: 'draft', steps: [] }));
  await app.fillFields({ Lactate: '1.0' });
  for (const text of ['4:75', '4.5']) {
    await app.fillFields({ Intensity: text });
    await app.tapButton('Save step');

    await expect(app.getAlert(/seconds/i)).toBeVisible();
    await app.expectFields({ Intensity: text });
  }
});

test('a key touched while another is held is not dropped', async ({ app, page }) => {
  await app.launchOnNewStep(buildDraft(1));
  await app.tapButton('Next');
  const digitTouch = { id: 0, ...(await getCenter(app.getButton('2'))) };
  const pointTouch = { id: 1, ...(await getCenter(app.getButton('Decimal point'))) };
  const session = await page.context().newCDPSession(page);
  const method = 'Input.dispatchTouchEvent';
  await session.send(method, { type: 'touchStart', touchPoints: [digitTouch] });
  await session.send(method, { type: 'touchStart', touchPoints: [digitTouch, pointTouch] });
  await session.send(method, { type: 'touchEnd', touchPoints: [digitTouch] });
  await session.send(method, { type: 'touchEnd', touchPoints: [pointTouch] });
  await tapKeys(app, '4');

  await app.expectFields({ Lactate: '2.4' });
});
