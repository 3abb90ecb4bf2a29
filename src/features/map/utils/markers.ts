import { mapStrings } from '@/shared/constants/strings/map';
import type { Coordinates } from '@/shared/types/geo';
import { projectCoordinates, type WorldPoint } from '@/shared/utils/mercator';

import type { MapPin, PinCluster } from './pinIndex';

export type MarkerAppearance =
  | { kind: 'device' }
  | { kind: 'photo'; thumbnailPath: string | null; pinCount: number; isSelected: boolean };

/** Something that either map draws at a constant size. */
export interface Marker {
  id: string;
  point: WorldPoint;
  label: string;
  zIndex: number;
  appearance: MarkerAppearance;
  /** Empty for the device's marker. */
  pins: MapPin[];
}

const Z_INDEXES = { pin: 1, selectedPin: 2, device: 0 };

/** A cluster shows the photo of its selected pin, or else of its first. */
export function createPinMarker({ point, pins }: PinCluster, selectedPinId: string | null): Marker {
  const selectedPin = pins.find((pin) => pin.id === selectedPinId);
  const isSelected = selectedPin !== undefined;
  const { label, thumbnailPath } = selectedPin ?? pins[0];
  return {
    id: pins[0].id,
    point,
    label: pins.length === 1 ? label : mapStrings.cluster(label, pins.length - 1),
    zIndex: isSelected ? Z_INDEXES.selectedPin : Z_INDEXES.pin,
    appearance: { kind: 'photo', thumbnailPath, pinCount: pins.length, isSelected },
    pins,
  };
}

export function createDeviceMarker(position: Coordinates): Marker {
  return {
    id: 'device',
    point: projectCoordinates(position),
    label: mapStrings.devicePosition,
    zIndex: Z_INDEXES.device,
    appearance: { kind: 'device' },
    pins: [],
  };
}
