import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '@/shared/hooks/useTheme';
import type { Size } from '@/shared/types/size';
import { getWorldSize } from '@/shared/utils/mercator';

import { getZoom, type ScaledCamera } from '../utils/scaledCamera';

const CELL_SIZE = 64;

export interface GridLayerProps {
  camera: SharedValue<ScaledCamera>;
  size: Size;
}

/** The grid repeats, so one set of lines that moves by less than a cell covers the whole world. */
export function GridLayer({ camera, size }: GridLayerProps): ReactElement {
  const { colors } = useTheme();
  const lineColor = { backgroundColor: colors.mapGrid };
  // An even count of cells puts a crossing at the centre.
  const columnCount = 2 * Math.ceil(size.width / 2 / CELL_SIZE + 1);
  const rowCount = 2 * Math.ceil(size.height / 2 / CELL_SIZE + 1);

  const positionStyle = useAnimatedStyle(() => {
    const { x, y, unitsPerPoint } = camera.get();
    const cellUnits = CELL_SIZE / getWorldSize(Math.floor(getZoom(camera.get())));
    return {
      transform: [
        { translateX: -(x % cellUnits) / unitsPerPoint },
        { translateY: -(y % cellUnits) / unitsPerPoint },
        { scale: cellUnits / unitsPerPoint / CELL_SIZE },
      ],
    };
  });

  return (
    <View style={styles.layer}>
      <Animated.View
        style={[{ width: columnCount * CELL_SIZE, height: rowCount * CELL_SIZE }, positionStyle]}
      >
        {Array.from({ length: columnCount }, (_, index) => (
          <View key={index} style={[styles.vertical, lineColor, { left: index * CELL_SIZE }]} />
        ))}
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={[styles.horizontal, lineColor, { top: index * CELL_SIZE }]} />
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  vertical: { position: 'absolute', top: 0, bottom: 0, width: 0.75 },
  horizontal: { position: 'absolute', left: 0, right: 0, height: 0.75 },
});
