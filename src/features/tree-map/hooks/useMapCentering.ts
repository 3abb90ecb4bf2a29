import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { MapPin } from '@/features/map';
import type { MapCamera, MapHandle } from '@/lib/platform';
import type { Coordinates } from '@/shared/types/geo';

import { getCenteredCamera } from '../utils/getCenteredCamera';

export interface MapCentering {
  initialCamera: MapCamera;
  /** Call it when the user touches the map, so that a late location fix does not move it. */
  keepCamera: () => void;
}

/**
 * The map opens on the last tree, or else on the world. It moves to the device at the first
 * location fix, and to the last tree whenever that is a different tree or has moved.
 */
export function useMapCentering(
  mapRef: RefObject<MapHandle | null>,
  pins: MapPin[],
  devicePosition: Coordinates | null,
): MapCentering {
  const size = useWindowDimensions();
  const [lastTree] = pins;
  const [initialCamera] = useState(() => getCenteredCamera(lastTree, pins, size));
  const lastTreeKey = lastTree && `${lastTree.id},${lastTree.lat},${lastTree.lng}`;
  const centeredTreeKeyRef = useRef(lastTreeKey);
  const isCameraKeptRef = useRef(false);

  const centerOnDevice = useEffectEvent((position: Coordinates) => {
    mapRef.current?.animateCamera(getCenteredCamera(position, pins, size));
  });
  useEffect(() => {
    if (devicePosition !== null && !isCameraKeptRef.current) {
      isCameraKeptRef.current = true;
      centerOnDevice(devicePosition);
    }
  }, [devicePosition]);

  const centerOnLastTree = useEffectEvent(() => {
    mapRef.current?.animateCamera(getCenteredCamera(lastTree, pins, size));
  });
  useEffect(() => {
    if (lastTreeKey !== undefined && lastTreeKey !== centeredTreeKeyRef.current) {
      centeredTreeKeyRef.current = lastTreeKey;
      isCameraKeptRef.current = true;
      centerOnLastTree();
    }
  }, [lastTreeKey]);

  function keepCamera(): void {
    isCameraKeptRef.current = true;
  }

  return { initialCamera, keepCamera };
}
