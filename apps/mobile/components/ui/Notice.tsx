import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '@/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { useAnnouncement } from './useAnnouncement';

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  actions?: readonly NoticeAction[];
}

/** Without a `message`, a notice is one row with its action beside the title. */
export function Notice({ tone, title, message, actions = [] }: NoticeProps) {
  const { icon, color, fill } = TONES[tone];
  const isInline = message === undefined;
  useAnnouncement(title);
  return (
    <View
      role={tone === 'info' ? 'status' : 'alert'}
      style={[styles.notice, isInline && styles.inlineNotice, { backgroundColor: colors[fill] }]}
    >
      <View style={[styles.content, isInline && styles.text]}>
        <Icon name={icon} color={color} />
        <View style={styles.text}>
          <Text variant="strong">{title}</Text>
          {!isInline && <Text variant="small">{message}</Text>}
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} variant="outline" style={styles.action} {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: sizes.gutter, padding: sizes.gutter, borderRadius: radii.card },
  inlineNotice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingRight: space.sm,
  },
  content: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, maxWidth: '100%', minHeight: sizes.minTarget },
});
