import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { LactateChartCard } from '@/components/charts/LactateChartCard';
import { goBack, openStepEditor, openTestDetails } from '@/components/shell/navigation';
import { ActionPair } from '@/components/ui/ActionPair';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Screen } from '@/components/ui/Screen';
import { useSizeClass } from '@/components/ui/useSizeClass';
import type { StepTest } from '@/db/schemas';
import { describeTest } from '@/lib/labels';
import { MAX_STEP_COUNT } from '@/lib/limits';
import { listQuestionableSteps } from '@/lib/steps/questionableSteps';
import { StepEntryStatus } from './StepEntryStatus';
import { StepTable } from './StepTable';
import { useUnsavedSteps } from './useUnsavedSteps';

const CHART_HEIGHTS = { compact: 100, regular: 190 };

interface StepEntryProps {
  test: StepTest;
  canFinish: boolean;
  missingStepCount: number;
  finishTest: () => void;
}

export function StepEntry({ test, canFinish, missingStepCount, finishTest }: StepEntryProps) {
  // A step outlasts the phone's auto-lock, and a wet finger cannot unlock it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const sizeClass = useSizeClass();
  const unsavedSteps = useUnsavedSteps(test);
  const [isConfirmingFinish, setIsConfirmingFinish] = useState(false);
  const questionableSteps = listQuestionableSteps(test);
  // On a short screen, a questionable row and its actions need the chart's height.
  const showsChart = sizeClass === 'regular' || questionableSteps.length === 0;
  const firstStep =
    test.steps.length === 0 && test.startIntensity !== null
      ? { intensity: test.startIntensity, lactate: null }
      : undefined;

  return (
    <Screen
      title="Step test"
      subtitle={describeTest(test)}
      onBack={goBack}
      headerAction={
        <Button label="Details" variant="secondary" onPress={() => openTestDetails(test.id)} />
      }
      scrolls={false}
      footer={
        <>
          <StepEntryStatus
            test={test}
            missingStepCount={missingStepCount}
            questionableSteps={questionableSteps}
            unsavedSteps={unsavedSteps}
          />
          <ActionPair
            secondary={{
              label: 'Finish',
              disabled: !canFinish,
              onPress: unsavedSteps ? () => setIsConfirmingFinish(true) : finishTest,
            }}
            primary={{
              label: 'Add step',
              disabled: test.steps.length >= MAX_STEP_COUNT,
              onPress: () => openStepEditor(test.id, null),
            }}
          />
        </>
      }
    >
      {showsChart && (
        <LactateChartCard height={CHART_HEIGHTS[sizeClass]} test={test} pendingStep={firstStep} />
      )}
      <StepTable test={test} questionableSteps={questionableSteps} />
      {isConfirmingFinish && unsavedSteps && (
        <Dialog
          title={unsavedSteps.description}
          message="Finishing now discards what you typed there."
          confirmLabel="Discard and finish"
          onConfirm={finishTest}
          onCancel={() => setIsConfirmingFinish(false)}
        />
      )}
    </Screen>
  );
}
