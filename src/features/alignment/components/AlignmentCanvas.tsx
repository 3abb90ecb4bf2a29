import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PhotoImage } from '@/features/photos';
import type { Photo } from '@/lib/db';
import { alignmentStrings as strings } from '@/shared/constants/strings/alignment';
import { sizes } from '@/shared/constants/theme';
import { RADIANS_PER_DEGREE } from '@/shared/constants/units';
import type { Size } from '@/shared/types/size';
import { IDENTITY, type Similarity, transformPoint } from '@/shared/utils/similarity';

import { adjustTransform } from '../utils/adjustTransform';
import { normalizeSize } from '../utils/referenceFrames';

export interface AlignmentCanvasProps {
  photo: Photo;
  reference: Photo;
  referenceOpacity: number;
  /** Maps `photo` onto `reference`, in short edges. */
  transform: SharedValue<Similarity>;
  onGestureStart: () => void;
}

/** Shows `photo` under a faint `reference`, and lets the user drag, pinch and rotate it. */
export function AlignmentCanvas({
  photo,
  reference,
  referenceOpacity,
  transform,
  onGestureStart,
}: AlignmentCanvasProps): ReactElement {
  const [{ width, height }, setSize] = useState<Size>({ width: 1, height: 1 });
  const referenceSize = normalizeSize(reference);
  const shortEdge = Math.min(width / referenceSize.width, height / referenceSize.height);

  function getCenteredBox(size: Size): Size & { position: 'absolute' } {
    const normalized = normalizeSize(size);
    return {
      position: 'absolute',
      width: normalized.width * shortEdge,
      height: normalized.height * shortEdge,
    };
  }

  /** Scales and rotates about a point of the canvas, which stays under the fingers. */
  function adjustAbout(x: number, y: number, change: Similarity): void {
    'worklet';
    const pivot = { x: (x - width / 2) / shortEdge, y: (y - height / 2) / shortEdge };
    const moved = transformPoint(change, pivot);
    const translation = { translateX: pivot.x - moved.x, translateY: pivot.y - moved.y };
    transform.set(adjustTransform(transform.get(), { ...change, ...translation }));
  }

  function notifyStart(): void {
    'worklet';
    scheduleOnRN(onGestureStart);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .averageTouches(true)
      .minDistance(1)
      .onStart(notifyStart)
      .onChange(({ changeX, changeY }) => {
        const shift = { translateX: changeX / shortEdge, translateY: changeY / shortEdge };
        transform.set(adjustTransform(transform.get(), { ...IDENTITY, ...shift }));
      }),
    Gesture.Pinch()
      .onStart(notifyStart)
      .onChange(({ focalX, focalY, scaleChange }) => {
        adjustAbout(focalX, focalY, { ...IDENTITY, scale: scaleChange });
      }),
    Gesture.Rotation()
      .onStart(notifyStart)
      .onChange(({ anchorX, anchorY, rotationChange }) => {
        const rotationDeg = rotationChange / RADIANS_PER_DEGREE;
        adjustAbout(anchorX, anchorY, { ...IDENTITY, rotationDeg });
      }),
  );

  const photoStyle = useAnimatedStyle(() => {
    const { scale, rotationDeg, translateX, translateY } = transform.get();
    return {
      transform: [
        { translateX: translateX * shortEdge },
        { translateY: translateY * shortEdge },
        { rotate: `${rotationDeg}deg` },
        { scale },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={strings.canvasLabel}
        collapsable={false}
        style={styles.canvas}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <Animated.View style={[styles.layer, getCenteredBox(photo), photoStyle]}>
          <PhotoImage photo={photo} variant="full" style={StyleSheet.absoluteFill} />
        </Animated.View>
        <PhotoImage
          photo={reference}
          variant="full"
          style={[styles.layer, getCenteredBox(reference), { opacity: referenceOpacity }]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: {
    flex: 1,
    minHeight: sizes.minStageHeight,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  layer: { pointerEvents: 'none' },
});
