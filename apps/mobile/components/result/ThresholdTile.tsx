import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { StepTest, ThresholdResult } from '@/db/schemas';
import { formatHeartRate, formatIntensityValue, formatLactate } from '@/lib/format';
import { METHOD_LABELS } from '@/lib/labels';
import { INTENSITIES } from '@/lib/limits';
import { formatAlternateIntensity } from '@/lib/thresholds';
import { space } from '@/theme';

export function ThresholdTile({ test, result }: { test: StepTest; result: ThresholdResult }) {
  const { kind, intensity, heartRate, lactate, method, manual } = result;
  const alternateIntensity = intensity === null ? null : formatAlternateIntensity(test, intensity);
  return (
    <Card accessible role="group" style={styles.tile}>
      <View style={[styles.line, styles.heading]}>
        <Text variant="strong" color={kind}>
          {kind}
        </Text>
        {alternateIntensity !== null && (
          <Text variant="small" color="muted">
            {alternateIntensity}
          </Text>
        )}
      </View>
      {intensity === null ? (
        <>
          <Text variant="metric" color="muted" aria-hidden>
            –
          </Text>
          <Text variant="small">Not found</Text>
        </>
      ) : (
        <>
          <View style={[styles.line, styles.metric]}>
            <Text variant="metric">{formatIntensityValue(test.unit, intensity)}</Text>
            <Text variant="small" color="muted">
              {INTENSITIES[test.unit].unitLabel}
            </Text>
          </View>
          <View style={styles.line}>
            {heartRate !== null && (
              <Text variant="small" color="heartRate">
                {formatHeartRate(heartRate)}
              </Text>
            )}
            <Text variant="small">
              {lactate === null ? 'Outside the test' : formatLactate(lactate)}
            </Text>
          </View>
        </>
      )}
      <Text variant="small" color={manual ? 'warning' : 'muted'} style={styles.method}>
        {METHOD_LABELS[method]}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  heading: { justifyContent: 'space-between' },
  metric: { columnGap: space.xs },
  method: { marginTop: 'auto' },
});
