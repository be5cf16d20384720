import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { useAnnouncement } from './useAnnouncement';

interface MessageProps {
  tone: Tone;
  text: string;
}

/** The line under a field: a hint, or an announced warning or error. */
export function FieldMessage({ tone, text }: MessageProps) {
  useAnnouncement(tone === 'info' ? null : text);
  return <Message tone={tone} text={text} />;
}

/** Not announced, for list rows that remount as they scroll. */
export function Message({ tone, text }: MessageProps) {
  const isAlert = tone !== 'info';
  const { icon, color } = TONES[tone];
  return (
    <View role={isAlert ? 'alert' : undefined} style={styles.message}>
      {isAlert && <Icon name={icon} size={16} color={color} />}
      <Text variant="small" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: space.xs },
  text: { flex: 1 },
});
