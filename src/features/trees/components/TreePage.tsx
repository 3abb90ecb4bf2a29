import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { TimelineRow, type TimelineVisit, useVisitMenu } from '@/features/visits';
import type { DiaryPages } from '@/lib/diary/useDiaryPages';
import { spacing } from '@/shared/constants/theme';
import { useRefreshControl } from '@/shared/hooks/useRefreshControl';
import { useTheme } from '@/shared/hooks/useTheme';

import { useScrollToVisit } from '../hooks/useScrollToVisit';
import type { TreeSummary } from '../services/treeSummaries';
import { RevisitBar } from './RevisitBar';
import { TreeHero } from './TreeHero';
import { TreeMenu } from './TreeMenu';
import { TreeOverview } from './TreeOverview';
import type { TreePageSlots } from './treePageSlots';
import { TreeTopBar, useTopBarHeight } from './TreeTopBar';

const AnimatedTimeline = Animated.createAnimatedComponent(FlashList<TimelineVisit>);

export interface TreePageProps {
  summary: TreeSummary;
  visitDays: string[];
  timeline: DiaryPages<TimelineVisit>;
  visitId: string | undefined;
  slots: TreePageSlots;
}

export function TreePage({
  summary,
  visitDays,
  timeline,
  visitId,
  slots,
}: TreePageProps): ReactElement {
  const { tree, cover } = summary;
  const { colors } = useTheme();
  const topBarHeight = useTopBarHeight();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const visitMenu = useVisitMenu({ tree, getExtraActions: slots.getVisitMenuActions });
  const refreshControl = useRefreshControl(slots.onRefresh, topBarHeight);
  const scrollToVisitProps = useScrollToVisit(timeline, visitId, topBarHeight);
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));

  return (
    <View style={[styles.page, { backgroundColor: colors.background }]}>
      <TreeTopBar
        title={tree.name}
        hasCover={cover !== null}
        scrollY={scrollY}
        onOpenMenu={() => setIsMenuOpen(true)}
      />
      <AnimatedTimeline
        {...scrollToVisitProps}
        data={timeline.data}
        keyExtractor={({ visit }) => visit.id}
        renderItem={({ item, index }) => (
          <TimelineRow
            entry={item}
            previousEntry={timeline.data?.[index - 1]}
            lat={tree.lat}
            status={slots.renderVisitStatus?.(item)}
            onOpenPhoto={(photoId) => router.push(`/visit/${item.visit.id}?photoId=${photoId}`)}
            onOpenMenu={visitMenu.getOpenHandler({ entry: item })}
          />
        )}
        ListHeaderComponent={
          <>
            <TreeHero
              cover={cover}
              scrollY={scrollY}
              onOpenCover={() => cover && router.push(`/visit/${cover.visitId}`)}
            />
            <TreeOverview
              summary={summary}
              visitDays={visitDays}
              actions={slots.actions}
              renderSection={slots.renderSection}
            />
          </>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        onEndReached={timeline.loadNextPage}
        onEndReachedThreshold={2}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
      />
      <RevisitBar summary={summary} />
      <TreeMenu
        summary={summary}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        getMenuActions={slots.getMenuActions}
        renderDeleteContent={slots.renderDeleteContent}
      />
      {visitMenu.sheets}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  list: { paddingBottom: spacing.xl },
});
