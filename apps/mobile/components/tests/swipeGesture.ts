import clamp from 'lodash/clamp';
import { Animated, PanResponder } from 'react-native';

export type SwipePhase = 'closed' | 'dragging' | 'open';

/** How far an open row is moved to the left. */
export const OPEN_DISTANCE = 104;
const ACTIVATION_DISTANCE = 8;
/** A drag is a swipe when it is this many times wider than tall. Any other drag scrolls. */
const MIN_HORIZONTAL_RATIO = 2;
/** A released row is judged by where its velocity would take it in this time. */
const PROJECTION_MS = 100;
const SETTLE_DURATION_MS = 160;

/** Drives `translateX` of a row that starts closed. */
export function createSwipeGesture(
  translateX: Animated.Value,
  onPhaseChange: (phase: SwipePhase) => void,
) {
  let restingOffset = 0;

  function animateTo(offset: number) {
    restingOffset = offset;
    Animated.timing(translateX, {
      toValue: offset,
      duration: SETTLE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }

  function endDrag(phase: 'closed' | 'open') {
    animateTo(phase === 'open' ? -OPEN_DISTANCE : 0);
    onPhaseChange(phase);
  }

  function closeRow() {
    if (restingOffset !== 0) animateTo(0);
  }

  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
      Math.abs(dx) > Math.max(ACTIVATION_DISTANCE, Math.abs(dy) * MIN_HORIZONTAL_RATIO),
    onPanResponderGrant: () => onPhaseChange('dragging'),
    onPanResponderMove: (_event, { dx }) =>
      translateX.setValue(clamp(restingOffset + dx, -OPEN_DISTANCE, 0)),
    onPanResponderRelease: (_event, { dx, vx }) =>
      endDrag(restingOffset + dx + vx * PROJECTION_MS < -OPEN_DISTANCE / 2 ? 'open' : 'closed'),
    onPanResponderTerminationRequest: () => false,
    onPanResponderTerminate: () => endDrag('closed'),
  });

  return { panHandlers, closeRow };
}
