import { StyleSheet } from 'react-native';
import { G } from 'react-native-svg';
import { ChartLabel, TITLE_BASELINE } from '@/components/charts/ChartAxes';
import { ChartCanvas, ChartFrame } from '@/components/charts/ChartFrame';
import { ChartLine, ChartPoints } from '@/components/charts/ChartMarks';
import { THRESHOLD_KINDS } from '@/db/schemas';
import { buildPath, type Size } from '@/lib/charts/plot';
import { space } from '@/theme';

/** Fractions of the drawing's height, from the bottom. */
const POINT_HEIGHTS = [0.06, 0.07, 0.1, 0.18, 0.33, 0.58, 1];
/** Fractions of the drawing's width. */
const THRESHOLD_POSITIONS = { LT1: 0.42, LT2: 0.73 };
const MIN_HEIGHT = 80;
const MAX_HEIGHT = 220;

function Curve({ size }: { size: Size }) {
  const toX = (fraction: number) => space.sm + fraction * (size.width - 2 * space.sm);
  const toY = (fraction: number) => space.sm + (1 - fraction) * (size.height - 2 * space.sm);
  const points = POINT_HEIGHTS.map((height, index) => ({
    x: toX(index / (POINT_HEIGHTS.length - 1)),
    y: toY(height),
  }));
  return (
    <ChartCanvas size={size} summary="A rising lactate curve, with LT1 and LT2 marked.">
      {THRESHOLD_KINDS.map((kind) => {
        const x = toX(THRESHOLD_POSITIONS[kind]);
        return (
          <G key={kind}>
            <ChartLabel x={x} y={TITLE_BASELINE} anchor="middle" color={kind}>
              {kind}
            </ChartLabel>
            <ChartLine path={`M${x} ${space.md}V${size.height}`} color={kind} width={1.25} dashed />
          </G>
        );
      })}
      <ChartLine path={buildPath(points)} color="accent" />
      <ChartPoints points={points} color="accent" />
    </ChartCanvas>
  );
}

/** Takes only spare height, so it collapses on a small phone or above a keyboard. */
export function CurveIllustration() {
  return (
    <ChartFrame style={styles.frame}>
      {(size) => size.height >= MIN_HEIGHT && <Curve size={size} />}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, maxHeight: MAX_HEIGHT },
});
