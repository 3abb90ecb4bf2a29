import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import Sprout from 'lucide-react-native/icons/sprout';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/features/session';
import { IconButton, LargeTitle, Screen, StateView } from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';
import { spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { useRefreshControl } from '@/shared/hooks/useRefreshControl';

import { FeedBanner } from '../components/FeedBanner';
import { FeedCard, FeedCardSkeleton } from '../components/FeedCard';
import { loadNextPage, PagingFooter } from '../components/PagingFooter';
import { RemoteBoundary } from '../components/RemoteBoundary';
import { SignedOutView } from '../components/SignedOutView';
import { useContentMenu } from '../hooks/useContentMenu';
import { type Feed, useFeed } from '../hooks/useFeed';
import type { FeedItem } from '../types';
import { getPersonName } from '../utils/personName';
import { getVisitMenuContent } from '../utils/storyVisits';

const strings = storyStrings.feed;

export function FeedScreen(): ReactElement {
  const isSignedIn = useSession().token !== null;
  const { query, items } = useFeed();
  const hasLargeText = useHasLargeText();
  const hasItems = items !== undefined && items.length > 0;
  const isHeaderInList = hasLargeText && hasItems;

  const header = (
    <View style={styles.header}>
      <LargeTitle
        title={strings.title}
        subtitle={isSignedIn || hasItems ? strings.subtitle : undefined}
        trailing={
          isSignedIn && (
            <IconButton
              icon={Users}
              label={strings.manage}
              variant="paper"
              onPress={() => router.push('/follows')}
            />
          )
        }
      />
      {items !== undefined && <FeedBanner query={query} />}
    </View>
  );

  return (
    <Screen isTab layout="fixed" header={!isHeaderInList && header}>
      {!isSignedIn && !hasItems ? (
        <SignedOutView />
      ) : (
        <RemoteBoundary
          query={{ data: items, error: query.error, refetch: query.refetch }}
          skeleton={<FeedCardSkeleton />}
        >
          {(loadedItems) =>
            hasItems ? (
              <FeedList query={query} items={loadedItems} header={isHeaderInList ? header : null} />
            ) : (
              <StateView
                icon={Sprout}
                title={strings.emptyTitle}
                message={strings.emptyMessage}
                action={{ label: strings.shareOwn, onPress: () => router.navigate('/trees') }}
              />
            )
          }
        </RemoteBoundary>
      )}
    </Screen>
  );
}

interface FeedListProps extends Feed {
  header: ReactElement | null;
}

function FeedList({ query, items, header }: FeedListProps): ReactElement {
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  const menu = useContentMenu();
  const refreshControl = useRefreshControl(() => query.refetch());
  useScrollToTop(listRef);

  function openMenu(item: FeedItem): void {
    const { story, author } = item;
    const actions = [
      {
        label: storyStrings.story.openStory,
        icon: TreeDeciduous,
        onPress: () => router.push(`/s/${story.id}`),
      },
      {
        label: strings.openPerson(getPersonName(author)),
        icon: User,
        onPress: () => router.push(`/person/${author.id}`),
      },
    ];
    menu.openMenu({ ...getVisitMenuContent(item), title: story.name, actions });
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <FeedCard item={item} onOpenMenu={() => openMenu(item)} />}
        ListHeaderComponent={header}
        ListFooterComponent={<PagingFooter query={query} endMessage={strings.end} />}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={2}
        refreshControl={refreshControl}
      />
      {menu.sheets}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
