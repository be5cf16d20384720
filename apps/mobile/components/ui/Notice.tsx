import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '@/theme';
import { ActionGroup } from './ActionGroup';
import type { Action } from './Button';
import { Icon } from './Icon';
import { FontScaleCap, Text } from './Text';
import { TONES, type Tone } from './tones';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  actions?: readonly Action[];
}

/** Without a `message`, a notice is one row with its action beside the title. */
export function Notice({ tone, title, message, actions }: NoticeProps) {
  const { icon, color, fill } = TONES[tone];
  const isInline = message === undefined;
  useAnnouncement(title);
  const notice = (
    <View
      role={tone === 'info' ? 'status' : 'alert'}
      style={[styles.notice, isInline && styles.inlineNotice, { backgroundColor: colors[fill] }]}
    >
      <View style={[styles.content, isInline && styles.inlineContent]}>
        <Icon name={icon} color={color} />
        <View style={styles.text}>
          <Text variant={isInline ? 'small' : 'strong'}>{title}</Text>
          {!isInline && <Text variant="small">{message}</Text>}
        </View>
      </View>
      {actions && <ActionGroup actions={actions} />}
    </View>
  );
  return isInline ? <FontScaleCap>{notice}</FontScaleCap> : notice;
}

const styles = StyleSheet.create({
  notice: { gap: sizes.gutter, padding: sizes.gutter, borderRadius: radii.card },
  inlineNotice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    paddingRight: 2,
    borderRadius: radii.control + 2,
  },
  content: { flexDirection: 'row', gap: space.sm },
  inlineContent: { flex: 1, alignItems: 'center' },
  text: { flex: 1, gap: 2 },
});
