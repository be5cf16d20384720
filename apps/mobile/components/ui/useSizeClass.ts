import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/theme';

const MIN_REGULAR_HEIGHT = 700;

export function useSizeClass(): 'compact' | 'regular' {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return height - top - bottom < MIN_REGULAR_HEIGHT ? 'compact' : 'regular';
}

/** The screen's width relative to the text size, for deciding whether columns fit. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, sizes.maxContentWidth) / fontScale;
}
