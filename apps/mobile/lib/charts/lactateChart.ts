import {
  buildCurve,
  OBLA_LEVEL,
  toEffort,
  type CurvePoint,
  type MethodGeometry,
  type PlotPoint,
  type StepReading,
} from '@millimole/physiology';
import clamp from 'lodash/clamp';
import type { ThresholdKind } from '@/db/schemas';
import { HEART_RATE, INTENSITIES, LACTATE } from '../limits';
import type { FoundThreshold } from '../thresholds';
import { fromEntryValue, getEntryUnit, type TestUnit } from '../units';
import { buildHeartRateAxis, buildIntensityAxis, buildLactateAxis } from './axes';
import { estimateLabelWidth, placeLabels } from './labelPlacement';
import {
  buildPath,
  createScale,
  positionTicks,
  type PlotArea,
  type Point,
  type Scale,
  type Size,
} from './plot';

export interface LactateChartData {
  test: TestUnit & { steps: readonly StepReading[] };
  /** The step being typed. Until it has a `lactate`, it only extends the intensity axis. */
  pendingStep?: { intensity: number; lactate: number | null };
  showsHeartRate?: boolean;
  thresholds?: readonly Pick<FoundThreshold, 'kind' | 'intensity' | 'manual'>[];
  geometries?: readonly { kind: ThresholdKind; geometry: MethodGeometry }[];
  bands?: readonly { color: string; lowIntensity: number | null; highIntensity: number | null }[];
}

const MARGINS = { left: 24, right: 20, top: 26, bottom: 22 };
const MIN_TICK_SPACING = { x: 42, y: 17 };
const MAX_LACTATE_INTERVAL_COUNT = 5;
/** With fewer than two intensities, the axis extends to this multiple of the first effort. */
const INITIAL_EFFORT_RATIO = 1.5;

function listEfforts({ test, pendingStep, thresholds = [] }: LactateChartData): number[] {
  const entryUnit = getEntryUnit(test);
  const exampleIntensity = fromEntryValue(entryUnit, INTENSITIES[entryUnit].example);
  const efforts = [...test.steps, ...thresholds, ...(pendingStep ? [pendingStep] : [])].map(
    ({ intensity }) => toEffort(test.unit, intensity),
  );
  if (new Set(efforts).size > 1) return efforts;
  const firstEffort = efforts[0] ?? toEffort(test.unit, exampleIntensity);
  return [firstEffort, firstEffort * INITIAL_EFFORT_RATIO];
}

/** The lines that show a method's working. A level is drawn between the two `levelEfforts`. */
function listGuides(geometry: MethodGeometry, levelEfforts: readonly number[]) {
  switch (geometry.type) {
    case 'level': {
      const points = levelEfforts.map((effort) => ({ effort, lactate: geometry.level }));
      return [{ role: 'construction' as const, points }];
    }
    case 'dmax':
      return [
        { role: 'fit' as const, points: geometry.curve },
        { role: 'construction' as const, points: geometry.chord },
        { role: 'gap' as const, points: geometry.gap },
      ];
    case 'segments':
      return [{ role: 'fit' as const, points: geometry.segments.flat() }];
  }
}

function layoutHeartRate(curve: CurvePoint[], toX: Scale, area: PlotArea, intervalCount: number) {
  const heartRates = curve.flatMap((point) => point.heartRate ?? []);
  const axis = buildHeartRateAxis(heartRates, intervalCount);
  const toY = createScale(axis, area.bottom, area.top);
  const points = curve.map(({ effort, heartRate }) =>
    heartRate === null ? null : { x: toX(effort), y: toY(heartRate) },
  );
  return {
    ticks: positionTicks(axis, toY),
    path: buildPath(points),
    points: points.filter((point) => point !== null),
  };
}

/** The curve through the saved steps, and the part of it that runs through `pendingPoint`. */
function buildCurvePaths(points: Point[], pendingPoint: Point | null) {
  if (!pendingPoint) return { curvePath: buildPath(points), pendingPath: '' };
  const easier = points.filter(({ x }) => x <= pendingPoint.x);
  const harder = points.filter(({ x }) => x > pendingPoint.x);
  return {
    curvePath: buildPath([...easier, null, ...harder]),
    pendingPath: buildPath([...easier.slice(-1), pendingPoint, ...harder.slice(0, 1)]),
  };
}

