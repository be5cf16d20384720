import type { CSSProperties } from 'react';
import type { DatePickerProps } from '@/components/shell/services';
import { colors, fonts, radii, sizes, textVariants } from '@/theme';

/** The browser's stand-in for the phone's date picker. */
export function BrowserDatePicker({ label, value, maxDate, onChange }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      max={maxDate}
      onChange={(event) => onChange(event.target.value)}
      style={inputStyle}
    />
  );
}

const inputStyle: CSSProperties = {
  minWidth: 0,
  height: sizes.control,
  padding: `0 ${sizes.gutter}px`,
  border: `1px solid ${colors.controlPressed}`,
  borderRadius: radii.control,
  backgroundColor: colors.card,
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: fonts.regular,
  fontSize: textVariants.section.fontSize,
};
