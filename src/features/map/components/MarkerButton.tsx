import { type ReactElement, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { Touchable } from '@/shared/components';

import { TAP_MAX_DISTANCE } from '../hooks/useMapGestures';
import type { Marker } from '../utils/markers';
import type { ScreenOffset } from '../utils/viewport';
import { MarkerView } from './MarkerView';

export interface MarkerButtonProps {
  marker: Marker;
  onPress: (marker: Marker) => void;
}

/** A marker follows a drag that starts on it, so the drag also ends on it. That is not a press. */
export function MarkerButton({ marker, onPress }: MarkerButtonProps): ReactElement {
  const startRef = useRef<ScreenOffset | null>(null);

  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    startRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
  }

  function handlePress(event: GestureResponderEvent): void {
    const start = startRef.current;
    startRef.current = null;
    const isDrag =
      start !== null &&
      Math.hypot(event.nativeEvent.pageX - start.x, event.nativeEvent.pageY - start.y) >
        TAP_MAX_DISTANCE;
    if (!isDrag) {
      onPress(marker);
    }
  }

  return (
    <Touchable aria-label={marker.label} onPressIn={handlePressIn} onPress={handlePress}>
      <MarkerView appearance={marker.appearance} />
    </Touchable>
  );
}
