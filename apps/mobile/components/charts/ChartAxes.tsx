import { Path, Text } from 'react-native-svg';
import type { PlotArea, Point, PositionedTick } from '@/lib/charts/plot';
import { colors, fonts, textVariants, type ColorName } from '@/theme';

/** The baseline of the labels above the plot. */
export const TITLE_BASELINE = 11;
const TICK_GAP = 7;
/** Centres a label on a grid line. */
const BASELINE_OFFSET = 4;
const X_TICK_OFFSET = 18;

interface ChartLabelProps extends Point {
  anchor: 'start' | 'middle' | 'end';
  /** A coloured label names a series, and is set in a heavier weight. */
  color?: ColorName;
  children: string;
}

export function ChartLabel({ x, y, anchor, color, children }: ChartLabelProps) {
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fill={colors[color ?? 'muted']}
      fontFamily={color ? fonts.semibold : fonts.regular}
      fontSize={textVariants.label.fontSize}
    >
      {children}
    </Text>
  );
}

interface ChartAxesProps {
  area: PlotArea;
  xTicks: readonly PositionedTick[];
  yTicks: readonly PositionedTick[];
  /** A second vertical axis, at the right. */
  rightTicks?: readonly PositionedTick[];
}

/** The grid and the tick labels. */
export function ChartAxes({ area, xTicks, yTicks, rightTicks = [] }: ChartAxesProps) {
  const grid = yTicks.map(({ position }) => `M${area.left} ${position}H${area.right}`).join('');
  const labels = [
    ...xTicks.map(({ position, label }) => ({
      x: position,
      y: area.bottom + X_TICK_OFFSET,
      anchor: 'middle' as const,
      label,
    })),
    ...yTicks.map(({ position, label }) => ({
      x: area.left - TICK_GAP,
      y: position + BASELINE_OFFSET,
      anchor: 'end' as const,
      label,
    })),
    ...rightTicks.map(({ position, label }) => ({
      x: area.right + TICK_GAP,
      y: position + BASELINE_OFFSET,
      anchor: 'start' as const,
      label,
    })),
  ];
  return (
    <>
      <Path d={grid} stroke={colors.text} strokeOpacity={0.09} />
      {labels.map(({ label, ...position }) => (
        <ChartLabel key={`${position.x},${position.y}`} {...position}>
          {label}
        </ChartLabel>
      ))}
    </>
  );
}
