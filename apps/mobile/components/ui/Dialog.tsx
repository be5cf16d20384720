import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '@/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  canConfirm?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

const FADE_DURATION_MS = 120;

/** Confirms a destructive action. It is open for as long as it is mounted. */
export function Dialog({
  title,
  message,
  confirmLabel,
  canConfirm = true,
  onConfirm,
  onCancel,
  children,
}: DialogProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      isVisible
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={FADE_DURATION_MS}
      backdropTransitionInTiming={FADE_DURATION_MS}
      backdropOpacity={0.8}
      onBackButtonPress={onCancel}
      onBackdropPress={onCancel}
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: insets.top }]}>
        <Card style={styles.card}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text variant="section" role="heading">
              {title}
            </Text>
            <Text color="muted">{message}</Text>
            {children}
            <View style={styles.actions}>
              <Button label="Cancel" variant="secondary" onPress={onCancel} style={styles.action} />
              <Button
                label={confirmLabel}
                variant="danger"
                disabled={!canConfirm}
                onPress={onConfirm}
                style={styles.action}
              />
            </View>
          </ScrollView>
        </Card>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: sizes.screenPadding,
    pointerEvents: 'box-none',
  },
  card: { flexShrink: 1, width: '100%', maxWidth: 400, marginVertical: space.md, padding: 0 },
  content: { gap: sizes.gutter, padding: sizes.screenPadding },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
