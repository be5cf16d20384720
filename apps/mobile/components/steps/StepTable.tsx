import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Step, StepTest } from '@/db/schemas';
import type { QuestionableStep } from '@/lib/steps/questionableSteps';
import { radii, space } from '@/theme';
import { StepHeaderCells } from './StepCells';
import { StepRow } from './StepRow';

interface StepTableProps {
  test: StepTest;
  questionableSteps: readonly QuestionableStep[];
}

export function StepTable({ test, questionableSteps }: StepTableProps) {
  const listRef = useRef<FlashListRef<Step>>(null);
  const lastStepIdRef = useRef<string>(undefined);
  /** The list stays at its end until the user scrolls it, and returns there for a new step. */
  const followsEndRef = useRef(true);

  function followEnd() {
    if (followsEndRef.current) listRef.current?.scrollToEnd({ animated: false });
  }

  function revealNewStep(_contentWidth: number, contentHeight: number) {
    const lastStepId = test.steps.at(-1)?.id;
    if (contentHeight === 0 || lastStepId === lastStepIdRef.current) return;
    lastStepIdRef.current = lastStepId;
    followsEndRef.current = true;
    followEnd();
  }

  return (
    <View style={styles.table} onLayout={followEnd}>
      <Card style={styles.header}>
        <StepHeaderCells test={test} />
      </Card>
      <FlashList
        ref={listRef}
        data={test.steps}
        keyExtractor={(step) => step.id}
        maintainVisibleContentPosition={{ disabled: true }}
        onLoad={followEnd}
        onContentSizeChange={revealNewStep}
        onScrollBeginDrag={() => {
          followsEndRef.current = false;
        }}
        renderItem={({ item }) => (
          <StepRow
            test={test}
            step={item}
            readingWarning={questionableSteps.find(({ step }) => step.id === item.id)}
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
  table: { flex: 1, overflow: 'hidden' },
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
