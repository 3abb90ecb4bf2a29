import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/shared/components';
import { yearReviewStrings as strings } from '@/shared/constants/strings/yearReview';
import { spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { formatNumber } from '@/shared/utils/formatNumber';

import type { YearReview } from '../services/yearReview';

export interface YearFiguresProps {
  review: YearReview;
}

export function YearFigures({
  review: { treeCount, newTreeCount, visitCount },
}: YearFiguresProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const figures = [
    { value: formatNumber(treeCount), label: strings.treesMet(treeCount) },
    { value: formatNumber(newTreeCount), label: strings.newTrees },
    { value: formatNumber(visitCount), label: strings.visits(visitCount) },
  ];
  return (
    <Card style={hasLargeText ? styles.column : styles.row}>
      {figures.map(({ value, label }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={[styles.figure, !hasLargeText && styles.equalWidth]}
        >
          <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: 'row', paddingVertical: spacing.md, paddingHorizontal: spacing.sm },
  figure: { alignItems: 'center' },
  equalWidth: { flex: 1 },
});
