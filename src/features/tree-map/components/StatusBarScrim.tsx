import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { spacing } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';

/** Fades the map out under the status bar, where a town's name would run into the clock. */
export function StatusBarScrim(): ReactElement {
  const { colors } = useTheme();
  const height = useSafeAreaInsets().top + spacing.xl;
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="statusBarScrim" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.45} stopColor={colors.mapLand} stopOpacity={0.95} />
            <Stop offset={1} stopColor={colors.mapLand} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
});
