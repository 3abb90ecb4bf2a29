import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Text } from '@/shared/components';
import { visitStrings } from '@/shared/constants/strings/visits';
import { spacing } from '@/shared/constants/theme';

import { buildGrowthRings, describeCoverage } from '../utils/growthRings';
import { GrowthRingsChart } from './GrowthRingsChart';

const strings = visitStrings.rings;
/** With less room than this, the text wraps below the chart. */
const MIN_TEXT_WIDTH = 120;

export interface GrowthRingsCardProps {
  /** From `listVisitDays`. */
  visitDays: string[];
  visitCount: number;
  lat: number;
}

export function GrowthRingsCard({
  visitDays,
  visitCount,
  lat,
}: GrowthRingsCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const rings = buildGrowthRings(visitDays);
  return (
    <Card accessible style={styles.card}>
      <GrowthRingsChart rings={rings} lat={lat} />
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text variant="overline" color="textSecondary">
          {strings.yearCount(rings.ringCount)}
        </Text>
        <Text variant="title">{strings.visitCount(visitCount)}</Text>
        <Text variant="caption" color="textSecondary" style={styles.legend}>
          {strings.legend} {describeCoverage(rings, lat)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  text: { flexGrow: 1, gap: 2 },
  legend: { marginTop: spacing.xs },
});
