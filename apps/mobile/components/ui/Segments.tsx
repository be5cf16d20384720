import { StyleSheet, View } from 'react-native';
import { colors, maxFontScales, radii, space } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Value[];
  optionLabels: Record<NoInfer<Value>, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  label,
  options,
  optionLabels,
  value,
  onChange,
}: SegmentsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => {
            if (option !== value) onChange(option);
          }}
          style={[styles.segment, option === value && styles.activeSegment]}
        >
          <Text
            variant="strong"
            color={option === value ? 'inverse' : 'muted'}
            maxFontSizeMultiplier={maxFontScales.display}
          >
            {optionLabels[option]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const TRACK_PADDING = 2;

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.control + TRACK_PADDING,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.control,
  },
  activeSegment: { backgroundColor: colors.text },
});
