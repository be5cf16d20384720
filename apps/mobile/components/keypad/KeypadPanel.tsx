import { StyleSheet, View } from 'react-native';
import { FieldMessage } from '@/components/ui/FieldMessage';
import type { Tone } from '@/components/ui/tones';
import { getValueOrNull } from '@/lib/form';
import { formatIntensity } from '@/lib/format';
import { FIELD_NAMES, getFieldQuantity, parseFields, type FieldTexts } from '@/lib/keypad/fields';
import {
  findVisibleErrors,
  getTextSelection,
  type FieldErrors,
  type KeypadConfig,
  type KeypadEvent,
  type KeypadState,
} from '@/lib/keypad/keypadState';
import { describeQuantity } from '@/lib/parse';
import { space, textVariants } from '@/theme';
import { Keypad } from './Keypad';
import { KeypadField } from './KeypadField';

export interface PanelMessage {
  tone: Tone;
  text: string;
}

export interface KeypadPanelProps {
  config: KeypadConfig;
  state: KeypadState;
  sendEvent: (event: KeypadEvent) => void;
  /** Called for Enter in the last field. */
  onSubmit: () => void;
  /** Shown in place of the active field's hint. An error takes priority. */
  message?: PanelMessage;
  /** The texts of the fields that are not editable. */
  readOnlyTexts?: Partial<FieldTexts>;
}

function findErrorMessage(errors: FieldErrors, state: KeypadState): PanelMessage | undefined {
  const text = errors[state.activeField] ?? Object.values(errors)[0];
  return text === undefined ? undefined : { tone: 'error', text };
}

function getHint({ entryUnit }: KeypadConfig, { activeField, texts }: KeypadState): PanelMessage {
  const rule = describeQuantity(getFieldQuantity(entryUnit, activeField));
  const lines = [activeField === 'heartRate' ? `${rule}, or leave it empty` : rule];
  const intensity = getValueOrNull(parseFields(entryUnit, texts).intensity);
  if (entryUnit === 'kmh' && intensity !== null) {
    lines.unshift(
      `${formatIntensity('kmh', intensity)} is ${formatIntensity('secPerKm', intensity)}`,
    );
  }
  return { tone: 'info', text: lines.join('\n') };
}

/** The three fields, their message and the keypad. */
export function KeypadPanel({
  config,
  state,
  sendEvent,
  onSubmit,
  message,
  readOnlyTexts,
}: KeypadPanelProps) {
  const errors = findVisibleErrors(config, state);
  const isAtEnd = state.activeField === config.editableFields.at(-1) && !state.hasAutoAdvanced;

  return (
    <View style={styles.panel}>
      <View style={styles.fields}>
        {FIELD_NAMES.map((name) => {
          const isActive = name === state.activeField;
          return (
            <KeypadField
              key={name}
              name={name}
              text={readOnlyTexts?.[name] ?? state.texts[name]}
              caption={getFieldQuantity(config.entryUnit, name).unitLabel}
              error={errors[name]}
              isEditable={config.editableFields.includes(name)}
              selection={isActive ? getTextSelection(state) : undefined}
              sendEvent={sendEvent}
              onSubmit={isActive && isAtEnd ? onSubmit : undefined}
            />
          );
        })}
      </View>
      <View style={styles.message}>
        <FieldMessage {...(findErrorMessage(errors, state) ?? message ?? getHint(config, state))} />
      </View>
      <Keypad sendEvent={sendEvent} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xs },
  fields: { flexDirection: 'row', gap: space.sm },
  message: { minHeight: 2 * textVariants.small.lineHeight, justifyContent: 'center' },
});
