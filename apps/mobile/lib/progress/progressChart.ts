import type { IntensityUnit } from '@millimole/physiology';
import { buildHeartRateAxis, buildIntensityAxis, type Axis } from '../charts/axes';
import { buildPath, createScale, positionTicks, type Point, type Size } from '../charts/plot';
import { describeSample, listSamples, type Series } from './series';
import { buildTimeAxis, positionDates } from './timeAxis';

export interface ProgressChartData {
  unit: IntensityUnit | 'bpm';
  /** Ascending. Each series has one sample or null for each date. */
  dates: readonly string[];
  series: readonly Series[];
}

export interface ProgressPoint extends Point {
  key: string;
  testId: string;
  /** The accessible name of the point's touch target. */
  label: string;
  manual: boolean;
}

const MARGINS = { left: 36, top: 10, bottom: 22 };
/** Keeps the first and last points' targets and tick labels within the chart. */
const TIME_INSET = 22;
const MIN_TICK_SPACING = { x: 54, y: 28 };
const HEART_RATE_INTERVAL_COUNT = 3;
/** Added at each end of the axis, so that a change of a beat or two does not fill the chart. */
const HEART_RATE_PADDING = 4;
/** Above this many tests, markers would hide the line. */
const MAX_MARKER_COUNT = 30;

function buildValueAxis({ unit, series }: ProgressChartData, plotHeight: number): Axis {
  const values = series.flatMap(listSamples).map(({ value }) => value);
  if (unit !== 'bpm') {
    return buildIntensityAxis(unit, values, Math.floor(plotHeight / MIN_TICK_SPACING.y));
  }
  const ends = [Math.min(...values) - HEART_RATE_PADDING, Math.max(...values) + HEART_RATE_PADDING];
  return buildHeartRateAxis(ends, HEART_RATE_INTERVAL_COUNT);
}

/** A dense line keeps only the markers of manual points and of points that no segment reaches. */
function listMarkers(points: readonly (ProgressPoint | null)[]): ProgressPoint[] {
  const isDense = points.length > MAX_MARKER_COUNT;
  return points.flatMap((point, index) => {
    const isIsolated = !points[index - 1] && !points[index + 1];
    return point && (!isDense || point.manual || isIsolated) ? point : [];
  });
}

/** Positions everything that a progress chart draws within `size`. `data` must have a sample. */
export function layoutProgressChart(data: ProgressChartData, size: Size) {
  const area = {
    left: MARGINS.left,
    right: size.width,
    top: MARGINS.top,
    bottom: size.height - MARGINS.bottom,
  };
  const startX = area.left + TIME_INSET;
  const endX = area.right - TIME_INSET;
  const timeAxis = buildTimeAxis(data.dates, Math.max(1, (endX - startX) / MIN_TICK_SPACING.x));
  const valueAxis = buildValueAxis(data, area.bottom - area.top);
  const xPositions = positionDates(data.dates, timeAxis, startX, endX);
  const toY = createScale(valueAxis, area.bottom, area.top);

  const lines = data.series.map(({ key, name, samples }) => {
    const points = xPositions.map((x, index): ProgressPoint | null => {
      const sample = samples[index];
      if (!sample) return null;
      const { testId, value, manual } = sample;
      const label = `${name} ${describeSample(sample)}`;
      return { key: `${key}:${testId}`, testId, label, manual, x, y: toY(value) };
    });
    return {
      key,
      path: buildPath(points),
      points: points.filter((point) => point !== null),
      markers: listMarkers(points),
    };
  });

  return {
    area,
    xTicks: positionTicks(timeAxis, createScale(timeAxis, startX, endX)),
    yTicks: positionTicks(valueAxis, toY),
    lines,
  };
}
