import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/shared/hooks/useTheme';

const THIRD = '33.33%';

export function ThirdsGrid(): ReactElement {
  const borderColor = useTheme().colors.onPhoto;
  return (
    <>
      <View style={[styles.band, styles.column, { borderColor }]} />
      <View style={[styles.band, styles.row, { borderColor }]} />
    </>
  );
}

const styles = StyleSheet.create({
  band: { ...StyleSheet.absoluteFill, opacity: 0.55, pointerEvents: 'none' },
  column: { left: THIRD, right: THIRD, borderLeftWidth: 1, borderRightWidth: 1 },
  row: { top: THIRD, bottom: THIRD, borderTopWidth: 1, borderBottomWidth: 1 },
});
