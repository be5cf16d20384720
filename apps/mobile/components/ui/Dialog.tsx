import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '@/theme';
import { Button } from './Button';
import { Card } from './Card';
import { FieldScroller } from './FieldScroller';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  canConfirm?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** A field, shown between the message and the buttons. */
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
      customBackdrop={
        <Pressable aria-hidden tabIndex={-1} onPress={onCancel} style={styles.backdrop} />
      }
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.frame,
          children !== undefined && styles.topFrame,
          { paddingTop: insets.top },
        ]}
      >
        <Card style={styles.card}>
          <FieldScroller>
            <View style={styles.content}>
              <Text variant="section" role="heading">
                {title}
              </Text>
              <Text color="muted">{message}</Text>
              {children}
              <View style={styles.actions}>
                <Button
                  label="Cancel"
                  variant="secondary"
                  onPress={onCancel}
                  style={styles.action}
                />
                <Button
                  label={confirmLabel}
                  variant="danger"
                  disabled={!canConfirm}
                  onPress={onConfirm}
                  style={styles.action}
                />
              </View>
            </View>
          </FieldScroller>
        </Card>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.background },
  // Android may report no keyboard events in a modal's window, so a dialog with a field stays high.
  topFrame: { justifyContent: 'flex-start' },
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
