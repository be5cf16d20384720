import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '@/theme';

type StepCellsProps = Record<'step' | 'intensity' | 'heartRate' | 'lactate', ReactNode>;

/** The column layout that the table's header and rows share. */
export function StepCells({ step, intensity, heartRate, lactate }: StepCellsProps) {
  return (
    <View style={styles.row}>
      <View style={styles.stepCell}>{step}</View>
      <View style={styles.intensityCell}>{intensity}</View>
      <View style={styles.readingCell}>{heartRate}</View>
      <View style={styles.readingCell}>{lactate}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.minTarget, flexDirection: 'row', alignItems: 'center' },
  stepCell: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  intensityCell: {
    flex: 1,
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  readingCell: { width: '24%', alignItems: 'flex-end' },
});
