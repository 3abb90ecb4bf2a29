import type { Ref } from 'react';

import type { Coordinates } from '@/shared/types/geo';

export interface MapCamera extends Coordinates {
  /** The world is `256 * 2 ** zoom` points wide. */
  zoom: number;
}

export interface MapCircle {
  center: Coordinates;
  radiusMeters: number;
}

export interface MapHandle {
  /** Returns the current camera, also while it moves. */
  getCamera(): Promise<MapCamera>;
  animateCamera(camera: MapCamera): void;
}

/** What the Google map and the offline map have in common. Both fill their parent. */
export interface BaseMapProps {
  ref: Ref<MapHandle>;
  initialCamera: MapCamera;
  circle: MapCircle | null;
  /** Called at least whenever the camera comes to rest. */
  onCameraChange: (camera: MapCamera) => void;
  /** Called for a press on the map itself, not on a marker. */
  onPress: (coordinates: Coordinates) => void;
}

export interface GoogleMapMarker {
  id: string;
  coordinates: Coordinates;
  /** A PNG data URI at screen density, centred on `coordinates`; `null` shows the default pin. */
  iconUri: string | null;
  label: string;
  zIndex: number;
}

export interface GoogleMapProps extends BaseMapProps {
  markers: GoogleMapMarker[];
  colorScheme: 'light' | 'dark';
  circleColors: { fill: string; stroke: string };
  zoomRange: { min: number; max: number };
  /** Raises Google's logo, which must stay visible, above controls of this height. */
  bottomInset: number;
  onMarkerPress: (markerId: string) => void;
  /** Called when the visible tiles have rendered, from the network or from Google's cache. */
  onLoad: () => void;
}
