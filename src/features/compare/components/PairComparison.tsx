import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CropLayout } from '@/features/alignment';
import { Text } from '@/shared/components';
import { spacing } from '@/shared/constants/theme';

import { formatTimeApart } from '../utils/formatTimeApart';
import { PairWipe } from './PairWipe';
import { PhotoStage } from './PhotoStage';
import { VisitPairPicker, type VisitPairPickerProps } from './VisitPairPicker';

export interface PairComparisonProps extends VisitPairPickerProps {
  layout: CropLayout;
  /** Shown beside the time between the two visits. */
  children?: ReactNode;
}

/** The wipe and the visit picker. They fill a fixed screen. */
export function PairComparison({
  layout,
  children,
  ...selection
}: PairComparisonProps): ReactElement {
  const { then, now } = selection.pair;
  return (
    <>
      <PhotoStage>
        {(bounds) => <PairWipe pair={selection.pair} layout={layout} bounds={bounds} />}
      </PhotoStage>
      <View style={styles.summary}>
        <Text role="heading" variant="title" style={styles.timeApart}>
          {formatTimeApart(then.visit.takenAtLocal, now.visit.takenAtLocal)}
        </Text>
        {children}
      </View>
      <VisitPairPicker {...selection} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  timeApart: { flexGrow: 1, flexShrink: 1 },
});
