import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import type { StepTest, ThresholdResult } from '@/db/schemas';
import { createKeypadState, reduceKeypad, type KeypadEvent } from '@/lib/keypad/keypadState';
import { getOverrideTexts, readOverrideForm } from '@/lib/result/overrideForm';

/** The keypad state of one threshold's override, starting from its `currentResult`. */
export function useOverrideForm(test: StepTest, currentResult: ThresholdResult | undefined) {
  const [initialTexts] = useState(() => getOverrideTexts(test, currentResult));
  const [state, setState] = useState(() => createKeypadState(initialTexts, 'intensity'));

  function sendEvent(event: KeypadEvent) {
    setState((current) =>
      reduceKeypad(readOverrideForm(test, current.texts).config, current, event),
    );
  }

  const isChanged = !isEqual(state.texts, initialTexts);
  return { ...readOverrideForm(test, state.texts), state, sendEvent, isChanged };
}
