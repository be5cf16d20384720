import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import type { DatePickerProps } from '@/components/shell/services';
import { Button } from '@/components/ui/Button';
import { formatIsoDate, parseIsoDate } from '@/lib/dates';
import { colors, sizes } from '@/theme';

/** Android opens its picker as a dialog; iOS has an inline control that opens a calendar. */
export function DeviceDatePicker({ label, value, maxDate, onChange }: DatePickerProps) {
  const options = {
    value: parseIsoDate(value),
    maximumDate: parseIsoDate(maxDate),
    onValueChange: (_event: unknown, date: Date) => onChange(formatIsoDate(date)),
  };
  if (Platform.OS === 'android') {
    return (
      <Button
        label={value}
        aria-label={`${label}, ${value}`}
        icon="calendar-outline"
        variant="outline"
        onPress={() => DateTimePickerAndroid.open({ mode: 'date', ...options })}
      />
    );
  }
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display="compact"
      themeVariant="dark"
      accentColor={colors.accent}
      style={styles.picker}
      {...options}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'flex-start', minHeight: sizes.control },
});
