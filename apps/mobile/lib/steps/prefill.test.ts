import { expect, test } from 'vitest';
import { buildTest } from '../../../../test/builders';
import { prefillNewStep } from './prefill';

const PACE = { sport: 'running', unit: 'secPerKm' };
const KMH = { ...PACE, enteredInKmh: true };

test.each([
  ['the first step takes the start intensity', [], { startIntensity: 100 }, '100'],
  ['the first step is empty without a start intensity', [], {}, ''],
  ['power rises by the increment', [100, 130], { increment: 20 }, '150'],
  ['pace gets faster by the increment', [330], { ...PACE, increment: 15 }, '5:15'],
  ['speed rises in km/h', [3600 / 12.2], { ...KMH, increment: 0.8 }, '13.0'],
  ['without an increment the last rise continues', [100, 120, 150], {}, '180'],
  ['a second sample does not count as a rise', [100, 125, 125], {}, '150'],
  ['the last rise of a pace is a fall in seconds', [330, 310], PACE, '4:50'],
  ['one step without an increment gives no basis', [100], {}, ''],
  ['a power out of range is not prefilled', [1990], { increment: 20 }, ''],
  ['a pace out of range is not prefilled', [125], { ...PACE, increment: 10 }, ''],
  ['the end of the range is prefilled', [3600 / 29.9], { ...KMH, increment: 0.1 }, '30.0'],
])('%s', (_title, intensities, fields, expectedText) => {
  const steps = intensities.map((intensity) => ({ intensity, lactate: 1 }));
  expect(prefillNewStep(buildTest({ ...fields, steps })).intensity).toBe(expectedText);
});
