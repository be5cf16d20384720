import type { Axis } from './axes';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** The edges of the data area, in points from the chart's top left. */
export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface PositionedTick {
  position: number;
  label: string;
}

export type Scale = (value: number) => number;

/** Maps `axis.min` to `start` and `axis.max` to `end`. */
export function createScale(axis: Axis, start: number, end: number): Scale {
  return (value) => start + ((value - axis.min) / (axis.max - axis.min)) * (end - start);
}

export function positionTicks(axis: Axis, scale: Scale): PositionedTick[] {
  return axis.ticks.map(({ value, label }) => ({ position: scale(value), label }));
}

/** Returns SVG path data through `points`. A null leaves a gap. */
export function buildPath(points: readonly (Point | null)[]): string {
  return points
    .map((point, index) =>
      point ? `${points[index - 1] ? 'L' : 'M'}${point.x.toFixed(1)} ${point.y.toFixed(1)}` : '',
    )
    .join('');
}
