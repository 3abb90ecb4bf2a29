import { FlashList } from '@shopify/flash-list';
import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Sprout from 'lucide-react-native/icons/sprout';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDiaryQuery } from '@/lib/diary/hooks';
import { useDiaryPages } from '@/lib/diary/useDiaryPages';
import { useNow } from '@/lib/platform/useNow';
import { usePreference } from '@/lib/preferences/hooks';
import { IconButton, LargeTitle, QueryBoundary, Screen, StateView } from '@/shared/components';
import { treeStrings } from '@/shared/constants/strings/trees';
import { spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { useRefreshControl } from '@/shared/hooks/useRefreshControl';

import { DraftBanner } from '../components/DraftBanner';
import { SortOrderChips } from '../components/SortOrderChips';
import { TREE_CARD_GAP, TreeCard, TreeCardSkeleton } from '../components/TreeCard';
import { countTrees, listSortedTrees } from '../services/treeList';

const strings = treeStrings.list;
const SKELETON_CARD_COUNT = 6;

export interface TreeListScreenProps {
  /** Icon buttons before the add button. */
  headerActions?: ReactNode;
  /** Shown under the title. */
  banner?: ReactNode;
  /** Turns on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

export function TreeListScreen({
  headerActions,
  banner,
  onRefresh,
}: TreeListScreenProps): ReactElement {
  const now = useNow();
  const sortOrder = usePreference('treeSortOrder');
  const pages = useDiaryPages(['treeList', sortOrder], (diary, range) =>
    listSortedTrees(diary, sortOrder, range),
  );
  const [loadedSortOrder, setLoadedSortOrder] = useState(sortOrder);
  if (loadedSortOrder !== sortOrder && !pages.isPlaceholderData) {
    setLoadedSortOrder(sortOrder);
  }
  const { data: counts } = useDiaryQuery(['treeCounts', now], countTrees, {
    placeholderData: keepPreviousData,
  });
  const refreshControl = useRefreshControl(onRefresh);
  const hasLargeText = useHasLargeText();
  const columnCount = hasLargeText ? 1 : 2;
  const isEmpty = pages.data?.length === 0;
  const isHeaderInList = hasLargeText && pages.data !== undefined && !isEmpty;
  const subtitle = counts ? strings.subtitle(counts.treeCount, counts.dueCount) : '\u00a0';
  const openAddTree = (): void => router.push('/add');

  const header = (
    <View style={[styles.header, isHeaderInList && styles.headerInList]}>
      <LargeTitle
        title={strings.title}
        subtitle={isEmpty ? undefined : subtitle}
        trailing={
          <>
            {headerActions}
            {!isEmpty && (
              <IconButton icon={Plus} label={strings.add} variant="primary" onPress={openAddTree} />
            )}
          </>
        }
      />
      {banner}
      <DraftBanner />
      {!isEmpty && <SortOrderChips />}
    </View>
  );

  const skeleton = (
    <View style={[styles.grid, styles.skeletonGrid]}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <View key={index} style={styles.skeletonCell}>
          <TreeCardSkeleton />
        </View>
      ))}
    </View>
  );

  return (
    <Screen isTab layout="fixed" header={!isHeaderInList && header}>
      <QueryBoundary query={pages} skeleton={skeleton}>
        {(summaries) =>
          isEmpty ? (
            <StateView
              icon={Sprout}
              title={strings.emptyTitle}
              message={strings.emptyMessage}
              action={{ label: strings.add, icon: Plus, onPress: openAddTree }}
              secondaryAction={{ label: strings.import, onPress: () => router.push('/import') }}
            />
          ) : (
            <FlashList
              // A new order starts at the top.
              key={loadedSortOrder}
              data={summaries}
              numColumns={columnCount}
              keyExtractor={({ tree }) => tree.id}
              renderItem={({ item }) => (
                <TreeCard
                  summary={item}
                  currentYear={now.getFullYear()}
                  isFullWidth={columnCount === 1}
                />
              )}
              ListHeaderComponent={isHeaderInList ? header : null}
              maintainVisibleContentPosition={{ disabled: true }}
              onEndReached={pages.loadNextPage}
              onEndReachedThreshold={2}
              refreshControl={refreshControl}
              contentContainerStyle={styles.grid}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  headerInList: { paddingHorizontal: TREE_CARD_GAP / 2 },
  grid: { paddingTop: spacing.xs, paddingHorizontal: spacing.screen - TREE_CARD_GAP / 2 },
  skeletonGrid: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { width: '50%' },
});
