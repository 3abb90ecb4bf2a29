import {
  type ReactElement,
  type RefObject,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MapCamera, MapCircle, MapHandle } from '@/lib/platform';
import { useIsOffline, usePlatform } from '@/lib/platform/hooks';
import type { Coordinates } from '@/shared/types/geo';
import type { Size } from '@/shared/types/size';

import { createDeviceMarker, createPinMarker, type Marker } from '../utils/markers';
import { createPinIndex, getExpansionCamera, type MapPin } from '../utils/pinIndex';
import { selectMapKind } from '../utils/selectMapKind';
import { GoogleMapLayer } from './GoogleMapLayer';
import { OfflineMap } from './OfflineMap';

const NO_PINS: MapPin[] = [];

export interface MapCanvasProps {
  ref?: RefObject<MapHandle | null>;
  initialCamera: MapCamera;
  /** An earlier pin represents its cluster. */
  pins?: MapPin[];
  selectedPinId?: string | null;
  devicePosition?: Coordinates | null;
  circle?: MapCircle | null;
  /** The height of the controls that cover the bottom left corner. */
  bottomInset?: number;
  /** Called with one pin, or with several that no zoom can separate. Other clusters zoom in. */
  onPinsPress?: (pins: MapPin[]) => void;
  onPress?: (coordinates: Coordinates) => void;
  onCameraChange?: (camera: MapCamera) => void;
}

/** Fills its parent with Google's map or the offline map, and draws the same markers on either. */
export function MapCanvas({
  ref,
  initialCamera,
  pins = NO_PINS,
  selectedPinId = null,
  devicePosition = null,
  circle = null,
  bottomInset = 0,
  onPinsPress,
  onPress,
  onCameraChange,
}: MapCanvasProps): ReactElement {
  const { GoogleMap } = usePlatform();
  const isOffline = useIsOffline();
  const [hasGoogleMapLoaded, setHasGoogleMapLoaded] = useState(false);
  const mapKind = selectMapKind({
    hasGoogleMap: GoogleMap !== null,
    hasGoogleMapLoaded,
    isOffline,
  });

  const [size, setSize] = useState<Size>(useWindowDimensions());
  const [camera, setCamera] = useState(initialCamera);
  const viewport = { camera, size };
  const googleMapRef = useRef<MapHandle>(null);
  const offlineMapRef = useRef<MapHandle>(null);
  const shownMapRef = mapKind === 'google' ? googleMapRef : offlineMapRef;

  useImperativeHandle(ref, () => ({
    getCamera: async () => shownMapRef.current?.getCamera() ?? camera,
    animateCamera: (nextCamera) => shownMapRef.current?.animateCamera(nextCamera),
  }));

  // Google's map stays mounted below the offline map, where it can load, and takes over its camera.
  const syncGoogleCamera = useEffectEvent(() => googleMapRef.current?.animateCamera(camera));
  useEffect(() => syncGoogleCamera(), [mapKind]);

  const pinIndex = useMemo(() => createPinIndex(pins), [pins]);
  const markers = [
    ...pinIndex.listClusters(viewport).map((cluster) => createPinMarker(cluster, selectedPinId)),
    ...(devicePosition === null ? [] : [createDeviceMarker(devicePosition)]),
  ];

  function handleCameraChange(nextCamera: MapCamera): void {
    setCamera(nextCamera);
    onCameraChange?.(nextCamera);
  }

  function handleMarkerPress(marker: Marker): void {
    const expansionCamera = getExpansionCamera(marker.pins, viewport);
    if (expansionCamera !== null) {
      shownMapRef.current?.animateCamera(expansionCamera);
    } else if (marker.pins.length > 0) {
      onPinsPress?.(marker.pins);
    }
  }

  const sharedProps = {
    markers,
    circle,
    onMarkerPress: handleMarkerPress,
    onPress: (coordinates: Coordinates) => onPress?.(coordinates),
  };

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {GoogleMap !== null && (
        <GoogleMapLayer
          {...sharedProps}
          ref={googleMapRef}
          GoogleMap={GoogleMap}
          initialCamera={initialCamera}
          bottomInset={bottomInset}
          isCovered={mapKind === 'offline'}
          onCameraChange={(nextCamera) => mapKind === 'google' && handleCameraChange(nextCamera)}
          onLoad={() => setHasGoogleMapLoaded(true)}
        />
      )}
      {mapKind === 'offline' && (
        <OfflineMap
          {...sharedProps}
          ref={offlineMapRef}
          viewport={viewport}
          onCameraChange={handleCameraChange}
        />
      )}
    </View>
  );
}
