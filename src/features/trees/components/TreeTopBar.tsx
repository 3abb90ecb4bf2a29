import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton, Text } from '@/shared/components';
import { commonStrings } from '@/shared/constants/strings/common';
import { treeStrings } from '@/shared/constants/strings/trees';
import { MAX_FONT_SCALE, radii, sizes, spacing } from '@/shared/constants/theme';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { useTheme } from '@/shared/hooks/useTheme';

import { useHeroHeight } from './TreeHero';

/** The scroll distance over which the bar, and after it the title, fade in. */
const FADE_DISTANCE = 48;

export function useTopBarHeight(): number {
  return useSafeAreaInsets().top + sizes.button;
}

export interface TreeTopBarProps {
  title: string;
  hasCover: boolean;
  scrollY: SharedValue<number>;
  onOpenMenu: () => void;
}

/** Two buttons over the hero, which become a titled bar once the hero has scrolled away. */
export function TreeTopBar({
  title,
  hasCover,
  scrollY,
  onOpenMenu,
}: TreeTopBarProps): ReactElement {
  const { colors } = useTheme();
  const goBack = useGoBack('/trees');
  const isFocused = useIsFocused();
  const height = useTopBarHeight();
  const heroEndY = useHeroHeight() - radii.sheet - height;
  const [isCollapsed, setIsCollapsed] = useState(false);
  const isOverPhoto = hasCover && !isCollapsed;
  const variant = isOverPhoto ? 'onPhoto' : 'plain';

  useAnimatedReaction(
    () => scrollY.get() > heroEndY - FADE_DISTANCE / 2,
    (isPastHero, wasPastHero) => {
      if (isPastHero !== wasPastHero) {
        scheduleOnRN(setIsCollapsed, isPastHero);
      }
    },
  );
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get(), [heroEndY - FADE_DISTANCE, heroEndY], [0, 1], 'clamp'),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get() - heroEndY, [spacing.xl, FADE_DISTANCE], [0, 1], 'clamp'),
  }));

  return (
    <View style={[styles.bar, { height }, !isCollapsed && styles.transparentToTouches]}>
      {isFocused && isOverPhoto && <StatusBar style="light" />}
      <Animated.View
        style={[styles.background, { backgroundColor: colors.background }, backgroundStyle]}
      />
      <View style={[styles.row, styles.transparentToTouches]}>
        <IconButton
          icon={ChevronLeft}
          label={commonStrings.back}
          variant={variant}
          onPress={goBack}
        />
        <Animated.View aria-hidden style={[styles.title, titleStyle]}>
          <Text
            variant="bodyStrong"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            align="center"
            numberOfLines={1}
          >
            {title}
          </Text>
        </Animated.View>
        <IconButton
          icon={Ellipsis}
          label={treeStrings.page.menu}
          variant={variant}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 2, justifyContent: 'flex-end' },
  transparentToTouches: { pointerEvents: 'box-none' },
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  row: {
    height: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  title: { flex: 1, pointerEvents: 'none' },
});
