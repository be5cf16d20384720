import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { StepTest } from '@/db/schemas';
import { joinDetails } from '@/lib/format';
import { describeZoneMeasurement } from '@/lib/zones/zoneMeasurement';
import type { ZoneRow } from '@/lib/zones/zoneTable';
import { colors, radii, sizes, space } from '@/theme';

interface ZoneListRowProps {
  test: StepTest;
  row: ZoneRow;
}

function ZoneMeasurement({ test, row }: ZoneListRowProps) {
  const measurement = describeZoneMeasurement(test, row.zone);
  return (
    <View style={styles.measurement}>
      <Text variant="small" color="muted">
        {measurement
          ? `Measured in this test at ${measurement.intensity}`
          : 'This zone is outside the tested range, so nothing was measured in it.'}
      </Text>
      {measurement && (
        <Text variant="figure">{joinDetails([measurement.lactate, measurement.heartRate])}</Text>
      )}
    </View>
  );
}

export function ZoneListRow({ test, row }: ZoneListRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isEmpty = row.intensityRange === null;
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        disabled={isEmpty}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <View style={[styles.swatch, { backgroundColor: row.color }]}>
          <Text variant="figure" color="inverse" allowFontScaling={false}>
            {row.number}
          </Text>
        </View>
        <View style={styles.lines}>
          <View style={styles.line}>
            <Text variant="strong">{row.name}</Text>
            <Text variant="figure" color={isEmpty ? 'muted' : 'text'} style={styles.range}>
              {row.intensityRange ?? 'Empty'}
            </Text>
          </View>
          <View style={styles.detailLine}>
            <Text variant="small" color="muted" style={styles.purpose}>
              {row.purpose}
            </Text>
            <View>
              {row.speedRange !== null && (
                <Text variant="small" style={styles.range}>
                  {row.speedRange}
                </Text>
              )}
              {row.heartRateRange.length > 0 && (
                <Text variant="small" style={styles.range}>
                  {row.heartRateRange.map(({ text, isAbovePeak }) => (
                    <Text key={text} variant="small" color={isAbovePeak ? 'muted' : 'heartRate'}>
                      {text}
                    </Text>
                  ))}
                </Text>
              )}
            </View>
          </View>
        </View>
      </Touchable>
      {isExpanded && !isEmpty && <ZoneMeasurement test={test} row={row} />}
    </View>
  );
}

const SWATCH_SIZE = 26;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm + 2, paddingVertical: 5 },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.sm,
  },
  lines: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  detailLine: { flexDirection: 'row', gap: space.sm },
  purpose: { flex: 1 },
  range: { marginLeft: 'auto', textAlign: 'right' },
  measurement: {
    marginBottom: space.sm,
    paddingHorizontal: sizes.gutter,
    paddingVertical: space.sm,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
});
