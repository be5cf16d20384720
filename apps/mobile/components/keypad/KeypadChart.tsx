import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { LactateChart } from '@/components/charts/LactateChart';
import { Card, CARD_INSET } from '@/components/ui/Card';
import type { LactateChartData } from '@/lib/charts/lactateChart';

const MIN_CHART_HEIGHT = 72;
const MIN_CARD_HEIGHT = 140;

/** Fills the height that the keypad leaves: in a card, bare, or not at all on a short screen. */
export function KeypadChart({ data }: { data: LactateChartData }) {
  // Deferred, so that a key press paints its digit before the chart is laid out again.
  const deferredData = useDeferredValue(data);
  return (
    <ChartFrame style={styles.frame}>
      {({ width, height }) => {
        if (height < MIN_CHART_HEIGHT) return null;
        if (height < MIN_CARD_HEIGHT) {
          return <LactateChart size={{ width, height }} {...deferredData} />;
        }
        const size = { width: width - 2 * CARD_INSET, height: height - 2 * CARD_INSET };
        return (
          <Card>
            <LactateChart size={size} {...deferredData} />
          </Card>
        );
      }}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, maxHeight: 400 },
});
