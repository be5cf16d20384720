import { measureZone, type Zone } from '@millimole/physiology';
import type { StepTest } from '@/db/schemas';
import { formatQuantity, formatValue } from '../format';
import { HEART_RATE, INTENSITIES, LACTATE, type Quantity } from '../limits';

function formatSpan(quantity: Quantity, from: number, to: number): string {
  const fromText = formatValue(quantity, from);
  const toText = formatQuantity(quantity, to);
  return fromText === formatValue(quantity, to) ? toText : `${fromText}–${toText}`;
}

/** What `test` measured across the tested part of `zone`, or null when none of it was tested. */
export function describeZoneMeasurement(test: StepTest, zone: Zone) {
  const measurement = measureZone(test, zone);
  if (!measurement) return null;
  const { easier, harder } = measurement;
  return {
    intensity: formatSpan(INTENSITIES[test.unit], easier.intensity, harder.intensity),
    lactate: formatSpan(LACTATE, easier.lactate, harder.lactate),
    heartRate:
      easier.heartRate === null || harder.heartRate === null
        ? null
        : formatSpan(HEART_RATE, easier.heartRate, harder.heartRate),
  };
}
