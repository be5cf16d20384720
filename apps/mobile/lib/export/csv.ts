import type { StepTest } from '@/db/schemas';
import { formatTenths, roundDecimal } from '../format';

const HEADER = ['date', 'sport', 'step', 'intensity', 'heart_rate', 'lactate'];

/** A pace entered in km/h is stored unrounded. Hundredths of a second preserve that speed. */
const INTENSITY_DECIMAL_COUNT = 2;

/** One row per step, in the order of `tests`. No column holds free text, so none needs quoting. */
export function buildCsv(tests: readonly StepTest[]): string {
  const rows = tests.flatMap((test) =>
    test.steps.map((step, index) => [
      test.date,
      test.sport,
      index + 1,
      roundDecimal(step.intensity, INTENSITY_DECIMAL_COUNT),
      step.heartRate ?? '',
      formatTenths(step.lactate),
    ]),
  );
  return [HEADER, ...rows].map((row) => `${row.join(',')}\n`).join('');
}
