import { Path } from 'react-native-svg';
import type { Point } from '@/lib/charts/plot';
import { colors, type ColorName } from '@/theme';

interface ChartLineProps {
  path: string;
  color: ColorName;
  width?: number;
  dashed?: boolean;
  faint?: boolean;
}

export function ChartLine({ path, color, width = 2, dashed, faint }: ChartLineProps) {
  if (path === '') return null;
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors[color]}
      strokeWidth={width}
      strokeOpacity={faint ? 0.55 : 1}
      strokeLinejoin="round"
      strokeDasharray={dashed ? '4 4' : undefined}
    />
  );
}

/** Path data for each shape, relative to its centre. */
const SHAPES = {
  circle: 'm-4.5 0a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0z',
  square: 'm-3.5 -3.5h7v7h-7z',
  diamond: 'm0 -6l6 6l-6 6l-6 -6z',
};

interface ChartPointsProps {
  points: readonly Point[];
  color: ColorName;
  shape?: keyof typeof SHAPES;
  hollow?: boolean;
}

/** All points of a series as one path, which is one native view however many there are. */
export function ChartPoints({ points, color, shape = 'circle', hollow }: ChartPointsProps) {
  if (points.length === 0) return null;
  return (
    <Path
      d={points.map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}${SHAPES[shape]}`).join('')}
      fill={colors[hollow ? 'card' : color]}
      stroke={colors[hollow ? color : 'card']}
      strokeWidth={1.5}
    />
  );
}
