import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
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
  const revealedStepId = useRef<string>(undefined);

  function scrollToLastStep() {
    list.current?.scrollToEnd({ animated: false });
  }

  /** Scrolls to each newly added step once, when the list has been laid out with it. */
  function revealNewStep(_contentWidth: number, contentHeight: number) {
    const lastStepId = test.steps.at(-1)?.id;
    if (contentHeight === 0 || lastStepId === revealedStepId.current) return;
    revealedStepId.current = lastStepId;
    scrollToLastStep();
  }

  return (
    <View style={styles.table} onLayout={scrollToLastStep}>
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
        onLoad={scrollToLastStep}
        onContentSizeChange={revealNewStep}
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
                {`No steps yet. Take a sample as each ${test.stepMinutes}-minute step ends, and add it here.`}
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
