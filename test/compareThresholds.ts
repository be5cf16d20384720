/** Compares detection with a file of step tests and expected answers, and checks their zones. */
import { readFileSync } from 'node:fs';
import {
  buildZones,
  detectThreshold,
  LT1_METHODS,
  LT2_METHODS,
  ZONE_SYSTEMS,
} from '@millimole/physiology';
import type { TestReadings, Threshold, ThresholdMethod } from '@millimole/physiology';
import { findZoneDefects } from '../packages/physiology/src/testing/zoneDefects';

type Answer = Threshold | { error: string };

interface ReferenceTest extends TestReadings {
  id: string;
  expected: Record<ThresholdMethod, Answer>;
}

interface Report {
  summary: string;
  failures: string[];
}

const METHODS = [...LT1_METHODS, ...LT2_METHODS];
const METHOD_PAIRS = LT1_METHODS.flatMap((lt1Method) =>
  LT2_METHODS.map((lt2Method) => ({ lt1Method, lt2Method })),
);
const TOLERANCES = { intensity: 0.05, lactate: 0.01, heartRate: 0.1 };

function isWithinTolerance(actual: number | null, expected: number | null, tolerance: number) {
  if (actual === null || expected === null) return actual === expected;
  return Math.abs(actual - expected) <= tolerance;
}

function isSameAnswer(actual: Answer, expected: Answer): boolean {
  if ('error' in expected) return 'error' in actual && actual.error === expected.error;
  if ('error' in actual) return false;
  return (
    isWithinTolerance(actual.intensity, expected.intensity, TOLERANCES.intensity) &&
    isWithinTolerance(actual.lactate, expected.lactate, TOLERANCES.lactate) &&
    isWithinTolerance(actual.heartRate, expected.heartRate, TOLERANCES.heartRate)
  );
}

function compareAnswers(tests: readonly ReferenceTest[]): Report {
  const failures: string[] = [];
  for (const test of tests) {
    for (const method of METHODS) {
      const actual = detectThreshold(method, test);
      const expected = test.expected[method];
      if (!isSameAnswer(actual, expected)) {
        failures.push(`${test.id} ${method}: ${JSON.stringify({ expected, actual })}`);
      }
    }
  }
  const answerCount = tests.length * METHODS.length;
  const agreementCount = answerCount - failures.length;
  return {
    summary: `Thresholds: ${agreementCount} of ${answerCount} answers agree in ${tests.length} tests`,
    failures,
  };
}

function detectAnchor(method: ThresholdMethod, test: TestReadings): Threshold | null {
  const result = detectThreshold(method, test);
  return 'error' in result ? null : result;
}

function checkZones(tests: readonly ReferenceTest[]): Report {
  const failures: string[] = [];
  let validCount = 0;
  let refusedCount = 0;
  for (const test of tests) {
    for (const { lt1Method, lt2Method } of METHOD_PAIRS) {
      const lt1 = detectAnchor(lt1Method, test);
      const lt2 = detectAnchor(lt2Method, test);
      for (const system of ZONE_SYSTEMS) {
        const zones = buildZones(system, { unit: test.unit, lt1, lt2 });
        if ('error' in zones) {
          refusedCount += 1;
          continue;
        }
        const defects = findZoneDefects(test.unit, zones);
        if (defects.length === 0) validCount += 1;
        else failures.push(`${test.id} ${lt1Method} ${lt2Method} ${system}: ${defects.join('; ')}`);
      }
    }
  }
  return {
    summary: `Zones: ${validCount} valid, ${refusedCount} refused with a reason, ${failures.length} invalid`,
    failures,
  };
}

const [filePath] = process.argv.slice(2);
if (!filePath) {
  console.error('Usage: npm run compare -- <step-tests.json>');
  process.exit(2);
}

const referenceTests: ReferenceTest[] = JSON.parse(readFileSync(filePath, 'utf8'));
if (!Array.isArray(referenceTests) || referenceTests.length === 0) {
  console.error(`Expected a non-empty JSON array of step tests in ${filePath}`);
  process.exit(2);
}

for (const { summary, failures } of [compareAnswers(referenceTests), checkZones(referenceTests)]) {
  for (const failure of failures) console.error(failure);
  console.log(summary);
  if (failures.length > 0) process.exitCode = 1;
}
