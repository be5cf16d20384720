import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useScaledWidth } from '@/components/ui/useSizeClass';
import type { StepTest } from '@/db/schemas';
import { joinDetails } from '@/lib/format';
import { describeZoneMeasurement } from '@/lib/zones/zoneMeasurement';
import type { ZoneRow } from '@/lib/zones/zoneTable';
import { colors, radii, sizes, space } from '@/theme';
import { ZoneRowText } from './ZoneRowText';

/** The screen width at which the longest name fits beside the longest range. */
const MIN_COLUMNS_WIDTHS = { watts: 320, secPerKm: 350, secPer100m: 370 };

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
  const isStacked = useScaledWidth() < MIN_COLUMNS_WIDTHS[test.unit];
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
        <ZoneRowText row={row} isStacked={isStacked} />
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
  measurement: {
    marginBottom: space.sm,
    paddingHorizontal: sizes.gutter,
    paddingVertical: space.sm,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
});
