import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { commonStrings } from '../constants/strings/common';
import { radii, spacing } from '../constants/theme';
import { useTopSheetId } from '../hooks/useSheetStack';
import { useTheme } from '../hooks/useTheme';

// The library's own parts announce themselves as sliders, and its backdrop closes without asking.

export interface SheetContainerProps extends PropsWithChildren {
  sheetId: string;
}

/** Screen readers reach only the top sheet. */
export function SheetContainer({ sheetId, children }: SheetContainerProps): ReactElement {
  const isTopSheet = useTopSheetId() === sheetId;
  return (
    <View
      collapsable={false}
      accessibilityViewIsModal={isTopSheet}
      aria-hidden={!isTopSheet}
      style={styles.container}
    >
      {children}
    </View>
  );
}

export interface SheetBackdropProps extends BottomSheetBackdropProps {
  isTinted: boolean;
  onPress: () => void;
}

export function SheetBackdrop({
  animatedIndex,
  style,
  isTinted,
  onPress,
}: SheetBackdropProps): ReactElement {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View style={[style, isTinted && { backgroundColor: colors.backdrop }, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={commonStrings.dismiss}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

export function SheetHandle(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.grip, { backgroundColor: colors.ring }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  background: { pointerEvents: 'none' },
  handle: { alignItems: 'center', padding: spacing.md },
  grip: { width: 36, height: 4, borderRadius: radii.pill },
});
