import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { WorldPoint } from '@/shared/utils/mercator';

import type { ScaledCamera } from '../utils/scaledCamera';
import { getWrappedDeltaX } from '../utils/viewport';

export interface MapAnchorProps {
  camera: SharedValue<ScaledCamera>;
  point: WorldPoint;
  /** The side of the square box, in points. */
  size: number;
  /** With it, the box scales to cover this many world units. Without it, its size is constant. */
  worldSize?: number;
  zIndex?: number;
  children: ReactNode;
}

/** A box that the UI thread keeps centred on `point`, with its children centred in it. */
export function MapAnchor({
  camera,
  point,
  size,
  worldSize,
  zIndex,
  children,
}: MapAnchorProps): ReactElement {
  const { x, y } = point;
  const positionStyle = useAnimatedStyle(() => {
    const center = camera.get();
    return {
      transform: [
        { translateX: getWrappedDeltaX(center.x, x) / center.unitsPerPoint },
        { translateY: (y - center.y) / center.unitsPerPoint },
        { scale: worldSize === undefined ? 1 : worldSize / center.unitsPerPoint / size },
      ],
    };
  });

  return (
    <Animated.View
      pointerEvents="box-none"
      style={[styles.box, { width: size, height: size, margin: -size / 2, zIndex }, positionStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
