import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TreeHero, TreeTopBar, useTopBarHeight, useTreeSummary } from '@/features/trees';
import { TimelineRow } from '@/features/visits';
import { useDiary } from '@/lib/diary/hooks';
import type { SheetAction } from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';
import { useRefreshControl } from '@/shared/hooks/useRefreshControl';
import { useTheme } from '@/shared/hooks/useTheme';

import { useContentMenu } from '../hooks/useContentMenu';
import { useShareStory } from '../hooks/useShareStory';
import type { StoryVisit } from '../types';
import { getVisitMenuContent, toDisplayVisit } from '../utils/storyVisits';
import { loadNextPage, PagingFooter } from './PagingFooter';
import type { LoadedStoryProps } from './StoryBoundary';
import { StoryOverview } from './StoryOverview';

const AnimatedTimeline = Animated.createAnimatedComponent(FlashList<StoryVisit>);

export function StoryPage({ story, query }: LoadedStoryProps): ReactElement {
  const { colors } = useTheme();
  const { userId } = useDiary();
  const insets = useSafeAreaInsets();
  const menu = useContentMenu();
  const shareStory = useShareStory();
  const isInDiary = Boolean(useTreeSummary(story.id).data);
  const refreshControl = useRefreshControl(
    () => query.refetch({ throwOnError: true }),
    useTopBarHeight(),
  );
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  const cover = story.visits[0]?.photos[0] ?? null;

  function openPhoto(photoId: string): void {
    router.push(`/s/${story.id}/photo?photoId=${photoId}`);
  }

  function openStoryMenu(): void {
    const actions: SheetAction[] = [
      {
        label: storyStrings.share.shareLink,
        icon: Share,
        onPress: () => shareStory(story.url, story.name),
      },
    ];
    if (isInDiary) {
      actions.push({
        label: storyStrings.story.openInDiary,
        icon: BookOpen,
        onPress: () => router.push(`/tree/${story.id}`),
      });
    }
    menu.openMenu({
      title: story.name,
      target: { targetType: 'story', targetId: story.id },
      author: story.credits.find(({ isOwner }) => isOwner),
      actions,
    });
  }

  function renderVisit({ item, index }: { item: StoryVisit; index: number }): ReactElement {
    const previousVisit = story.visits[index - 1];
    return (
      <TimelineRow
        entry={toDisplayVisit(item)}
        previousEntry={previousVisit && toDisplayVisit(previousVisit)}
        lat={story.location.lat}
        onOpenPhoto={openPhoto}
        onOpenMenu={
          item.author.id === userId ? undefined : () => menu.openMenu(getVisitMenuContent(item))
        }
      />
    );
  }

  return (
    <View style={[styles.page, { backgroundColor: colors.background }]}>
      <TreeTopBar
        title={story.name}
        hasCover={cover !== null}
        scrollY={scrollY}
        onOpenMenu={openStoryMenu}
      />
      <AnimatedTimeline
        data={story.visits}
        keyExtractor={({ id }) => id}
        renderItem={renderVisit}
        ListHeaderComponent={
          <>
            <TreeHero
              cover={cover}
              scrollY={scrollY}
              onOpenCover={() => cover && openPhoto(cover.id)}
            />
            <StoryOverview story={story} />
          </>
        }
        ListFooterComponent={<PagingFooter query={query} />}
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={2}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
      {menu.sheets}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
