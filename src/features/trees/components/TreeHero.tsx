import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';

import { PhotoImage, type PhotoReference } from '@/features/photos';
import { treeStrings } from '@/shared/constants/strings/trees';
import { themes } from '@/shared/constants/theme';

import { Fade } from './Fade';

const HEIGHT_TO_WIDTH = 1.06;
const MAX_SCREEN_FRACTION = 0.52;
const PARALLAX_FACTOR = 0.3;
/** The shade keeps the light status bar legible over a bright sky. */
const SHADE_HEIGHT = 120;
const SHADE_COLOR = themes.immersive.colors.background;

export function useHeroHeight(): number {
  const { width, height } = useWindowDimensions();
  return Math.round(Math.min(width * HEIGHT_TO_WIDTH, height * MAX_SCREEN_FRACTION));
}

export interface TreeHeroProps {
  cover: PhotoReference | null;
  scrollY: SharedValue<number>;
  onOpenCover: () => void;
}

/** The latest photo. It stretches on overscroll, and lags behind the page as that scrolls. */
export function TreeHero({ cover, scrollY, onOpenCover }: TreeHeroProps): ReactElement {
  const height = useHeroHeight();
  const parallaxFactor = useReducedMotion() ? 0 : PARALLAX_FACTOR;
  const animatedStyle = useAnimatedStyle(() => {
    const offset = Math.min(scrollY.get(), height);
    return offset < 0
      ? { transform: [{ translateY: offset / 2 }, { scale: 1 - offset / height }] }
      : { transform: [{ translateY: offset * parallaxFactor }, { scale: 1 }] };
  });

  return (
    <Animated.View style={[{ height }, animatedStyle]}>
      <PhotoImage photo={cover} variant="full" style={StyleSheet.absoluteFill} />
      {cover !== null && (
        <Pressable
          role="button"
          aria-label={treeStrings.page.openCover}
          onPress={onOpenCover}
          style={StyleSheet.absoluteFill}
        >
          <Fade color={SHADE_COLOR} height={SHADE_HEIGHT} topOpacity={0.5} bottomOpacity={0} />
        </Pressable>
      )}
    </Animated.View>
  );
}
