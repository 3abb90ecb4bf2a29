import {
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  Easing,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MapCamera } from '@/lib/platform';
import type { Size } from '@/shared/types/size';

import { getZoom, type ScaledCamera, toMapCamera, toScaledCamera } from '../utils/scaledCamera';

const MOVE_DURATION_MS = 450;
// While the camera moves, the JS thread hears of it only after a change of this size.
const REPORT_DISTANCE = 64;
const REPORT_ZOOM_CHANGE = 0.25;

export interface OfflineCamera {
  value: SharedValue<ScaledCamera>;
  /** A worklet that starts an animation, and reports the camera when it ends. */
  animateTo: (target: ScaledCamera, durationMs?: number) => void;
}

function hasMovedFar(from: ScaledCamera, to: ScaledCamera): boolean {
  'worklet';
  return (
    Math.hypot(to.x - from.x, to.y - from.y) / to.unitsPerPoint >= REPORT_DISTANCE ||
    Math.abs(getZoom(to) - getZoom(from)) >= REPORT_ZOOM_CHANGE
  );
}

/** Holds the camera on the UI thread, and calls `onChange` on the JS thread as it moves. */
export function useOfflineCamera(
  initialCamera: MapCamera,
  size: Size,
  onChange: (camera: MapCamera) => void,
): OfflineCamera {
  const camera = useSharedValue(toScaledCamera(initialCamera, size));
  const reportedCamera = useSharedValue<ScaledCamera | null>(null);

  function handleChange(current: ScaledCamera): void {
    onChange(toMapCamera(current));
  }

  const reportCamera = (current: ScaledCamera): void => {
    'worklet';
    reportedCamera.set({ ...current });
    scheduleOnRN(handleChange, { ...current });
  };

  useAnimatedReaction(
    () => camera.get(),
    (current) => {
      const reported = reportedCamera.get();
      if (reported === null || hasMovedFar(reported, current)) {
        reportCamera(current);
      }
    },
  );

  const animateTo = (target: ScaledCamera, duration?: number): void => {
    'worklet';
    const config = { duration: duration ?? MOVE_DURATION_MS, easing: Easing.out(Easing.cubic) };
    camera.set(withTiming(target, config, () => reportCamera(camera.get())));
  };

  return { value: camera, animateTo };
}
