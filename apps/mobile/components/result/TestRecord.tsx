import truncate from 'lodash/truncate';
import { View } from 'react-native';
import { openTestDetails } from '@/components/shell/navigation';
import { StepHeaderCells, StepValueCells } from '@/components/steps/StepCells';
import { ListCard } from '@/components/ui/Card';
import { ActionRow } from '@/components/ui/Row';
import type { StepTest } from '@/db/schemas';
import { formatLactate, joinDetails } from '@/lib/format';
import { describeStep } from '@/lib/steps/stepFormat';

const NOTES_PREVIEW_LENGTH = 100;

/** The details and readings of a complete test, to read without returning it to draft. */
export function TestRecord({ test }: { test: StepTest }) {
  return (
    <ListCard>
      <ActionRow
        icon="document-text-outline"
        title="Details and notes"
        detail={joinDetails([
          `${test.stepMinutes} min steps`,
          test.restingLactate !== null && `resting ${formatLactate(test.restingLactate)}`,
          truncate(test.notes, { length: NOTES_PREVIEW_LENGTH }),
        ])}
        onPress={() => openTestDetails(test.id)}
      />
      <StepHeaderCells test={test} />
      {test.steps.map((step) => (
        <View key={step.id} accessible role="group" aria-label={describeStep(test, step)}>
          <StepValueCells test={test} step={step} />
        </View>
      ))}
    </ListCard>
  );
}
