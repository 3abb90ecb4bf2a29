import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { cancelAnimation, useReducedMotion } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Coordinates } from '@/shared/types/geo';
import type { Size } from '@/shared/types/size';

import { panCamera, type ScaledCamera, toMapCamera, zoomCamera } from '../utils/scaledCamera';
import type { OfflineCamera } from './useOfflineCamera';

const FLING_DURATION_MS = 750;
/** A cubic ease-out over the duration starts at the finger's speed when it covers this much time. */
const FLING_TRAVEL_SECONDS = FLING_DURATION_MS / 3 / 1000;
const DOUBLE_TAP_DELAY_MS = 220;
const DOUBLE_TAP_FACTOR = 2;
export const TAP_MAX_DISTANCE = 10;

export interface MapGestures {
  /** For the whole map, so that a drag can start on a pin. */
  moveGesture: ComposedGesture;
  /** For the layer below the pins. */
  tapGesture: ComposedGesture;
}

export function useMapGestures(
  { value: camera, animateTo }: OfflineCamera,
  size: Size,
  onPress: (coordinates: Coordinates) => void,
): MapGestures {
  const travelSeconds = useReducedMotion() ? 0 : FLING_TRAVEL_SECONDS;

  function handlePress(center: ScaledCamera): void {
    const { lat, lng } = toMapCamera(center);
    onPress({ lat, lng });
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .minDistance(TAP_MAX_DISTANCE / 2)
    .onBegin(() => cancelAnimation(camera))
    .onChange(({ changeX, changeY }) => {
      camera.set(panCamera(camera.get(), { x: changeX, y: changeY }, size));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const travel = { x: velocityX * travelSeconds, y: velocityY * travelSeconds };
      animateTo(panCamera(camera.get(), travel, size), FLING_DURATION_MS);
    });

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      camera.set(zoomCamera(camera.get(), scaleChange, { x: focalX, y: focalY }, size));
    })
    .onEnd(() => animateTo(camera.get(), 0));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(TAP_MAX_DISTANCE * 3)
    .onStart(({ x, y }) => animateTo(zoomCamera(camera.get(), DOUBLE_TAP_FACTOR, { x, y }, size)));

  const singleTap = Gesture.Tap()
    .maxDistance(TAP_MAX_DISTANCE)
    .onStart((tap) => {
      const { x, y, unitsPerPoint } = camera.get();
      scheduleOnRN(handlePress, {
        x: x + (tap.x - size.width / 2) * unitsPerPoint,
        y: y + (tap.y - size.height / 2) * unitsPerPoint,
        unitsPerPoint,
      });
    });

  return {
    moveGesture: Gesture.Simultaneous(pan, pinch),
    tapGesture: Gesture.Exclusive(doubleTap, singleTap),
  };
}
