import { createContext, use, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/theme';

const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);

interface FieldScrollerProps {
  scrollViewRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** A scroll view that can bring one of its fields to the top. iOS does not do so by itself. */
export function FieldScroller({ scrollViewRef, children }: FieldScrollerProps) {
  const ownScrollViewRef = useRef<ScrollView>(null);
  const activeScrollViewRef = scrollViewRef ?? ownScrollViewRef;
  const contentRef = useRef<View>(null);

  function scrollToField(field: View) {
    if (!contentRef.current) return;
    field.measureLayout(contentRef.current, (_x, y) =>
      activeScrollViewRef.current?.scrollTo({ y: y - space.xl }),
    );
  }

  return (
    <ScrollView
      ref={activeScrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View ref={contentRef} style={styles.content}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </ScrollView>
  );
}

/** Returns the ref of a field that scrolls into view when the keyboard opens while it `isFocused`. */
export function useFieldScrolling(isFocused: boolean) {
  const fieldRef = useRef<View>(null);
  const scrollToField = use(ScrollToFieldContext);
  useEffect(() => {
    if (!isFocused) return undefined;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (fieldRef.current) scrollToField?.(fieldRef.current);
    });
    return () => subscription.remove();
  }, [isFocused, scrollToField]);
  return fieldRef;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
