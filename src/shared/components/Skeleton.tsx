import { type ReactElement, useEffect } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

const PULSE_DURATION_MS = 900;

export interface SkeletonProps {
  /** Gives the block the size of the content that it stands for. */
  style: StyleProp<ViewStyle>;
}

export function Skeleton({ style }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[styles.block, { backgroundColor: colors.surfaceMuted }, style, pulseStyle]}
    />
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.control },
});
