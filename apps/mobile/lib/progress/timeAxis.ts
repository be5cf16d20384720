import clamp from 'lodash/clamp';
import countBy from 'lodash/countBy';
import range from 'lodash/range';
import moment from 'moment';
import type { Axis } from '../charts/axes';
import { createScale } from '../charts/plot';

const MS_PER_DAY = 86_400_000;
/** More than half a touch target, so that each test of one day gets a target of its own. */
export const SAME_DAY_SPACING = 24;

const TICK_FORMATS = { day: 'D MMM', month: 'MMM ’YY', year: 'YYYY' };

interface TickInterval {
  unit: keyof typeof TICK_FORMATS;
  count: number;
}

const TICK_INTERVALS: readonly TickInterval[] = [
  ...[1, 2, 7, 14].map((count) => ({ unit: 'day' as const, count })),
  ...[1, 2, 3, 4, 6].map((count) => ({ unit: 'month' as const, count })),
];

/** Date-only ISO text parses as UTC midnight, so a position is the same in every time zone. */
function toTimestamp(isoDate: string): number {
  return Date.parse(isoDate);
}

function chooseInterval(spanMs: number, maxIntervalCount: number): TickInterval {
  const minDuration = moment.duration(spanMs / maxIntervalCount);
  return (
    TICK_INTERVALS.find(({ unit, count }) => count >= minDuration.as(unit)) ?? {
      unit: 'year',
      count: Math.ceil(minDuration.asYears()),
    }
  );
}

/** Day ticks start at `min`. Month and year ticks are counted from the start of its year. */
function listTicks(min: number, max: number, { unit, count }: TickInterval): Axis['ticks'] {
  const origin = moment.utc(min).startOf(unit === 'day' ? 'day' : 'year');
  return range(0, moment.utc(max).diff(origin, unit) + 1, count)
    .map((offset) => origin.clone().add(offset, unit))
    .filter((tick) => tick.valueOf() >= min)
    .map((tick) => ({ value: tick.valueOf(), label: tick.format(TICK_FORMATS[unit]) }));
}

/** An axis that is linear in time. `dates` must not be empty. A single day is centred. */
export function buildTimeAxis(dates: readonly string[], maxIntervalCount: number): Axis {
  const timestamps = dates.map(toTimestamp);
  const min = Math.min(...timestamps);
  const max = Math.max(...timestamps);
  const padding = min === max ? MS_PER_DAY : 0;
  return {
    min: min - padding,
    max: max + padding,
    ticks: listTicks(min, max, chooseInterval(max - min, maxIntervalCount)),
  };
}

/**
 * Returns the x of each of the ascending `dates`, from `left` to `right`. Equal dates are spread
 * around their day, at most halfway to the neighbouring days.
 */
export function positionDates(
  dates: readonly string[],
  axis: Axis,
  left: number,
  right: number,
): number[] {
  const toX = createScale(axis, left, right);
  const days = Object.entries(countBy(dates)).map(([date, count]) => ({
    x: toX(toTimestamp(date)),
    count,
  }));
  return days.flatMap(({ x, count }, index) => {
    if (count === 1) return x;
    const previous = days[index - 1];
    const next = days[index + 1];
    const minX = previous ? (previous.x + x) / 2 : left;
    const maxX = next ? (x + next.x) / 2 : right;
    const width = Math.min(SAME_DAY_SPACING * (count - 1), maxX - minX);
    const startX = clamp(x - width / 2, minX, maxX - width);
    return range(count).map((offset) => startX + (width * offset) / (count - 1));
  });
}
