import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoImage } from '@/features/photos';
import { useDiary } from '@/lib/diary/hooks';
import { storyStrings } from '@/shared/constants/strings/stories';
import { radii } from '@/shared/constants/theme';

import { remoteQueryKeys, useRemoteQueryOptions } from '../hooks/remoteQuery';
import { fetchFollows } from '../services/publicContent';
import type { StorySummary } from '../types';
import { FollowButton } from './FollowButton';
import { PersonRow } from './PersonRow';
import { ProfileRow } from './ProfileRow';
import { RemoteBoundary } from './RemoteBoundary';
import { RowList, RowListSkeleton } from './RowList';

const strings = storyStrings.follows;

function renderStory(story: StorySummary): ReactElement {
  return (
    <ProfileRow
      picture={<PhotoImage photo={story} style={styles.cover} />}
      name={story.name}
      details={story.species}
      onPress={() => router.push(`/s/${story.id}`)}
      trailing={
        <FollowButton
          relation={{ kind: 'tree', targetId: story.id }}
          rowName={story.name}
          isFollowedOnServer
        />
      }
    />
  );
}

export interface FollowListProps {
  kind: 'trees' | 'people';
}

/** An unfollowed row stays until the list loads again, so a slip can be undone. */
export function FollowList({ kind }: FollowListProps): ReactElement {
  const diary = useDiary();
  const query = useQuery({
    ...useRemoteQueryOptions(remoteQueryKeys.follows),
    queryFn: () => fetchFollows(diary),
  });

  return (
    <RemoteBoundary query={query} skeleton={<RowListSkeleton />}>
      {({ stories, people }) =>
        kind === 'trees' ? (
          <RowList
            key={kind}
            items={stories}
            empty={{
              icon: TreeDeciduous,
              title: strings.noTreesTitle,
              message: strings.noTreesMessage,
            }}
            renderRow={renderStory}
          />
        ) : (
          <RowList
            key={kind}
            items={people}
            empty={{ icon: Users, title: strings.noPeopleTitle, message: strings.noPeopleMessage }}
            renderRow={(person) => <PersonRow person={person} isFollowedOnServer />}
          />
        )
      }
    </RemoteBoundary>
  );
}

const styles = StyleSheet.create({
  cover: { width: 56, height: 56, borderRadius: radii.control },
});
