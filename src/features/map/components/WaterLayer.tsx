import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/shared/hooks/useTheme';
import { TILE_SIZE } from '@/shared/utils/mercator';

import { getTileWater, listWaterTiles, WATER_FADE_ZOOMS } from '../services/waterTiles';
import { getTileKey, type TileAddress } from '../utils/landTiles';
import { getZoom, type ScaledCamera } from '../utils/scaledCamera';
import type { Viewport } from '../utils/viewport';
import { MapAnchor } from './MapAnchor';

/** Tiles overlap by a point, or rounding would show seams between them. */
const OVERLAP_FACTOR = (TILE_SIZE + 1) / TILE_SIZE;

interface WaterTileProps extends TileAddress {
  camera: SharedValue<ScaledCamera>;
}

const WaterTile = memo(function WaterTile({ camera, zoom, column, row }: WaterTileProps) {
  const { colors } = useTheme();
  const water = getTileWater({ zoom, column, row });
  const side = 2 ** -zoom;
  const point = { x: (column + 0.5) * side, y: (row + 0.5) * side };

  return (
    <MapAnchor camera={camera} point={point} size={TILE_SIZE} worldSize={side * OVERLAP_FACTOR}>
      {water.kind === 'sea' && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapWater }]} />
      )}
      {water.kind === 'coast' && (
        <Svg width={TILE_SIZE} height={TILE_SIZE} viewBox={water.viewBox}>
          <Path d={water.path} fill={colors.mapWater} fillRule="evenodd" />
        </Svg>
      )}
    </MapAnchor>
  );
});

export interface WaterLayerProps {
  camera: SharedValue<ScaledCamera>;
  viewport: Viewport;
}

export function WaterLayer({ camera, viewport }: WaterLayerProps): ReactElement {
  const { start, end } = WATER_FADE_ZOOMS;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(getZoom(camera.get()), [start, end], [1, 0], 'clamp'),
  }));

  return (
    <Animated.View needsOffscreenAlphaCompositing style={[StyleSheet.absoluteFill, fadeStyle]}>
      {listWaterTiles(viewport).map((tile) => (
        <WaterTile key={getTileKey(tile)} camera={camera} {...tile} />
      ))}
    </Animated.View>
  );
}
