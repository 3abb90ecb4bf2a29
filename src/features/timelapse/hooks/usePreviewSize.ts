import { useWindowDimensions } from 'react-native';

import { spacing } from '@/shared/constants/theme';
import type { Size } from '@/shared/types/size';

/** Fits `aspectRatio` between the screen margins, and into `heightShare` of the window's height. */
export function usePreviewSize(aspectRatio: number, heightShare: number): Size {
  const windowSize = useWindowDimensions();
  const width = Math.min(
    windowSize.width - 2 * spacing.screen,
    windowSize.height * heightShare * aspectRatio,
  );
  return { width, height: width / aspectRatio };
}
