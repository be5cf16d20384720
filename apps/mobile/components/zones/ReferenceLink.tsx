import { StyleSheet } from 'react-native';
import { openTest } from '@/components/shell/navigation';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { StepTest } from '@/db/schemas';
import { formatReferenceHeader } from '@/lib/dates';
import { maxFontScales, space } from '@/theme';

export function ReferenceLink({ test, isPinned }: { test: StepTest; isPinned: boolean }) {
  return (
    <Touchable onPress={() => openTest(test.id)} style={styles.link}>
      <Text variant="small" maxFontSizeMultiplier={maxFontScales.display} style={styles.text}>
        {formatReferenceHeader(test.date)}
      </Text>
      <Icon name="chevron-forward" size={16} color="muted" />
      {isPinned && <Badge label="Pinned" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep the 44-point target from pushing the zones down.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    gap: 2,
    marginTop: -space.xs,
    marginBottom: -space.sm,
  },
  text: { flexShrink: 1 },
});
