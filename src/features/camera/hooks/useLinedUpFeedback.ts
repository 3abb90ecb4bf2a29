import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { cameraStrings } from '@/shared/constants/strings/camera';

import type { Hint } from '../utils/hint';

/** A hand that wavers at the edge of the tolerance must not set off the haptic again. */
const RESET_DEG = 15;

/** Gives one haptic and one announcement when the camera lines up. */
export function useLinedUpFeedback(hint: Hint | null): void {
  const hasSignalledRef = useRef(false);
  const isLinedUp = hint?.kind === 'linedUp';
  const isFarOff = hint !== null && hint.degrees >= RESET_DEG;

  useEffect(() => {
    if (isFarOff) {
      hasSignalledRef.current = false;
    } else if (isLinedUp && !hasSignalledRef.current) {
      hasSignalledRef.current = true;
      void notificationAsync(NotificationFeedbackType.Success);
      AccessibilityInfo.announceForAccessibility(cameraStrings.hint.linedUp());
    }
  }, [isFarOff, isLinedUp]);
}
