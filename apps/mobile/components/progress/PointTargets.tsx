import { useRef } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';
import { openTest } from '@/components/shell/navigation';
import type { ProgressPoint } from '@/lib/progress/progressChart';
import { chooseTargets, findNearestPoint } from '@/lib/progress/targets';
import { colors, radii, sizes } from '@/theme';

const TARGET_RADIUS = sizes.minTarget / 2;

interface PointTargetsProps {
  points: readonly ProgressPoint[];
}

function PointTarget({ centre, points }: PointTargetsProps & { centre: ProgressPoint }) {
  const touchedPointRef = useRef<ProgressPoint>(undefined);
  const left = centre.x - TARGET_RADIUS;
  const top = centre.y - TARGET_RADIUS;

  function recordTouch({ nativeEvent }: GestureResponderEvent) {
    // A key press has no location.
    const { locationX = TARGET_RADIUS, locationY = TARGET_RADIUS } = nativeEvent;
    touchedPointRef.current = findNearestPoint(points, { x: left + locationX, y: top + locationY });
  }

  function openTouchedTest() {
    openTest((touchedPointRef.current ?? centre).testId);
    touchedPointRef.current = undefined;
  }

  return (
    <Pressable
      role="button"
      aria-label={centre.label}
      onPressIn={recordTouch}
      onPress={openTouchedTest}
      style={({ pressed }) => [styles.target, { left, top }, pressed && styles.pressed]}
    />
  );
}

/** Touch targets over a chart. Where points crowd, a tap opens the test of the nearest one. */
export function PointTargets({ points }: PointTargetsProps) {
  return chooseTargets(points, sizes.minTarget).map((centre) => (
    <PointTarget key={centre.key} centre={centre} points={points} />
  ));
}

const styles = StyleSheet.create({
  target: { position: 'absolute', width: sizes.minTarget, height: sizes.minTarget },
  pressed: { borderRadius: radii.pill, backgroundColor: colors.text, opacity: 0.2 },
});
