import { useEffect, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { colors, radii, space } from '@/theme';
import { createSwipeGesture, OPEN_DISTANCE, type SwipePhase } from './swipeGesture';

export interface Swipe {
  itemId: string;
  phase: SwipePhase;
}

interface SwipeToDeleteProps extends Swipe {
  /** Must keep its identity between renders: a new function discards the drag in progress. */
  onSwipeChange: (swipe: Swipe) => void;
  onDelete: () => void;
  children: ReactNode;
}

/** The list owns the `phase`, so that at most one of its rows is open. */
export function SwipeToDelete({
  itemId,
  phase,
  onSwipeChange,
  onDelete,
  children,
}: SwipeToDeleteProps) {
  const [translateX] = useState(() => new Animated.Value(0));
  const gesture = useMemo(
    () =>
      createSwipeGesture(translateX, (nextPhase) => onSwipeChange({ itemId, phase: nextPhase })),
    [translateX, itemId, onSwipeChange],
  );
  const isClosed = phase === 'closed';

  // A recycled cell shows its new item closed, without an animation.
  useLayoutEffect(() => translateX.setValue(0), [translateX, itemId]);

  useEffect(() => {
    if (isClosed) gesture.closeRow();
  }, [isClosed, gesture]);

  return (
    <View style={styles.frame}>
      {!isClosed && (
        <Button
          label="Delete"
          aria-label="Delete test"
          variant="danger"
          onPress={onDelete}
          style={styles.action}
        />
      )}
      <Animated.View style={[styles.row, { transform: [{ translateX }] }]} {...gesture.panHandlers}>
        {children}
        {/* Covers a swiped row, so that a tap closes it instead of pressing `children`. */}
        {!isClosed && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onSwipeChange({ itemId, phase: 'closed' })}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.card },
  row: { borderRadius: radii.card, backgroundColor: colors.background },
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: OPEN_DISTANCE - space.sm,
    paddingHorizontal: 0,
    borderRadius: radii.card,
  },
});
