import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { findNearestTown } from '@/features/gazetteer';
import type { MapCamera, MapHandle } from '@/lib/platform';
import { useDevicePosition } from '@/lib/platform/hooks';
import { useUnits } from '@/lib/preferences/hooks';
import {
  Banner,
  Button,
  LargeTextScrollView,
  Screen,
  ScreenHeader,
  showErrorToast,
  Text,
} from '@/shared/components';
import { mapStrings } from '@/shared/constants/strings/map';
import { shadows, spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { useTheme } from '@/shared/hooks/useTheme';
import type { Coordinates } from '@/shared/types/geo';
import { formatDistance } from '@/shared/utils/formatNumber';
import { getDistanceMeters } from '@/shared/utils/geo';

import { formatCoordinates, roundCoordinates } from '../utils/coordinates';
import { REGION_ZOOM, WORLD_CAMERA } from '../utils/viewport';
import { CenterPin } from './CenterPin';
import { MapCanvas } from './MapCanvas';
import { MapControls } from './MapControls';

const strings = mapStrings.pinPicker;

const SPOT_ZOOM = 16;

/** A tap zooms in by this much until it reaches `REGION_ZOOM`. */
const TAP_ZOOM_CHANGE = 3;
/** Further out, the centre of the map is not a spot that anyone chose. */
const MIN_SPOT_ZOOM = 3;
const MIN_MOVE_METERS = 1;

export interface PinPickerProps {
  /** With `null`, the map starts at the device's position, or else on the world. */
  initialCoordinates: Coordinates | null;
  title?: string;
  hint?: string;
  confirmLabel?: string;
  isSaving?: boolean;
  errorMessage?: string;
  onConfirm: (coordinates: Coordinates) => void;
  onCancel: () => void;
}

function describeSpot(coordinates: Coordinates): string {
  const town = findNearestTown(coordinates);
  return town === null ? strings.noTown : strings.nearTown(town);
}

/** A whole screen on which the user moves the map under a fixed pin. */
export function PinPicker({
  initialCoordinates,
  title = strings.title,
  hint = strings.hint,
  confirmLabel = strings.confirm,
  isSaving = false,
  errorMessage,
  onConfirm,
  onCancel,
}: PinPickerProps): ReactElement {
  const { colors } = useTheme();
  const mapRef = useRef<MapHandle>(null);
  const devicePosition = useDevicePosition(true);
  const [camera, setCamera] = useState<MapCamera>(
    initialCoordinates === null
      ? WORLD_CAMERA
      : { lat: initialCoordinates.lat, lng: initialCoordinates.lng, zoom: SPOT_ZOOM },
  );
  const units = useUnits();
  const hasLargeText = useHasLargeText();
  const hasSpot = camera.zoom >= MIN_SPOT_ZOOM;

  const startAtDevice = useEffectEvent(() => {
    if (devicePosition !== null && !hasSpot) {
      mapRef.current?.animateCamera({ ...devicePosition, zoom: REGION_ZOOM });
    }
  });
  const hasDevicePosition = devicePosition !== null;
  useEffect(() => startAtDevice(), [hasDevicePosition]);

  function movePin(coordinates: Coordinates): void {
    const zoom = Math.max(camera.zoom, Math.min(camera.zoom + TAP_ZOOM_CHANGE, REGION_ZOOM));
    mapRef.current?.animateCamera({ ...coordinates, zoom });
  }

  /** Close in, the offline map is a plain grid, so the distance moved is its only scale. */
  function describeMove(): string {
    const movedMeters =
      initialCoordinates === null ? 0 : getDistanceMeters(initialCoordinates, camera);
    return movedMeters < MIN_MOVE_METERS
      ? ''
      : ` · ${strings.moved(formatDistance(movedMeters, units))}`;
  }

  async function confirmSpot(): Promise<void> {
    onConfirm(roundCoordinates((await mapRef.current?.getCamera()) ?? camera));
  }

  return (
    <Screen
      layout="fixed"
      header={<ScreenHeader title={title} leading="close" onLeadingPress={onCancel} />}
      footer={
        <>
          <LargeTextScrollView style={styles.scrollingText}>
            {hasLargeText && <Text variant="caption">{hint}</Text>}
            <View accessible aria-live="polite" style={styles.spot}>
              <Text variant="title" numberOfLines={hasLargeText ? undefined : 1}>
                {hasSpot ? describeSpot(camera) : strings.noSpot}
              </Text>
              <Text variant="caption" color="textSecondary">
                {hasSpot ? formatCoordinates(camera) + describeMove() : strings.zoomInFirst}
              </Text>
            </View>
          </LargeTextScrollView>
          {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
          <Button
            label={confirmLabel}
            isLoading={isSaving}
            isDisabled={!hasSpot}
            onPress={() => confirmSpot().catch(showErrorToast)}
          />
        </>
      }
    >
      <MapCanvas
        ref={mapRef}
        initialCamera={camera}
        devicePosition={devicePosition}
        onPress={movePin}
        onCameraChange={setCamera}
      />
      {hasSpot && <CenterPin />}
      <View pointerEvents="box-none" style={[styles.overlay, hasLargeText && styles.controlsOnly]}>
        {/* With large text, the hint would cover the pin. */}
        {!hasLargeText && (
          <Banner
            message={hint}
            style={{ boxShadow: shadows.floating, backgroundColor: colors.surface }}
          />
        )}
        <MapControls mapRef={mapRef} devicePosition={devicePosition} locateZoom={SPOT_ZOOM} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'space-between', padding: spacing.lg },
  scrollingText: { maxHeight: 130 },
  controlsOnly: { justifyContent: 'flex-end' },
  spot: { gap: 2, paddingVertical: spacing.xs },
});
