import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/shared/types/size';

import { isSideways } from '../utils/aim';

export interface RotatedLayerProps {
  frameSize: Size;
  /** A multiple of 90. */
  rotationDeg: number;
  children: ReactNode;
}

/** Covers the frame at any quarter turn. The app stays in portrait when the phone is sideways. */
export function RotatedLayer({
  frameSize,
  rotationDeg,
  children,
}: RotatedLayerProps): ReactElement {
  const { width, height } = isSideways(rotationDeg)
    ? { width: frameSize.height, height: frameSize.width }
    : frameSize;
  const layout = {
    width,
    height,
    left: (frameSize.width - width) / 2,
    top: (frameSize.height - height) / 2,
    transform: [{ rotate: `${rotationDeg}deg` }],
  };
  return <View style={[styles.layer, layout]}>{children}</View>;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
