import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FontScaleCap, Text } from '@/components/ui/Text';
import type { Step, StepTest } from '@/db/schemas';
import { formatIntensity } from '@/lib/format';
import { HEART_RATE, INTENSITIES, LACTATE } from '@/lib/limits';
import { formatStepTexts } from '@/lib/steps/stepFormat';
import { getEntryUnit } from '@/lib/units';
import { colors, fonts, sizes, space } from '@/theme';

function Columns(cells: Record<'step' | 'intensity' | 'heartRate' | 'lactate', ReactNode>) {
  return (
    <FontScaleCap>
      <View style={styles.row}>
        {cells.step}
        <View style={styles.intensityCell}>{cells.intensity}</View>
        <View style={styles.readingCell}>{cells.heartRate}</View>
        <View style={styles.readingCell}>{cells.lactate}</View>
      </View>
    </FontScaleCap>
  );
}

function Caption({ children }: { children: string }) {
  return (
    <Text variant="small" color="muted">
      {children}
    </Text>
  );
}

export function StepHeaderCells({ test }: { test: StepTest }) {
  return (
    <Columns
      step={<Caption>Step</Caption>}
      intensity={<Caption>{INTENSITIES[getEntryUnit(test)].unitLabel}</Caption>}
      heartRate={<Caption>{HEART_RATE.unitLabel}</Caption>}
      lactate={<Caption>{LACTATE.unitLabel}</Caption>}
    />
  );
}

export function StepValueCells({ test, step }: { test: StepTest; step: Step }) {
  const texts = formatStepTexts(test, step);
  const valueStyle = step.excluded && styles.excludedValue;
  return (
    <Columns
      step={<Text color="muted">{step.index + 1}</Text>}
      intensity={
        <>
          <Text variant="cell" style={[styles.intensity, valueStyle]}>
            {texts.intensity}
          </Text>
          {test.enteredInKmh && <Caption>{formatIntensity(test.unit, step.intensity)}</Caption>}
        </>
      }
      heartRate={
        <Text variant="cell" style={valueStyle}>
          {texts.heartRate || '–'}
        </Text>
      }
      lactate={
        <Text variant="cell" style={[styles.lactate, valueStyle]}>
          {texts.lactate}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.minTarget, flexDirection: 'row', alignItems: 'center' },
  intensityCell: {
    flex: 1,
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
    marginLeft: space.sm,
  },
  readingCell: { width: '24%', alignItems: 'flex-end' },
  intensity: { minWidth: 38, textAlign: 'right' },
  lactate: { fontFamily: fonts.bold },
  excludedValue: { color: colors.muted, textDecorationLine: 'line-through' },
});
