import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { ChartPoints } from '@/components/charts/ChartMarks';
import { FontScaleCap, Text } from '@/components/ui/Text';
import { listSamples, type Series, type SeriesKey } from '@/lib/progress/series';
import { space } from '@/theme';
import { SERIES_SHAPES } from './seriesShapes';

const SWATCH_SIZE = 14;
const SWATCH_POINTS = [{ x: SWATCH_SIZE / 2, y: SWATCH_SIZE / 2 }];

function Swatch({ seriesKey, hollow }: { seriesKey: SeriesKey; hollow?: boolean }) {
  return (
    <Svg aria-hidden width={SWATCH_SIZE} height={SWATCH_SIZE}>
      <ChartPoints
        points={SWATCH_POINTS}
        color={seriesKey}
        shape={SERIES_SHAPES[seriesKey]}
        hollow={hollow}
      />
    </Svg>
  );
}

/** A series' markers and name, with its latest and first values. */
export function SeriesLegend({ series }: { series: Series }) {
  const samples = listSamples(series);
  const first = samples[0];
  const latest = samples.at(-1);
  return (
    <FontScaleCap>
      <View accessible style={styles.legend}>
        <View style={styles.line}>
          <Swatch seriesKey={series.key} />
          <Text variant="label" color={series.key} style={styles.name}>
            {series.name}
          </Text>
          {samples.some(({ manual }) => manual) && (
            <>
              <Swatch seriesKey={series.key} hollow />
              <Text variant="label" color="muted">
                Manual
              </Text>
            </>
          )}
        </View>
        <Text variant="section" color={latest ? 'text' : 'muted'}>
          {latest?.text ?? 'No values'}
        </Text>
        {latest && latest !== series.samples.at(-1) && (
          <Text variant="small" color="muted">
            on {latest.date}
          </Text>
        )}
        {first && first !== latest && (
          <Text variant="small" color="muted">{`was ${first.text}\non ${first.date}`}</Text>
        )}
      </View>
    </FontScaleCap>
  );
}

const styles = StyleSheet.create({
  legend: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    marginBottom: space.xs,
  },
  name: { marginRight: space.xs },
});
