import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDiaryPages } from '@/lib/diary/useDiaryPages';
import { Skeleton, Text } from '@/shared/components';
import { yearReviewStrings } from '@/shared/constants/strings/yearReview';
import { radii, spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';

import type { YearReview } from '../services/yearReview';
import { listYearTrees } from '../services/yearTrees';
import { Collage, COLLAGE_ASPECT_RATIO } from './Collage';
import { MonthStrip } from './MonthStrip';
import { MostVisitedCard } from './MostVisitedCard';
import { YearFigures } from './YearFigures';
import { TILE_GAP, YearTreeTile } from './YearTreeTile';

/** The heights of the figures, the month strip and the most visited tree. */
const SKELETON_HEIGHTS = [80, 141, 108];

export interface YearReviewListProps {
  review: YearReview;
  header: ReactNode;
}

export function YearReviewList({ review, header }: YearReviewListProps): ReactElement {
  const columnCount = useHasLargeText() ? 2 : 3;
  const pages = useDiaryPages(['yearTrees', review.year], (diary, range) =>
    listYearTrees(diary, review.year, range),
  );

  const summary = (
    <View style={styles.summary}>
      {header}
      <Collage photos={review.collagePhotos} />
      <YearFigures review={review} />
      <MonthStrip review={review} />
      <MostVisitedCard tree={review.mostVisitedTree} />
      <Text role="heading" variant="title" style={styles.heading}>
        {yearReviewStrings.allTrees}
      </Text>
    </View>
  );

  return (
    <FlashList
      data={pages.data}
      numColumns={columnCount}
      keyExtractor={(tree) => tree.id}
      renderItem={({ item }) => <YearTreeTile tree={item} />}
      ListHeaderComponent={summary}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={pages.loadNextPage}
      contentContainerStyle={styles.list}
    />
  );
}

export function YearReviewSkeleton(): ReactElement {
  return (
    <View style={styles.list}>
      <View style={styles.summary}>
        <Skeleton style={[styles.skeleton, { aspectRatio: COLLAGE_ASPECT_RATIO }]} />
        {SKELETON_HEIGHTS.map((height) => (
          <Skeleton key={height} style={[styles.skeleton, { height }]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.xs, paddingHorizontal: spacing.screen - TILE_GAP / 2 },
  summary: { gap: spacing.md, paddingHorizontal: TILE_GAP / 2 },
  heading: { paddingVertical: spacing.md },
  skeleton: { borderRadius: radii.card },
});
