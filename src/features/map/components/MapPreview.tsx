import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { mapStrings } from '@/shared/constants/strings/map';
import { radii } from '@/shared/constants/theme';
import type { Coordinates } from '@/shared/types/geo';

import { CenterPin } from './CenterPin';
import { MapCanvas } from './MapCanvas';

/** A circle of 1.5 km is 40 to 80 points wide at this zoom, between the equator and 60°. */
const PREVIEW_ZOOM = 11;

export interface MapPreviewProps {
  coordinates: Coordinates;
  /** Shows a circle of this radius instead of a pin. */
  radiusMeters?: number;
  style?: StyleProp<ViewStyle>;
}

/** A small map that does not move. */
export function MapPreview({ coordinates, radiusMeters, style }: MapPreviewProps): ReactElement {
  const { lat, lng } = coordinates;
  const circle = radiusMeters === undefined ? null : { center: coordinates, radiusMeters };
  return (
    <View
      accessible
      role="img"
      aria-label={circle === null ? mapStrings.exactSpot : mapStrings.approximateArea}
      style={[styles.preview, style]}
    >
      <MapCanvas
        key={`${lat},${lng}`}
        initialCamera={{ lat, lng, zoom: PREVIEW_ZOOM }}
        circle={circle}
      />
      {circle === null && <CenterPin />}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: 160, overflow: 'hidden', borderRadius: radii.card, pointerEvents: 'none' },
});
