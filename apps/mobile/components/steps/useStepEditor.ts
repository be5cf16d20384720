import { randomUUID } from 'expo-crypto';
import isEqual from 'lodash/isEqual';
import { useEffect, useReducer, useState } from 'react';
import { returnToTest } from '@/components/shell/navigation';
import type { Step, StepDraft, StepTest } from '@/db/schemas';
import { combineFields } from '@/lib/form';
import { FIELD_NAMES, parseFields, type FieldName, type FieldTexts } from '@/lib/keypad/fields';
import {
  createKeypadState,
  reduceKeypad,
  type KeypadEvent,
  type KeypadState,
} from '@/lib/keypad/keypadState';
import { prefillNewStep } from '@/lib/steps/prefill';
import { formatStepTexts } from '@/lib/steps/stepFormat';
import { getEntryUnit } from '@/lib/units';
import { useInitialLog, useLogActions } from '@/state/LogProvider';
import { selectStepDraft } from '@/state/selectors';

function createEditorState(
  texts: FieldTexts,
  draft: StepDraft | undefined,
  savedStepField: FieldName,
): KeypadState {
  if (draft) return { ...createKeypadState(draft.texts, draft.activeField), isTextSelected: false };
  if (texts.lactate !== '') return createKeypadState(texts, savedStepField);
  return createKeypadState(texts, texts.intensity === '' ? 'intensity' : 'heartRate');
}

/** Edits `step`, or a new step when it is undefined, and stores the typing as a draft. */
export function useStepEditor(test: StepTest, step: Step | undefined, savedStepField: FieldName) {
  const { saveStep, saveStepDraft, discardStepDraft } = useLogActions();
  const testId = test.id;
  const draftStepId = step?.id ?? null;
  const config = { entryUnit: getEntryUnit(test), editableFields: FIELD_NAMES };

  const [stepId] = useState(() => step?.id ?? randomUUID());
  const [stepIndex] = useState(step?.index ?? test.steps.length);
  const [initialTexts] = useState(() =>
    step ? formatStepTexts(test, step) : prefillNewStep(test),
  );
  const draft = useInitialLog((log) => selectStepDraft(log, testId, draftStepId));
  // `sendEvent` keeps its identity, so a key press does not render the keypad again.
  const [state, sendEvent] = useReducer(
    (current: KeypadState, event: KeypadEvent) => reduceKeypad(config, current, event),
    createEditorState(initialTexts, draft, savedStepField),
  );
  const { texts, activeField } = state;
  const fields = parseFields(config.entryUnit, texts);
  const isChanged = !isEqual(texts, initialTexts);

  useEffect(() => {
    if (isChanged) saveStepDraft({ testId, stepId: draftStepId, texts, activeField });
    else discardStepDraft(testId, draftStepId);
  }, [texts, activeField, isChanged, testId, draftStepId, saveStepDraft, discardStepDraft]);

  function submitStep() {
    const result = combineFields(fields);
    if ('errors' in result) {
      sendEvent({ type: 'validationFailed' });
      return;
    }
    saveStep(testId, { id: stepId, ...result.value });
    returnToTest(testId);
  }

  function cancelEditing() {
    discardStepDraft(testId, draftStepId);
    returnToTest(testId);
  }

  return { stepIndex, config, state, fields, isChanged, sendEvent, submitStep, cancelEditing };
}
