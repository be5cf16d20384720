import isEqual from 'lodash/isEqual';
import { useReducer, useState } from 'react';
import type { StepTest, ThresholdResult } from '@/db/schemas';
import {
  createKeypadState,
  reduceKeypad,
  type KeypadEvent,
  type KeypadState,
} from '@/lib/keypad/keypadState';
import { getOverrideTexts, readOverrideForm } from '@/lib/result/overrideForm';

/** The keypad state of one threshold's override, starting from its `currentResult`. */
export function useOverrideForm(test: StepTest, currentResult: ThresholdResult | undefined) {
  const [initialTexts] = useState(() => getOverrideTexts(test, currentResult));
  const [state, sendEvent] = useReducer(
    (current: KeypadState, event: KeypadEvent) =>
      reduceKeypad(readOverrideForm(test, current.texts).config, current, event),
    createKeypadState(initialTexts, 'intensity'),
  );
  const isChanged = !isEqual(state.texts, initialTexts);
  return { ...readOverrideForm(test, state.texts), state, sendEvent, isChanged };
}
