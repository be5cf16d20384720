import { getMethodGeometry, type MethodGeometry } from '@millimole/physiology';
import { StyleSheet, View } from 'react-native';
import { LactateChartCard } from '@/components/charts/LactateChartCard';
import { Text } from '@/components/ui/Text';
import { THRESHOLD_KINDS, type StepTest, type TestResults } from '@/db/schemas';
import { formatLactate } from '@/lib/format';
import { listFoundThresholds } from '@/lib/thresholds';
import { space } from '@/theme';

const CHART_HEIGHT = 216;

function describeGeometry(geometry: MethodGeometry): string {
  switch (geometry.type) {
    case 'level':
      return `The dashed level is ${formatLactate(geometry.level)}.`;
    case 'dmax':
      return 'Widest gap from fitted curve to dashed line.';
    case 'segments':
      return 'Where the two fitted segments meet.';
  }
}

export function ResultChart({ test, results }: { test: StepTest; results: TestResults }) {
  const geometries = THRESHOLD_KINDS.flatMap((kind) => {
    const method = results[kind]?.method;
    const geometry = method && method !== 'manual' ? getMethodGeometry(method, test) : null;
    return geometry ? { kind, geometry } : [];
  });
  return (
    <LactateChartCard
      height={CHART_HEIGHT}
      test={test}
      showsHeartRate
      thresholds={listFoundThresholds(results)}
      geometries={geometries}
    >
      {geometries.length > 0 && (
        <View style={styles.legend}>
          {geometries.map(({ kind, geometry }) => (
            <Text key={kind} variant="small" color="muted">
              <Text variant="small" color={kind}>{`${kind}: `}</Text>
              {describeGeometry(geometry)}
            </Text>
          ))}
        </View>
      )}
    </LactateChartCard>
  );
}

const styles = StyleSheet.create({
  legend: { marginTop: space.sm },
});
