import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import type { Size } from '@/lib/charts/plot';

interface ChartFrameProps {
  /** Must give the frame a height, fixed or by flex. */
  style: StyleProp<ViewStyle>;
  children: (size: Size) => ReactNode;
}

/** Measures a chart's available size, and renders `children` once it is known. */
export function ChartFrame({ style, children }: ChartFrameProps) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View style={style} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size !== null && size.width > 0 && (
        <View style={StyleSheet.absoluteFill}>{children(size)}</View>
      )}
    </View>
  );
}

interface ChartCanvasProps {
  size: Size;
  /** What a screen reader says instead of the drawing. */
  summary: string;
  children: ReactNode;
}

export function ChartCanvas({ size, summary, children }: ChartCanvasProps) {
  return (
    <View accessible role="img" aria-label={summary}>
      <Svg aria-hidden width={size.width} height={size.height}>
        {children}
      </Svg>
    </View>
  );
}
