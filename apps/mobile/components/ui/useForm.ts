import isEqual from 'lodash/isEqual';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { FormResult } from '@/lib/form';

/**
 * Binds text fields to `parseForm`. A field's error shows once the field has lost focus or the
 * form was submitted, and hides again while the field is being corrected. A field follows
 * `getDefaultTexts` until the user edits it.
 */
export function useForm<Texts extends Record<keyof Texts, string>, Value>(
  getDefaultTexts: (edits: Partial<Texts>) => Texts,
  parseForm: (texts: Texts) => FormResult<Value, keyof Texts>,
) {
  const [edits, setEdits] = useState<Partial<Texts>>({});
  const [checkedNames, setCheckedNames] = useState<readonly (keyof Texts)[]>([]);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inputsRef = useRef(new Map<keyof Texts, TextInput | null>());
  const defaultTexts = getDefaultTexts(edits);
  const texts = { ...defaultTexts, ...edits };
  const result = parseForm(texts);
  const errors = 'errors' in result ? result.errors : undefined;

  function updateTexts(changes: Partial<Texts>) {
    setEdits((current) => ({ ...current, ...changes }));
    setCheckedNames((names) => names.filter((name) => !(name in changes)));
  }

  function getError(name: keyof Texts) {
    return checkedNames.includes(name) ? errors?.[name] : undefined;
  }

  function bindField(name: keyof Texts) {
    return {
      ref: (input: TextInput | null) => {
        inputsRef.current.set(name, input);
      },
      value: texts[name],
      error: getError(name),
      onChangeText: (text: string) => updateTexts({ [name]: text } as Partial<Texts>),
      onBlur: () => {
        if (texts[name] !== '') setCheckedNames((names) => [...names, name]);
      },
    };
  }

  /** Calls `onValid` with the parsed value, or shows every error and focuses the first. */
  function submitForm(onValid: (value: Value) => void) {
    if ('value' in result) {
      setIsSubmitted(true);
      onValid(result.value);
      return;
    }
    const invalidNames = Object.keys(result.errors) as (keyof Texts)[];
    setCheckedNames(invalidNames);
    if (invalidNames[0] !== undefined) inputsRef.current.get(invalidNames[0])?.focus();
  }

  const hasUnsavedChanges = !isSubmitted && !isEqual(texts, defaultTexts);
  return { texts, errors, hasUnsavedChanges, updateTexts, bindField, submitForm };
}
