import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/shared/hooks/useTheme';

import { type Aim, getQuarterTurnDeg } from '../utils/aim';
import { PITCH_TOLERANCE_DEG } from '../utils/hint';

const OUTER_RADIUS = 34;
const INNER_RADIUS = 12;
const BUBBLE_RADIUS = 8;
const MAX_OFFSET = OUTER_RADIUS - BUBBLE_RADIUS - 2;
const POINTS_PER_DEG = 1.5;
const SIZE = 2 * OUTER_RADIUS + 4;

export interface TiltBubbleProps {
  aim: Aim;
  targetPitchDeg: number;
}

/** A level: the bubble lies on the side towards which to tilt. The hint says the same in words. */
export function TiltBubble({ aim, targetPitchDeg }: TiltBubbleProps): ReactElement {
  const { colors } = useTheme();
  const quarterTurnDeg = getQuarterTurnDeg(aim.rollDeg);
  const pitchDelta = aim.pitchDeg - targetPitchDeg;
  const x = (quarterTurnDeg - aim.rollDeg) * POINTS_PER_DEG;
  const y = pitchDelta * POINTS_PER_DEG;
  const scale = MAX_OFFSET / Math.max(MAX_OFFSET, Math.hypot(x, y));
  const isLevel = Math.abs(pitchDelta) <= PITCH_TOLERANCE_DEG;

  return (
    <View aria-hidden style={[styles.layer, { transform: [{ rotate: `${-quarterTurnDeg}deg` }] }]}>
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Circle r={OUTER_RADIUS} fill={colors.scrim} fillOpacity={0.25} />
        <Circle r={OUTER_RADIUS} fill="none" stroke={colors.onPhoto} strokeWidth={1.5} />
        <Circle r={INNER_RADIUS} fill="none" stroke={colors.onPhoto} strokeWidth={1.5} />
        <Circle
          cx={x * scale}
          cy={y * scale}
          r={BUBBLE_RADIUS}
          fill={isLevel ? colors.success : colors.accent}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
