import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Text } from '@/shared/components';
import { radii } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';
import type { WorldPoint } from '@/shared/utils/mercator';

import { listTownLabels } from '../services/townLabels';
import type { ScaledCamera } from '../utils/scaledCamera';
import type { Viewport } from '../utils/viewport';
import { MapAnchor } from './MapAnchor';

const DOT_SIZE = 5;
const LINE_HEIGHT = 16;

interface TownNameProps extends WorldPoint {
  camera: SharedValue<ScaledCamera>;
  name: string;
}

const TownName = memo(function TownName({ camera, name, x, y }: TownNameProps) {
  const { colors } = useTheme();
  return (
    <MapAnchor camera={camera} point={{ x, y }} size={DOT_SIZE}>
      <View style={[styles.dot, { backgroundColor: colors.borderStrong }]} />
      <Text color="mapLabel" allowFontScaling={false} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </MapAnchor>
  );
});

export interface TownLayerProps {
  camera: SharedValue<ScaledCamera>;
  viewport: Viewport;
  markerPoints: WorldPoint[];
}

export function TownLayer({ camera, viewport, markerPoints }: TownLayerProps): ReactElement {
  return (
    <>
      {listTownLabels(viewport, markerPoints).map(({ key, name, point }) => (
        <TownName key={key} camera={camera} name={name} {...point} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
  name: {
    position: 'absolute',
    top: (DOT_SIZE - LINE_HEIGHT) / 2,
    left: DOT_SIZE + 4,
    width: 220,
    maxWidth: 220,
    fontSize: 12,
    lineHeight: LINE_HEIGHT,
    fontWeight: '500',
    userSelect: 'none',
  },
});
