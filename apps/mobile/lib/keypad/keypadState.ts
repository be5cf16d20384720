import { HEART_RATE } from '../limits';
import { canBecomeValid, parseQuantity, reformatText } from '../parse';
import type { EntryUnit } from '../units';
import { getFieldQuantity, parseFields, type FieldName, type FieldTexts } from './fields';

export interface KeypadConfig {
  entryUnit: EntryUnit;
  /** In the order that "Next" visits them. */
  editableFields: readonly FieldName[];
}

export interface KeypadState {
  texts: FieldTexts;
  activeField: FieldName;
  /** The active field's whole text is selected, so the next key replaces it. */
  isTextSelected: boolean;
  /** The last event completed a heart rate and moved on, so one "Next" is ignored. */
  hasAutoAdvanced: boolean;
  /** A save failed validation, and nothing has been typed since. */
  hasValidationFailed: boolean;
}

export type KeypadEvent =
  | { type: 'key'; character: string }
  | { type: 'backspace' }
  | { type: 'next' }
  | { type: 'focus'; field: FieldName }
  /** A hardware keyboard or a paste changed a field's text. */
  | { type: 'text'; field: FieldName; text: string }
  /** A tap replaced the selection with a caret. */
  | { type: 'selectionCollapsed' }
  | { type: 'validationFailed' };

export type FieldErrors = Partial<Record<FieldName, string>>;

export function createKeypadState(texts: FieldTexts, activeField: FieldName): KeypadState {
  return {
    texts,
    activeField,
    isTextSelected: true,
    hasAutoAdvanced: false,
    hasValidationFailed: false,
  };
}

export interface TextSelection {
  start: number;
  end: number;
}

/** The active field's whole text, or a caret at its end. */
export function getTextSelection({
  texts,
  activeField,
  isTextSelected,
}: KeypadState): TextSelection {
  const end = texts[activeField].length;
  return { start: isTextSelected ? 0 : end, end };
}

function focusField(config: KeypadConfig, state: KeypadState, field: FieldName): KeypadState {
  const { texts, activeField } = state;
  const quantity = getFieldQuantity(config.entryUnit, activeField);
  return {
    ...state,
    texts: { ...texts, [activeField]: reformatText(quantity, texts[activeField]) },
    activeField: field,
    isTextSelected: true,
    hasAutoAdvanced: false,
  };
}

function getFollowingField(config: KeypadConfig, field: FieldName): FieldName | undefined {
  return config.editableFields[config.editableFields.indexOf(field) + 1];
}

function setText(config: KeypadConfig, state: KeypadState, field: FieldName, text: string) {
  const typedState = {
    ...createKeypadState({ ...state.texts, [field]: text }, field),
    isTextSelected: false,
  };
  // No valid heart rate is a prefix of another, so a valid one is complete.
  const isCompleteHeartRate = field === 'heartRate' && 'value' in parseQuantity(HEART_RATE, text);
  const followingField = getFollowingField(config, field);
  if (!isCompleteHeartRate || !followingField) return typedState;
  return { ...focusField(config, typedState, followingField), hasAutoAdvanced: true };
}

function isUnfinished(config: KeypadConfig, state: KeypadState, field: FieldName): boolean {
  const text = state.texts[field];
  const isBeingTyped = field === state.activeField && !state.isTextSelected;
  return (
    text === '' || (isBeingTyped && canBecomeValid(getFieldQuantity(config.entryUnit, field), text))
  );
}

function showValidationErrors(config: KeypadConfig, state: KeypadState): KeypadState {
  const failedState = { ...state, hasValidationFailed: true };
  const errors = findVisibleErrors(config, failedState);
  // An unfinished value is continued. Any other invalid text is selected, so retyping replaces it.
  if (errors[state.activeField] && isUnfinished(config, state, state.activeField))
    return failedState;
  const invalidField = [state.activeField, ...config.editableFields].find((field) => errors[field]);
  return invalidField ? focusField(config, failedState, invalidField) : failedState;
}

export function reduceKeypad(
  config: KeypadConfig,
  state: KeypadState,
  event: KeypadEvent,
): KeypadState {
  const { texts, activeField } = state;
  const keptText = state.isTextSelected ? '' : texts[activeField];
  switch (event.type) {
    case 'key':
      return setText(config, state, activeField, keptText + event.character);
    case 'backspace':
      return state.hasAutoAdvanced
        ? setText(config, state, 'heartRate', texts.heartRate.slice(0, -1))
        : setText(config, state, activeField, texts[activeField].slice(0, -1));
    case 'text':
      return setText(config, state, event.field, event.text);
    case 'focus':
      return focusField(config, state, event.field);
    case 'next':
      return state.hasAutoAdvanced
        ? { ...state, hasAutoAdvanced: false }
        : focusField(config, state, getFollowingField(config, activeField) ?? 'intensity');
    case 'selectionCollapsed':
      // A new state renders the field again, which applies its selection again.
      return { ...state };
    case 'validationFailed':
      return showValidationErrors(config, state);
  }
}

/** Until validation fails, a field that is empty or on its way to a valid value has no error. */
export function findVisibleErrors(config: KeypadConfig, state: KeypadState): FieldErrors {
  const parsedFields = parseFields(config.entryUnit, state.texts);
  const errors: FieldErrors = {};
  for (const field of config.editableFields) {
    const parsed = parsedFields[field];
    if ('value' in parsed) continue;
    if (state.hasValidationFailed || !isUnfinished(config, state, field))
      errors[field] = parsed.error;
  }
  return errors;
}
