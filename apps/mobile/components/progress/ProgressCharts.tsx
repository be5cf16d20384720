import type { IntensityUnit } from '@millimole/physiology';
import { StyleSheet, View } from 'react-native';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { Card } from '@/components/ui/Card';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { THRESHOLD_KINDS } from '@/db/schemas';
import { describeMixedMethods } from '@/lib/progress/methods';
import type { ProgressChartData } from '@/lib/progress/progressChart';
import {
  buildHeartRateSeries,
  buildThresholdSeries,
  listSamples,
  type ProgressEntry,
} from '@/lib/progress/series';
import { space } from '@/theme';
import { ProgressChart } from './ProgressChart';
import { SeriesLegend } from './SeriesLegend';

const CHART_HEIGHTS = { thresholds: 204, heartRate: 120 };

interface ChartCardProps {
  data: ProgressChartData;
  height: number;
  /** Replaces the chart when no series has a sample. */
  emptyMessage: string;
}

function ChartCard({ data, height, emptyMessage }: ChartCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.legends}>
        {data.series.map((series) => (
          <SeriesLegend key={series.key} series={series} />
        ))}
      </View>
      {data.series.flatMap(listSamples).length > 0 ? (
        <ChartFrame style={{ height }}>
          {(size) => <ProgressChart data={data} size={size} />}
        </ChartFrame>
      ) : (
        <FieldMessage tone="info" text={emptyMessage} />
      )}
    </Card>
  );
}

interface ProgressChartsProps {
  entries: readonly ProgressEntry[];
  unit: IntensityUnit;
}

export function ProgressCharts({ entries, unit }: ProgressChartsProps) {
  const dates = entries.map(({ test }) => test.date);
  const thresholdSeries = THRESHOLD_KINDS.map((kind) => buildThresholdSeries(entries, kind));
  const methodWarning = describeMixedMethods(entries.map(({ results }) => results));
  return (
    <>
      <ChartCard
        data={{ unit, dates, series: thresholdSeries }}
        height={CHART_HEIGHTS.thresholds}
        emptyMessage="No threshold was found in these tests. Open one to try another method or enter a value by hand."
      />
      {methodWarning !== null && <FieldMessage tone="warning" text={methodWarning} />}
      <ChartCard
        data={{ unit: 'bpm', dates, series: [buildHeartRateSeries(entries)] }}
        height={CHART_HEIGHTS.heartRate}
        emptyMessage="This needs a test with LT2, and heart rates on the steps around it."
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  legends: { flexDirection: 'row', gap: space.sm },
});
