import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, {
  type Camera,
  Circle,
  type LatLng,
  Marker,
  PROVIDER_GOOGLE,
} from 'react-native-maps';

import type { GoogleMapProps, MapCamera } from '@/lib/platform';
import type { Coordinates } from '@/shared/types/geo';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Android implements only `image`. On iOS `image` stays blank without `tracksViewChanges`. */
const ICON_PROP = Platform.OS === 'ios' ? 'icon' : 'image';

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

function toGoogleCamera(camera: MapCamera): Camera {
  return { center: toLatLng(camera), zoom: camera.zoom, heading: 0, pitch: 0 };
}

export function GoogleMap({
  ref,
  initialCamera,
  markers,
  circle,
  circleColors,
  colorScheme,
  zoomRange,
  bottomInset,
  onCameraChange,
  onPress,
  onMarkerPress,
  onLoad,
}: GoogleMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  // Android reads `userInterfaceStyle` only when it creates the map, so a theme change remounts it.
  const [readyScheme, setReadyScheme] = useState<GoogleMapProps['colorScheme'] | null>(null);
  const [startCamera, setStartCamera] = useState(initialCamera);
  const isReady = readyScheme === colorScheme;
  const pendingCameraRef = useRef<MapCamera | null>(null);

  async function getCamera(): Promise<MapCamera> {
    if (!isReady || mapRef.current === null) {
      return pendingCameraRef.current ?? startCamera;
    }
    const { center, zoom = startCamera.zoom } = await mapRef.current.getCamera();
    return { ...toCoordinates(center), zoom };
  }

  function animateCamera(camera: MapCamera): void {
    if (isReady) {
      mapRef.current?.animateCamera(toGoogleCamera(camera));
    } else {
      pendingCameraRef.current = camera;
    }
  }

  useImperativeHandle(ref, () => ({ getCamera, animateCamera }));

  function handleMapReady(): void {
    setReadyScheme(colorScheme);
    if (pendingCameraRef.current !== null) {
      mapRef.current?.setCamera(toGoogleCamera(pendingCameraRef.current));
      pendingCameraRef.current = null;
    }
  }

  async function handleCameraIdle(): Promise<void> {
    const camera = await getCamera();
    setStartCamera(camera);
    onCameraChange(camera);
  }

  return (
    <MapView
      key={colorScheme}
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={toGoogleCamera(startCamera)}
      userInterfaceStyle={colorScheme}
      minZoomLevel={zoomRange.min}
      maxZoomLevel={zoomRange.max}
      // Equal padding keeps the camera's centre at the centre of the view. Android needs a ready map.
      mapPadding={
        isReady ? { top: bottomInset, bottom: bottomInset, left: 0, right: 0 } : undefined
      }
      paddingAdjustmentBehavior="never"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsCompass={false}
      showsIndoors={false}
      onMapReady={handleMapReady}
      onMapLoaded={() => onLoad()}
      onRegionChangeComplete={handleCameraIdle}
      onPress={({ nativeEvent }) => {
        // A press on a marker bubbles to the map.
        if (nativeEvent.action !== 'marker-press') {
          onPress(toCoordinates(nativeEvent.coordinate));
        }
      }}
    >
      {circle !== null && (
        <Circle
          center={toLatLng(circle.center)}
          radius={circle.radiusMeters}
          fillColor={circleColors.fill}
          strokeColor={circleColors.stroke}
        />
      )}
      {markers.map(({ id, coordinates, iconUri, label, zIndex }) => (
        <Marker
          key={id}
          identifier={id}
          coordinate={toLatLng(coordinates)}
          {...(iconUri !== null && { [ICON_PROP]: { uri: iconUri }, anchor: CENTER_ANCHOR })}
          accessibilityLabel={label}
          zIndex={zIndex}
          tracksViewChanges={false}
          onPress={() => onMarkerPress(id)}
        />
      ))}
    </MapView>
  );
}
