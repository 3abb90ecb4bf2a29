import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UserAvatar } from '@/features/session';
import type { ApiSchemas } from '@/lib/api';
import { useDiary } from '@/lib/diary/hooks';
import { DisplayTitle, IconButton, Screen, ScreenHeader, Text } from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';
import { spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { useRefreshControl } from '@/shared/hooks/useRefreshControl';

import { FollowButton } from '../components/FollowButton';
import { loadNextPage, PagingFooter } from '../components/PagingFooter';
import { RemoteBoundary } from '../components/RemoteBoundary';
import { STORY_TILE_GAP, StoryTile } from '../components/StoryTile';
import { remoteQueryKeys, useRemoteQueryOptions } from '../hooks/remoteQuery';
import { useContentMenu } from '../hooks/useContentMenu';
import { fetchPersonPage, isNotFoundError } from '../services/publicContent';
import { getPersonName } from '../utils/personName';

const strings = storyStrings.person;

type PersonPage = ApiSchemas['PersonPage'];

function mergePages({ pages }: { pages: PersonPage[] }): PersonPage {
  return pages.reduce((merged, page) => ({
    ...page,
    stories: [...merged.stories, ...page.stories],
  }));
}

export function PersonScreen(): ReactElement {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const diary = useDiary();
  const menu = useContentMenu();
  const query = useInfiniteQuery({
    ...useRemoteQueryOptions(remoteQueryKeys.person(userId)),
    queryFn: ({ pageParam }) => fetchPersonPage(diary, userId, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: mergePages,
  });
  const refreshControl = useRefreshControl(() => query.refetch({ throwOnError: true }));
  const hasLargeText = useHasLargeText();
  const isSelf = userId === diary.userId;
  const person = isNotFoundError(query.error) ? undefined : query.data?.person;

  const menuButton = person && !isSelf && (
    <IconButton
      icon={Ellipsis}
      label={strings.menu(getPersonName(person))}
      onPress={() =>
        menu.openMenu({
          title: getPersonName(person),
          target: { targetType: 'person', targetId: person.id },
          author: person,
        })
      }
    />
  );

  return (
    <Screen
      layout="fixed"
      header={<ScreenHeader fallbackHref="/following" trailing={menuButton} />}
    >
      <RemoteBoundary
        query={query}
        notFound={{ title: strings.notFoundTitle, message: strings.notFoundMessage }}
      >
        {(page) => (
          <FlashList
            data={page.stories}
            numColumns={hasLargeText ? 1 : 2}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <StoryTile story={item} />}
            ListHeaderComponent={<PersonHeading page={page} isSelf={isSelf} />}
            ListFooterComponent={<PagingFooter query={query} />}
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() => loadNextPage(query)}
            refreshControl={refreshControl}
            contentContainerStyle={styles.grid}
          />
        )}
      </RemoteBoundary>
      {menu.sheets}
    </Screen>
  );
}

function PersonHeading({ page, isSelf }: { page: PersonPage; isSelf: boolean }): ReactElement {
  const { person, stories, nextCursor, isFollowed } = page;
  return (
    <View style={styles.heading}>
      <UserAvatar name={getPersonName(person)} avatarUrl={person.avatarUrl} size={80} />
      <DisplayTitle align="center" style={styles.name}>
        {getPersonName(person)}
      </DisplayTitle>
      <Text variant="caption" color="textSecondary" align="center">
        {strings.storyCount(stories.length, nextCursor !== null)}
      </Text>
      {!isSelf && (
        <FollowButton
          relation={{ kind: 'user', targetId: person.id }}
          isFollowedOnServer={isFollowed}
          style={styles.follow}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.screen - STORY_TILE_GAP / 2 },
  heading: { alignItems: 'center', paddingBottom: spacing.xl },
  name: { marginTop: spacing.md },
  follow: { minWidth: 180, marginTop: spacing.lg },
});
