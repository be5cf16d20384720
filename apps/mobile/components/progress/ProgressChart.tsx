import { G } from 'react-native-svg';
import { ChartAxes } from '@/components/charts/ChartAxes';
import { ChartCanvas } from '@/components/charts/ChartFrame';
import { ChartLine, ChartPoints } from '@/components/charts/ChartMarks';
import type { Size } from '@/lib/charts/plot';
import { layoutProgressChart, type ProgressChartData } from '@/lib/progress/progressChart';
import { summarizeSeries } from '@/lib/progress/series';
import { PointTargets } from './PointTargets';
import { SERIES_SHAPES } from './seriesShapes';

export function ProgressChart({ data, size }: { data: ProgressChartData; size: Size }) {
  const { lines, ...axes } = layoutProgressChart(data, size);
  return (
    <>
      <ChartCanvas size={size} summary={data.series.map(summarizeSeries).join(' ')}>
        <ChartAxes {...axes} />
        {lines.map(({ key, path, markers }) => (
          <G key={key}>
            <ChartLine path={path} color={key} />
            <ChartPoints
              points={markers.filter(({ manual }) => !manual)}
              color={key}
              shape={SERIES_SHAPES[key]}
            />
            <ChartPoints
              points={markers.filter(({ manual }) => manual)}
              color={key}
              shape={SERIES_SHAPES[key]}
              hollow
            />
          </G>
        ))}
      </ChartCanvas>
      <PointTargets points={lines.flatMap(({ points }) => points)} />
    </>
  );
}
