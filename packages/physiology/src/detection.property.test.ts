import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildCurve } from './curve';
import { detectThreshold, getMethodGeometry, LT1_METHODS, LT2_METHODS } from './detection';
import { toEffort, type IntensityUnit } from './effort';
import type { MethodGeometry, TestReadings } from './types';

type Detection = ReturnType<typeof detectThreshold>;

const lactateArbitrary = fc
  .oneof(fc.integer({ min: 3, max: 45 }), fc.integer({ min: 3, max: 250 }))
  .map((tenths) => tenths / 10);

function createTestArbitrary(
  unit: IntensityUnit,
  min: number,
  max: number,
): fc.Arbitrary<TestReadings> {
  const stepArbitrary = fc.record({
    intensity: fc.integer({ min, max }),
    lactate: lactateArbitrary,
    heartRate: fc.option(fc.integer({ min: 40, max: 230 })),
    excluded: fc.constantFrom(false, false, false, false, true),
  });
  return fc.record({
    unit: fc.constant(unit),
    restingLactate: fc.option(lactateArbitrary, { freq: 2 }),
    steps: fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
  });
}

const powerTests = createTestArbitrary('watts', 20, 2000);
const paceTests = fc.oneof(
  createTestArbitrary('secPerKm', 120, 720),
  createTestArbitrary('secPer100m', 50, 210),
);
const allTests = fc.oneof(powerTests, paceTests);

function mapIntensities(test: TestReadings, convert: (intensity: number) => number): TestReadings {
  const steps = test.steps.map((step) => ({ ...step, intensity: convert(step.intensity) }));
  return { ...test, steps };
}

/** Matches `result` up to rounding error, with its intensity passed through `convert`. */
function createMatcher(result: Detection, convert = (intensity: number) => intensity) {
  if ('error' in result) {
    return { error: result.error, cause: expect.objectContaining({ type: result.cause.type }) };
  }
  return {
    intensity: expect.closeTo(convert(result.intensity), 4),
    lactate: expect.closeTo(result.lactate, 4),
    heartRate: result.heartRate === null ? null : expect.closeTo(result.heartRate, 4),
  };
}

function listCoordinates(geometry: MethodGeometry): number[] {
  if (geometry.type === 'level') return [geometry.level];
  const lines =
    geometry.type === 'dmax' ? [geometry.curve, geometry.chord, geometry.gap] : geometry.segments;
  return lines.flat().flatMap(({ effort, lactate }) => [effort, lactate]);
}

describe.each([...LT1_METHODS, ...LT2_METHODS])('%s', (method) => {
  it('does not depend on step order', () => {
    const shuffledTests = allTests.chain((test) =>
      fc.tuple(
        fc.constant(test),
        fc.shuffledSubarray([...test.steps], { minLength: test.steps.length }),
      ),
    );
    fc.assert(
      fc.property(shuffledTests, ([test, steps]) => {
        const expected = createMatcher(detectThreshold(method, test));
        expect(detectThreshold(method, { ...test, steps })).toEqual(expected);
      }),
    );
  });

  it('scales its answer with effort', () => {
    fc.assert(
      fc.property(powerTests, fc.integer({ min: 10, max: 1000 }), (test, percentage) => {
        const scaleIntensity = (intensity: number) => (intensity * percentage) / 100;
        const expected = createMatcher(detectThreshold(method, test), scaleIntensity);
        expect(detectThreshold(method, mapIntensities(test, scaleIntensity))).toEqual(expected);
      }),
    );
  });

  it('agrees between a pace test and the same test as speed', () => {
    fc.assert(
      fc.property(paceTests, (test) => {
        const toSpeed = (pace: number) => 3600 / pace;
        const speedTest = mapIntensities({ ...test, unit: 'watts' }, toSpeed);
        const expected = createMatcher(detectThreshold(method, test), toSpeed);
        expect(detectThreshold(method, speedTest)).toEqual(expected);
      }),
    );
  });

  it('gives only finite answers inside the tested range', () => {
    fc.assert(
      fc.property(allTests, (test) => {
        const result = detectThreshold(method, test);
        fc.pre('intensity' in result);
        const efforts = buildCurve(test).map((point) => point.effort);
        const effort = toEffort(test.unit, result.intensity);
        expect(effort).toBeGreaterThanOrEqual(Math.min(...efforts));
        expect(effort).toBeLessThanOrEqual(Math.max(...efforts));
        expect([result.lactate, result.heartRate ?? 0].every(Number.isFinite)).toBe(true);
      }),
    );
  });

  it('gives only finite geometry', () => {
    fc.assert(
      fc.property(allTests, (test) => {
        const geometry = getMethodGeometry(method, test);
        fc.pre(geometry !== null);
        expect(listCoordinates(geometry).every(Number.isFinite)).toBe(true);
      }),
    );
  });
});
