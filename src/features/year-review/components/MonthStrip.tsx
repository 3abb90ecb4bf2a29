import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Card, Text } from '@/shared/components';
import { yearReviewStrings as strings } from '@/shared/constants/strings/yearReview';
import { seasonColors, spacing } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';
import { formatMonth } from '@/shared/utils/formatDate';
import { getSeason } from '@/shared/utils/seasons';

import type { YearReview } from '../services/yearReview';

const BAR_WIDTH = 16;
const BAR_RADIUS = 6;
const MAX_BAR_HEIGHT = 66;
const MIN_BAR_HEIGHT = 10;
const EMPTY_BAR_HEIGHT = 4;

export interface MonthStripProps {
  review: YearReview;
}

export function MonthStrip({
  review: { monthlyVisitCounts, mostVisitedTree },
}: MonthStripProps): ReactElement {
  const { colors } = useTheme();
  const maxCount = Math.max(...monthlyVisitCounts);

  function renderMonth(visitCount: number, index: number): ReactElement {
    const month = index + 1;
    const isEmpty = visitCount === 0;
    const height = isEmpty
      ? EMPTY_BAR_HEIGHT
      : Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * visitCount) / maxCount);
    const fill = isEmpty ? colors.border : seasonColors[getSeason(month, mostVisitedTree.lat)];
    const radius = Math.min(BAR_RADIUS, height / 2);
    return (
      <View
        key={month}
        accessible
        role="img"
        aria-label={`${formatMonth(month)}: ${strings.visitCount(visitCount)}`}
        style={styles.month}
      >
        <Svg width={BAR_WIDTH} height={MAX_BAR_HEIGHT}>
          <Rect
            y={MAX_BAR_HEIGHT - height}
            width={BAR_WIDTH}
            height={height}
            rx={radius}
            fill={fill}
          />
        </Svg>
        <Text variant="small" color="textSecondary">
          {formatMonth(month, 'monthNarrow')}
        </Text>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="overline" color="textSecondary">
        {strings.monthStrip}
      </Text>
      <View style={styles.months}>{monthlyVisitCounts.map(renderMonth)}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  months: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  month: { flex: 1, alignItems: 'center', gap: 5 },
});
