import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, space } from '@/theme';

const TIPS = [
  ['Start easy.', 'The first two steps should feel like a warm-up. They set the baseline.'],
  ['Keep the steps equal.', 'Use the same duration and the same increment each time.'],
  [
    'Sample a clean, dry finger.',
    'Sweat reads high. Wipe the first drop away, and test the second.',
  ],
  ['Leave out a last step that was cut short.', 'Its lactate has not had time to rise.'],
  ['Stop if you feel unwell.', 'Dizziness, chest pain or unusual breathlessness ends the test.'],
];

export function StepTestGuide() {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Icon name="help-circle-outline" color="muted" />
        <Text style={styles.title}>How to run a step test</Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="muted" />
      </Touchable>
      {isExpanded && (
        <View style={styles.tips}>
          {TIPS.map(([rule, reason]) => (
            <Text key={rule} color="muted">
              <Text variant="strong">{rule}</Text> {reason}
            </Text>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  toggle: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  tips: { gap: space.sm, paddingBottom: sizes.gutter },
});