/** Positions everything that the lactate chart draws within `size`. */
export function layoutLactateChart(data: LactateChartData, size: Size) {
  const { test, pendingStep, thresholds = [], geometries = [], bands = [] } = data;
  const entryUnit = getEntryUnit(test);
  const { unitLabel } = INTENSITIES[entryUnit];
  const curve = buildCurve(test);
  const hasHeartRate = data.showsHeartRate && curve.some((point) => point.heartRate !== null);
  const heartRateMargin = hasHeartRate ? estimateLabelWidth(HEART_RATE.unitLabel) : 0;
  const area = {
    left: MARGINS.left,
    right: size.width - Math.max(MARGINS.right, heartRateMargin, estimateLabelWidth(unitLabel)),
    top: MARGINS.top,
    bottom: size.height - MARGINS.bottom,
  };

  const xTickCount = Math.floor((area.right - area.left) / MIN_TICK_SPACING.x);
  const xAxis = buildIntensityAxis(entryUnit, listEfforts(data), xTickCount);
  const guides = geometries.flatMap(({ kind, geometry }) => {
    const threshold = thresholds.find((candidate) => candidate.kind === kind);
    const levelEnd = threshold ? toEffort(test.unit, threshold.intensity) : xAxis.max;
    return listGuides(geometry, [xAxis.min, levelEnd]).map((guide) => ({ kind, ...guide }));
  });
  const levels = geometries.flatMap(({ geometry }) => ('level' in geometry ? geometry.level : []));
  const lactates = [...test.steps.map((step) => step.lactate), pendingStep?.lactate ?? 0];
  const yAxis = buildLactateAxis(
    Math.max(OBLA_LEVEL, ...lactates, ...levels),
    clamp(Math.floor((area.bottom - area.top) / MIN_TICK_SPACING.y), 1, MAX_LACTATE_INTERVAL_COUNT),
  );

  const toX = createScale(xAxis, area.left, area.right);
  const toY = createScale(yAxis, area.bottom, area.top);
  const intensityToX = (intensity: number) => toX(toEffort(test.unit, intensity));
  const toPoint = ({ effort, lactate }: PlotPoint) => ({ x: toX(effort), y: toY(lactate) });
  const toBandEdge = (intensity: number | null, openEdge: number) =>
    intensity === null ? openEdge : clamp(intensityToX(intensity), area.left, area.right);

  const pendingPoint =
    pendingStep && pendingStep.lactate !== null
      ? { x: intensityToX(pendingStep.intensity), y: toY(pendingStep.lactate) }
      : null;

  return {
    area,
    unitLabel,
    xTicks: positionTicks(xAxis, toX),
    yTicks: positionTicks(yAxis, toY),
    ...buildCurvePaths(curve.map(toPoint), pendingPoint),
    readings: test.steps.map(({ intensity, lactate, excluded }) => ({
      x: intensityToX(intensity),
      y: toY(lactate),
      excluded,
    })),
    pendingPoint,
    heartRate: hasHeartRate ? layoutHeartRate(curve, toX, area, yAxis.ticks.length - 1) : null,
    guides: guides.map(({ kind, role, points }) => ({
      kind,
      role,
      path: buildPath(points.map(toPoint)),
    })),
    markers: placeLabels(
      thresholds.map(({ kind, intensity, manual }) => ({
        kind,
        x: intensityToX(intensity),
        label: manual ? `${kind} manual` : kind,
      })),
      estimateLabelWidth(LACTATE.unitLabel),
      size.width - heartRateMargin,
    ),
    bands: bands.map(({ color, lowIntensity, highIntensity }) => ({
      color,
      left: toBandEdge(lowIntensity, area.left),
      right: toBandEdge(highIntensity, area.right),
    })),
  };
}

export type LactateChartLayout = ReturnType<typeof layoutLactateChart>;
