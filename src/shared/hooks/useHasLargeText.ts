import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** Below this width, in points at 100% text, words break in half-width columns. */
const MIN_SCALED_WIDTH = 270;

/** `false` inside a view that is captured as an image, which must not depend on the text size. */
export const FontScalingContext = createContext(true);

/** Returns whether the text is so large for this screen that columns should stack. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return use(FontScalingContext) && width / fontScale < MIN_SCALED_WIDTH;
}
