import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { MapCircle } from '@/lib/platform';
import { useTheme } from '@/shared/hooks/useTheme';
import { getBoundsAround } from '@/shared/utils/geo';
import { projectCoordinates } from '@/shared/utils/mercator';

import type { ScaledCamera } from '../utils/scaledCamera';
import { MapAnchor } from './MapAnchor';

const DRAWN_SIZE = 160;
const STROKE_WIDTH = 1.5;

export interface CircleLayerProps {
  camera: SharedValue<ScaledCamera>;
  circle: MapCircle;
}

export function CircleLayer({ camera, circle }: CircleLayerProps): ReactElement {
  const { colors } = useTheme();
  const { west, east } = getBoundsAround(circle.center, circle.radiusMeters);

  return (
    <MapAnchor
      camera={camera}
      point={projectCoordinates(circle.center)}
      size={DRAWN_SIZE}
      worldSize={(east - west) / 360}
    >
      <Svg width={DRAWN_SIZE} height={DRAWN_SIZE}>
        <Circle
          cx="50%"
          cy="50%"
          r={(DRAWN_SIZE - STROKE_WIDTH) / 2}
          fill={colors.mapArea}
          stroke={colors.primary}
          strokeWidth={STROKE_WIDTH}
        />
      </Svg>
    </MapAnchor>
  );
}
