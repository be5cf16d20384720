import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { openTest } from '@/components/shell/navigation';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { StepTest } from '@/db/schemas';
import { formatCount } from '@/lib/format';
import { SPORT_LABELS } from '@/lib/labels';
import { summarizeThresholds } from '@/lib/thresholds';
import { useLog } from '@/state/LogProvider';
import { selectTestResults } from '@/state/selectors';
import { space } from '@/theme';

interface TestRowProps extends AccessibilityProps {
  test: StepTest;
  /** A third line. */
  detail?: string;
  /** Defaults to opening the test. */
  onPress?: () => void;
}

/** A test's date, sport and thresholds. */
export function TestRow({ test, detail, ...touchableProps }: TestRowProps) {
  const isDraft = test.status === 'draft';
  const results = useLog(useShallow((state) => selectTestResults(state, test.id)));
  const summary = isDraft
    ? `${formatCount(test.steps.length, 'step')} so far`
    : summarizeThresholds(test, results);
  return (
    <Touchable onPress={() => openTest(test.id)} {...touchableProps}>
      <Card style={styles.card}>
        <View style={styles.titleLine}>
          <View style={styles.title}>
            <Text variant="strong">{test.date}</Text>
            <Text color="muted">{SPORT_LABELS[test.sport]}</Text>
            {isDraft && <Badge label="draft" color="warning" />}
          </View>
          <Icon name="chevron-forward" size={16} color="muted" />
        </View>
        <Text color={isDraft ? 'muted' : 'text'}>{summary}</Text>
        {detail !== undefined && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </Card>
    </Touchable>
  );
}

export function TestRowSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  separator: { height: space.sm },
});
