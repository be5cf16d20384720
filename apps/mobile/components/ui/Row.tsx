import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, space, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  detail?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

interface RowTextProps extends Pick<RowProps, 'title' | 'detail'> {
  titleColor?: ColorName;
  value?: ReactNode;
}

function RowText({ title, detail, titleColor, value }: RowTextProps) {
  return (
    <View style={styles.text}>
      <View style={styles.titleLine}>
        <Text color={titleColor} style={styles.title}>
          {title}
        </Text>
        {value}
      </View>
      {detail !== undefined && (
        <Text variant="small" color="muted">
          {detail}
        </Text>
      )}
    </View>
  );
}

interface RadioRowProps extends RowProps {
  checked: boolean;
  color?: ColorName;
  /** Shown at the end of the title's line. */
  value?: ReactNode;
}

export function RadioRow({ checked, color = 'accent', onPress, style, ...text }: RadioRowProps) {
  return (
    <Touchable role="radio" aria-checked={checked} onPress={onPress} style={[styles.row, style]}>
      <Icon
        name={checked ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={checked ? color : 'placeholder'}
      />
      <RowText {...text} />
    </Touchable>
  );
}

interface ActionRowProps extends RowProps {
  icon: IconName;
  color?: ColorName;
  /** Replaces the row's text as its accessible name. `detail` is then read as a hint. */
  'aria-label'?: string;
}

export function ActionRow({
  icon,
  color,
  'aria-label': ariaLabel,
  onPress,
  style,
  ...text
}: ActionRowProps) {
  return (
    <Touchable
      aria-label={ariaLabel}
      accessibilityHint={ariaLabel === undefined ? undefined : text.detail}
      onPress={onPress}
      style={[styles.row, style]}
    >
      <Icon name={icon} size={22} color={color ?? 'muted'} />
      <RowText titleColor={color} {...text} />
      <Icon name="chevron-forward" size={16} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.gutter,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  title: { maxWidth: '100%' },
});
