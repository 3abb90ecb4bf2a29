import { type ComponentType, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BaseMapProps, GoogleMapProps } from '@/lib/platform';
import { useTheme } from '@/shared/hooks/useTheme';
import { unprojectPoint } from '@/shared/utils/mercator';

import type { Marker } from '../utils/markers';
import { MAX_ZOOM, MIN_ZOOM } from '../utils/viewport';
import { MarkerIconCapture } from './MarkerIconCapture';

/** More than the markers that fit on a screen. */
const MAX_CACHED_ICONS = 300;
const MAX_CONCURRENT_CAPTURES = 6;

export interface GoogleMapLayerProps
  extends BaseMapProps, Pick<GoogleMapProps, 'bottomInset' | 'onLoad'> {
  GoogleMap: ComponentType<GoogleMapProps>;
  markers: Marker[];
  isCovered: boolean;
  onMarkerPress: (marker: Marker) => void;
}

/** Views inside Google's markers are clipped or stay blank, so each marker is captured as an icon. */
export function GoogleMapLayer({
  GoogleMap,
  markers,
  isCovered,
  onMarkerPress,
  ...mapProps
}: GoogleMapLayerProps): ReactElement {
  const { name: themeName, isDark, colors } = useTheme();
  // A `null` icon could not be captured, and its marker shows Google's own pin.
  const [iconUris, setIconUris] = useState(new Map<string, string | null>());

  function getIconKey({ appearance }: Marker): string {
    return JSON.stringify([themeName, appearance]);
  }

  function storeIcon(key: string, iconUri: string | null): void {
    setIconUris((icons) => new Map([...icons].slice(1 - MAX_CACHED_ICONS)).set(key, iconUri));
  }

  function handleMarkerPress(markerId: string): void {
    const marker = markers.find(({ id }) => id === markerId);
    if (marker !== undefined) {
      onMarkerPress(marker);
    }
  }

  const missingIcons = [
    ...new Map(markers.map((marker) => [getIconKey(marker), marker.appearance])),
  ].filter(([key]) => !iconUris.has(key));
  const googleMarkers = markers
    .filter((marker) => iconUris.has(getIconKey(marker)))
    .map((marker) => ({
      id: marker.id,
      coordinates: unprojectPoint(marker.point),
      iconUri: iconUris.get(getIconKey(marker)) ?? null,
      label: marker.label,
      zIndex: marker.zIndex,
    }));

  return (
    <View aria-hidden={isCovered} style={StyleSheet.absoluteFill}>
      {missingIcons.slice(0, MAX_CONCURRENT_CAPTURES).map(([key, appearance]) => (
        <MarkerIconCapture
          key={key}
          appearance={appearance}
          onCapture={(iconUri) => storeIcon(key, iconUri)}
          onError={() => storeIcon(key, null)}
        />
      ))}
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapLand }]}>
        <GoogleMap
          {...mapProps}
          markers={googleMarkers}
          colorScheme={isDark ? 'dark' : 'light'}
          circleColors={{ fill: colors.mapArea, stroke: colors.primary }}
          zoomRange={{ min: MIN_ZOOM, max: MAX_ZOOM }}
          onMarkerPress={handleMarkerPress}
        />
      </View>
    </View>
  );
}
