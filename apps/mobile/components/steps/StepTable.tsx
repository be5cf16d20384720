import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Step, StepTest } from '@/db/schemas';
import { HEART_RATE, INTENSITIES, LACTATE } from '@/lib/limits';
import type { QuestionableStep } from '@/lib/steps/stepMessages';
import { getEntryUnit } from '@/lib/units';
import { maxFontScales, radii, space } from '@/theme';
import { StepCells } from './StepCells';
import { StepRow } from './StepRow';

function ColumnTitle({ children }: { children: string }) {
  return (
    <Text variant="small" color="muted" maxFontSizeMultiplier={maxFontScales.display}>
      {children}
    </Text>
  );
}

interface StepTableProps {
  test: StepTest;
  questionableSteps: readonly QuestionableStep[];
}

export function StepTable({ test, questionableSteps }: StepTableProps) {
  const list = useRef<FlashListRef<Step>>(null);
  const lastStepId = test.steps.at(-1)?.id;

  useEffect(() => {
    if (lastStepId !== undefined) list.current?.scrollToEnd({ animated: false });
  }, [lastStepId]);

  return (
    <View style={styles.table}>
      <Card style={styles.header}>
        <StepCells
          step={<ColumnTitle>Step</ColumnTitle>}
          intensity={<ColumnTitle>{INTENSITIES[getEntryUnit(test)].unitLabel}</ColumnTitle>}
          heartRate={<ColumnTitle>{HEART_RATE.unitLabel}</ColumnTitle>}
          lactate={<ColumnTitle>{LACTATE.unitLabel}</ColumnTitle>}
        />
      </Card>
      <FlashList
        ref={list}
        data={test.steps}
        keyExtractor={(step) => step.id}
        maintainVisibleContentPosition={{ disabled: true }}
        onLoad={() => list.current?.scrollToEnd({ animated: false })}
        renderItem={({ item }) => (
          <StepRow
            test={test}
            step={item}
            readingWarning={questionableSteps.find(({ step }) => step.id === item.id)?.message}
          />
        )}
        ListFooterComponent={
          <Card style={styles.footer}>
            {test.steps.length === 0 && (
              <Text color="muted" style={styles.emptyText}>
                No steps yet. Add one at the end of each step, as you take the sample.
              </Text>
            )}
          </Card>
        }
      />
    </View>
  );
}

// The header, the rows and the footer together draw one card.
const styles = StyleSheet.create({
  table: { flex: 1 },
  header: {
    paddingVertical: 0,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  footer: {
    minHeight: radii.control,
    paddingVertical: 0,
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  emptyText: { padding: space.md, paddingBottom: space.lg, textAlign: 'center' },
});
