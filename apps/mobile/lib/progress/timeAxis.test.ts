import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { buildTimeAxis, positionDates, SAME_DAY_SPACING } from './timeAxis';

const MAX_INTERVAL_COUNT = 4;
const WIDTH = 200;

const dateArbitrary = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

function listLabels(dates: readonly string[]): string[] {
  return buildTimeAxis(dates, MAX_INTERVAL_COUNT).ticks.map(({ label }) => label);
}

function listPositions(dates: readonly string[]): number[] {
  return positionDates(dates, buildTimeAxis(dates, MAX_INTERVAL_COUNT), 0, WIDTH);
}

afterEach(() => vi.unstubAllEnvs());

describe('buildTimeAxis', () => {
  it.each([
    ['2024-05-12', '2024-05-12', ['12 May']],
    ['2024-05-01', '2024-05-20', ['1 May', '8 May', '15 May']],
    ['2024-05-12', '2025-04-20', ['Jul ’24', 'Oct ’24', 'Jan ’25', 'Apr ’25']],
    ['2021-05-12', '2024-06-20', ['2022', '2023', '2024']],
  ])('labels the span from %s to %s', (first, last, expected) => {
    expect(listLabels([first, last])).toEqual(expected);
  });

  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('labels the same day in %s', (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(listLabels(['2024-05-12'])).toEqual(['12 May']);
  });

  it('gives any span at least one tick and at most maxIntervalCount intervals', () => {
    fc.assert(
      fc.property(dateArbitrary, dateArbitrary, (first, second) => {
        const tickCount = listLabels([first, second]).length;
        expect(tickCount).toBeGreaterThanOrEqual(1);
        expect(tickCount).toBeLessThanOrEqual(MAX_INTERVAL_COUNT + 1);
      }),
    );
  });
});

describe('positionDates', () => {
  it('spaces dates by elapsed time', () => {
    expect(listPositions(['2024-05-01', '2024-05-02', '2024-05-11'])).toEqual([0, 20, WIDTH]);
  });

  it('centres two tests when both are of one day', () => {
    expect(listPositions(['2024-05-01', '2024-05-01'])).toEqual([
      (WIDTH - SAME_DAY_SPACING) / 2,
      (WIDTH + SAME_DAY_SPACING) / 2,
    ]);
  });

  it('spreads tests of the last day inwards', () => {
    expect(listPositions(['2024-05-01', '2024-05-11', '2024-05-11'])).toEqual([
      0,
      WIDTH - SAME_DAY_SPACING,
      WIDTH,
    ]);
  });

  it('spreads tests of one day at most halfway to the next day', () => {
    const dates = ['2024-05-01', '2024-05-01', '2024-05-02', '2024-05-11'];
    expect(listPositions(dates)).toEqual([0, 10, 20, WIDTH]);
  });
});
