import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import type { Size } from '@/shared/types/size';

const SENSOR_ASPECT_RATIO = 3 / 4;

export interface CameraFrameProps {
  children: (frameSize: Size) => ReactNode;
}

/** The largest 3:4 box that fits. Preview, overlay and saved photo all cover exactly this box. */
export function CameraFrame({ children }: CameraFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  const frameSize = { width, height: width / SENSOR_ASPECT_RATIO };

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setWidth(Math.min(layout.width, layout.height * SENSOR_ASPECT_RATIO));
  }

  return (
    <View style={styles.area} onLayout={handleLayout}>
      <View style={[styles.frame, frameSize]}>{children(frameSize)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center' },
  frame: { position: 'absolute', overflow: 'hidden' },
});
