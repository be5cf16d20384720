import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ActionPair } from '@/components/ui/ActionPair';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { FontScaleCap } from '@/components/ui/Text';
import { sizes } from '@/theme';
import { KeypadPanel, type KeypadPanelProps } from './KeypadPanel';

interface KeypadScreenProps extends KeypadPanelProps {
  header: ScreenHeaderProps;
  submitLabel: string;
  /** Pass true when the control that opens the screen is at the keypad's position. */
  guardsKeypad?: boolean;
  /** Shown above the fields, in whatever height is left. */
  children: ReactNode;
}

/** A screen with the fields, the keypad and their actions docked at the bottom. */
export function KeypadScreen({
  header,
  submitLabel,
  guardsKeypad,
  children,
  ...panel
}: KeypadScreenProps) {
  const { config, sendEvent, onSubmit } = panel;
  return (
    <Screen
      {...header}
      scrolls={false}
      footer={
        <ActionPair
          secondary={{
            label: 'Next',
            disabled: config.editableFields.length === 1,
            onPress: () => sendEvent({ type: 'next' }),
          }}
          primary={{ label: submitLabel, onPress: onSubmit }}
        />
      }
    >
      <FontScaleCap>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.upperContent}
        >
          {children}
        </ScrollView>
        <KeypadPanel {...panel} />
        {guardsKeypad && <DoubleTapGuard />}
      </FontScaleCap>
    </Screen>
  );
}

const styles = StyleSheet.create({
  upperContent: { flexGrow: 1, gap: sizes.gutter },
});
