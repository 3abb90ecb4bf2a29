import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlignedPhoto, type CropLayout } from '@/features/alignment';
import { Badge, WipeView } from '@/shared/components';
import { compareStrings as strings } from '@/shared/constants/strings/compare';
import { spacing } from '@/shared/constants/theme';
import type { Size } from '@/shared/types/size';
import { formatLocalDate } from '@/shared/utils/formatDate';

import type { ComparableVisit, VisitPair } from '../utils/visitPair';

/** A photo may be this much taller than its box, and trimmed, so that it reaches both edges. */
const MAX_HEIGHT_OVERFLOW = 1.18;

export interface PairWipeProps {
  pair: VisitPair<ComparableVisit>;
  layout: CropLayout;
  bounds: Size;
}

export function PairWipe({ pair, layout, bounds }: PairWipeProps): ReactElement {
  const width = Math.min(bounds.width, bounds.height * MAX_HEIGHT_OVERFLOW * layout.aspectRatio);
  const height = Math.min(bounds.height, width / layout.aspectRatio);
  const thenDate = formatLocalDate(pair.then.visit.takenAtLocal);
  const nowDate = formatLocalDate(pair.now.visit.takenAtLocal);
  return (
    <View>
      <WipeView
        width={width}
        height={height}
        left={<AlignedPhoto photo={pair.then.cover} layout={layout} width={width} />}
        right={<AlignedPhoto photo={pair.now.cover} layout={layout} width={width} />}
        label={strings.wipeLabel}
        formatValue={(percent) => strings.wipeValue(percent, thenDate, nowDate)}
      />
      <View style={styles.dates}>
        <Badge tone="onPhoto" label={thenDate} style={styles.date} />
        <Badge tone="onPhoto" label={nowDate} style={styles.date} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dates: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'none',
  },
  date: { flexShrink: 1 },
});
