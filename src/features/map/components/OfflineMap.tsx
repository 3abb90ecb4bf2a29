import { type ReactElement, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { BaseMapProps } from '@/lib/platform';
import { useTheme } from '@/shared/hooks/useTheme';

import { useMapGestures } from '../hooks/useMapGestures';
import { useOfflineCamera } from '../hooks/useOfflineCamera';
import type { Marker } from '../utils/markers';
import { toMapCamera, toScaledCamera } from '../utils/scaledCamera';
import { getWrappedDeltaX, type Viewport } from '../utils/viewport';
import { CircleLayer } from './CircleLayer';
import { GridLayer } from './GridLayer';
import { MapAnchor } from './MapAnchor';
import { MarkerButton } from './MarkerButton';
import { MARKER_BOX_SIZE, MarkerView } from './MarkerView';
import { TownLayer } from './TownLayer';
import { WaterLayer } from './WaterLayer';

export interface OfflineMapProps extends Omit<BaseMapProps, 'initialCamera'> {
  /** Decides what is mounted. Its camera is the initial one, then the one last reported. */
  viewport: Viewport;
  markers: Marker[];
  onMarkerPress: (marker: Marker) => void;
}

export function OfflineMap({
  ref,
  viewport,
  markers,
  circle,
  onCameraChange,
  onPress,
  onMarkerPress,
}: OfflineMapProps): ReactElement {
  const { colors } = useTheme();
  const { size } = viewport;
  const offlineCamera = useOfflineCamera(viewport.camera, size, onCameraChange);
  const { moveGesture, tapGesture } = useMapGestures(offlineCamera, size, onPress);
  const camera = offlineCamera.value;

  useImperativeHandle(ref, () => ({
    getCamera: async () => toMapCamera(camera.get()),
    animateCamera: (nextCamera) => {
      const target = toScaledCamera(nextCamera, size);
      const { x } = camera.get();
      offlineCamera.animateTo({ ...target, x: x + getWrappedDeltaX(x, target.x) });
    },
  }));

  return (
    <GestureDetector gesture={moveGesture}>
      <View
        testID="offline-map"
        collapsable={false}
        style={[styles.map, { backgroundColor: colors.mapLand }]}
      >
        <View aria-hidden style={styles.background}>
          <WaterLayer camera={camera} viewport={viewport} />
          <GridLayer camera={camera} size={size} />
          {circle !== null && <CircleLayer camera={camera} circle={circle} />}
          <TownLayer
            camera={camera}
            viewport={viewport}
            markerPoints={markers.map((marker) => marker.point)}
          />
        </View>
        <GestureDetector gesture={tapGesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
        {markers.map((marker) => (
          <MapAnchor
            key={marker.id}
            camera={camera}
            point={marker.point}
            size={MARKER_BOX_SIZE}
            zIndex={marker.zIndex}
          >
            {marker.pins.length === 0 ? (
              <View accessible role="img" aria-label={marker.label} style={styles.untouchable}>
                <MarkerView appearance={marker.appearance} />
              </View>
            ) : (
              <MarkerButton marker={marker} onPress={onMarkerPress} />
            )}
          </MapAnchor>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  background: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  untouchable: { pointerEvents: 'none' },
});
