import type { StepTest, TestResults } from '@/db/schemas';
import { formatIntensity, formatLactate, formatQuantity, joinDetails } from '../format';
import { METHOD_LABELS } from '../labels';
import {
  BODY_MASS,
  HEART_RATE,
  INCREMENTS,
  INTENSITIES,
  LACTATE,
  STEP_MINUTES,
  type Quantity,
} from '../limits';
import { formatAlternateIntensity, listResults } from '../thresholds';
import { getEntryUnit } from '../units';
import type { ZoneRow } from '../zones/zoneTable';
import { escapeText, formatTable } from './markdownSyntax';

const MISSING_VALUE = '–';

function formatCell(quantity: Quantity, value: number | null): string {
  return value === null ? MISSING_VALUE : formatQuantity(quantity, value);
}

function formatIntensityCell(test: StepTest, intensity: number | null): string {
  if (intensity === null) return MISSING_VALUE;
  return joinDetails([
    formatIntensity(test.unit, intensity),
    formatAlternateIntensity(test, intensity),
  ]);
}

export function formatProtocolTable(test: StepTest): string {
  const entryUnit = getEntryUnit(test);
  const row = [
    `${test.stepMinutes} ${STEP_MINUTES.unitLabel}`,
    test.startIntensity === null ? MISSING_VALUE : formatIntensity(entryUnit, test.startIntensity),
    formatCell(INCREMENTS[entryUnit], test.increment),
    formatCell(LACTATE, test.restingLactate),
    formatCell(BODY_MASS, test.massKg),
  ];
  return formatTable(
    ['Step duration', 'Start intensity', 'Increment', 'Resting lactate', 'Body mass'],
    [row],
  );
}

export function formatStepTable(test: StepTest): string {
  return formatTable(
    ['Step', INTENSITIES[test.unit].name, HEART_RATE.name, LACTATE.name],
    test.steps.map((step, index) => [
      step.excluded ? `${index + 1} (left out)` : `${index + 1}`,
      formatIntensityCell(test, step.intensity),
      formatCell(HEART_RATE, step.heartRate),
      formatLactate(step.lactate),
    ]),
  );
}

export function formatThresholdTable(test: StepTest, results: TestResults): string {
  return formatTable(
    ['Threshold', INTENSITIES[test.unit].name, HEART_RATE.name, LACTATE.name, 'Method'],
    listResults(results).map((result) => [
      result.kind,
      result.error ?? formatIntensityCell(test, result.intensity),
      formatCell(HEART_RATE, result.heartRate),
      formatCell(LACTATE, result.lactate),
      METHOD_LABELS[result.method],
    ]),
  );
}

export function formatZoneTable(test: StepTest, rows: readonly ZoneRow[]): string {
  return formatTable(
    ['Zone', INTENSITIES[test.unit].name, HEART_RATE.name, 'Purpose'],
    rows.map((row) => [
      row.zone.label,
      joinDetails([row.intensityRange, row.speedRange]) || MISSING_VALUE,
      escapeText(row.heartRateRange.map((span) => span.text).join('')) || MISSING_VALUE,
      row.purpose,
    ]),
  );
}
