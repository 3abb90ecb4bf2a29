import { useWindowDimensions } from 'react-native';

/** Below this width, in points at 100% text, words break in half-width columns. */
const MIN_SCALED_WIDTH = 270;

/** Returns whether the text is so large for this screen that columns should stack. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
