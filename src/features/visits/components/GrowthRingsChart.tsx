import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '@/shared/components';
import { seasonColors } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';
import { formatMonth } from '@/shared/utils/formatDate';
import { buildRingPath, getRingRadius } from '@/shared/utils/ringPath';
import { getSeason } from '@/shared/utils/seasons';

import type { GrowthRings, RingDot } from '../utils/growthRings';

const CHART_SIZE = 148;
const CENTER = CHART_SIZE / 2;
const OUTER_RADIUS = 56;
const LABEL_RADIUS = 69;
const LABEL_SIZE = 16;
const LABELLED_MONTHS = [1, 4, 7, 10];
const MIN_DOT_RADIUS = 2;
const MAX_DOT_RADIUS = 4.5;

/** The year starts at the top and runs clockwise. */
function getAngleRad(yearFraction: number): number {
  return 2 * Math.PI * (yearFraction - 0.25);
}

export interface GrowthRingsChartProps {
  rings: GrowthRings;
  lat: number;
}

export function GrowthRingsChart({ rings, lat }: GrowthRingsChartProps): ReactElement {
  const { colors } = useTheme();
  // The extra half step leaves room for a full year of dots on the innermost ring.
  const ringSpacing = OUTER_RADIUS / (rings.ringCount + 0.5);
  const getMeanRadius = (ringIndex: number): number => ringSpacing * (ringIndex + 1.5);
  const dotRadius = Math.min(MAX_DOT_RADIUS, Math.max(MIN_DOT_RADIUS, ringSpacing * 0.4));

  /** A round-capped stroke, so that a season's dots are one native view however many there are. */
  function buildDotPath({ ringIndex, yearFraction }: RingDot): string {
    const angleRad = getAngleRad(yearFraction);
    const radius = getRingRadius(getMeanRadius(ringIndex), ringIndex, angleRad);
    const x = radius * Math.cos(angleRad);
    const y = radius * Math.sin(angleRad);
    return `M${x.toFixed(1)} ${y.toFixed(1)}h0.01`;
  }

  return (
    <View aria-hidden>
      <Svg
        width={CHART_SIZE}
        height={CHART_SIZE}
        viewBox={`${-CENTER} ${-CENTER} ${CHART_SIZE} ${CHART_SIZE}`}
      >
        {Array.from({ length: rings.ringCount }, (_, ringIndex) => (
          <Path
            key={ringIndex}
            d={buildRingPath(getMeanRadius(ringIndex), ringIndex)}
            fill="none"
            stroke={colors.ring}
            strokeWidth={Math.min(1, ringSpacing / 3)}
          />
        ))}
        <Circle r={2} fill={colors.textSecondary} />
        {Object.entries(seasonColors).map(([season, color]) => (
          <Path
            key={season}
            d={rings.dots
              .filter((dot) => getSeason(dot.month, lat) === season)
              .map(buildDotPath)
              .join('')}
            stroke={color}
            strokeWidth={2 * dotRadius}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      {LABELLED_MONTHS.map((month) => {
        const angleRad = getAngleRad((month - 0.5) / 12);
        const left = CENTER + LABEL_RADIUS * Math.cos(angleRad) - LABEL_SIZE / 2;
        const top = CENTER + LABEL_RADIUS * Math.sin(angleRad) - LABEL_SIZE / 2;
        return (
          <Text
            key={month}
            variant="small"
            color="textSecondary"
            align="center"
            allowFontScaling={false}
            style={[styles.label, { left, top }]}
          >
            {formatMonth(month, 'monthNarrow')}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', minWidth: LABEL_SIZE },
});
