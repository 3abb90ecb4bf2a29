import Locate from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapHandle } from '@/lib/platform';
import { usePermission } from '@/lib/platform/hooks';
import { IconButton, showErrorToast, showToast } from '@/shared/components';
import { commonStrings } from '@/shared/constants/strings/common';
import { mapStrings } from '@/shared/constants/strings/map';
import { radii, shadows, spacing } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';
import type { Coordinates } from '@/shared/types/geo';

export interface MapControlsProps {
  mapRef: RefObject<MapHandle | null>;
  devicePosition: Coordinates | null;
  /** Locating the device zooms in at least this far. */
  locateZoom: number;
  hasZoomButtons?: boolean;
}

/** The zoom buttons, which stand in for a pinch, and the locate button. */
export function MapControls({
  mapRef,
  devicePosition,
  locateZoom,
  hasZoomButtons = true,
}: MapControlsProps): ReactElement {
  const { colors } = useTheme();
  const permission = usePermission('location');
  const isAwaitingFixRef = useRef(false);

  async function zoomBy(zoomChange: number): Promise<void> {
    const camera = await mapRef.current?.getCamera();
    if (camera !== undefined) {
      mapRef.current?.animateCamera({ ...camera, zoom: Math.round(camera.zoom) + zoomChange });
    }
  }

  async function showPosition({ lat, lng }: Coordinates): Promise<void> {
    const camera = await mapRef.current?.getCamera();
    mapRef.current?.animateCamera({ lat, lng, zoom: Math.max(camera?.zoom ?? 0, locateZoom) });
  }

  async function locateDevice(): Promise<void> {
    if (devicePosition !== null) {
      return showPosition(devicePosition);
    }
    isAwaitingFixRef.current = true;
    if (permission.status === 'granted') {
      showToast(mapStrings.locating);
    } else if ((await permission.request()) !== 'granted') {
      showToast(mapStrings.locationDenied, {
        label: commonStrings.openSettings,
        onPress: () => void permission.openSettings(),
      });
    }
  }

  const handleFix = useEffectEvent(showPosition);
  useEffect(() => {
    if (isAwaitingFixRef.current && devicePosition !== null) {
      isAwaitingFixRef.current = false;
      handleFix(devicePosition).catch(showErrorToast);
    }
  }, [devicePosition]);

  return (
    <View style={styles.column}>
      {hasZoomButtons && (
        <View style={[styles.zoom, { backgroundColor: colors.surface }]}>
          <IconButton
            icon={Plus}
            label={mapStrings.zoomIn}
            onPress={() => zoomBy(1).catch(showErrorToast)}
          />
          <IconButton
            icon={Minus}
            label={mapStrings.zoomOut}
            onPress={() => zoomBy(-1).catch(showErrorToast)}
          />
        </View>
      )}
      <IconButton
        icon={Locate}
        label={mapStrings.locate}
        variant="paper"
        isFloating
        onPress={() => locateDevice().catch(showErrorToast)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'flex-end', gap: spacing.md },
  zoom: { borderRadius: radii.pill, boxShadow: shadows.floating },
});
