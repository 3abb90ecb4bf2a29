import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsOffline } from '@/lib/platform/hooks';
import { Screen, ScreenHeader } from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';

import { type StoryQuery, useStory } from '../hooks/useStory';
import { isNotFoundError } from '../services/publicContent';
import type { Story } from '../types';
import { RemoteBoundary } from './RemoteBoundary';

const strings = storyStrings.story;

export interface LoadedStoryProps {
  story: Story;
  query: StoryQuery;
}

export interface StoryBoundaryProps {
  /** Replaces the whole screen, header included, while the story loads. */
  loadingScreen?: ReactNode;
  children: (props: LoadedStoryProps) => ReactNode;
}

/** Renders a screen for the route's story, and else says why there is none. */
export function StoryBoundary({ loadingScreen, children }: StoryBoundaryProps): ReactNode {
  const { treeId } = useLocalSearchParams<{ treeId: string }>();
  const query = useStory(treeId);
  const isOffline = useIsOffline();

  if (query.data !== undefined && !isNotFoundError(query.error)) {
    return children({ story: query.data, query });
  }
  if (loadingScreen !== undefined && query.isPending && !isOffline) {
    return loadingScreen;
  }
  return (
    <Screen layout="fixed" header={<ScreenHeader title={strings.title} />}>
      <RemoteBoundary
        query={query}
        notFound={{ title: strings.notFoundTitle, message: strings.notFoundMessage }}
      >
        {() => null}
      </RemoteBoundary>
    </Screen>
  );
}
