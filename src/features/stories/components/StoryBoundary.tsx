import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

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
  skeleton?: ReactNode;
  children: (props: LoadedStoryProps) => ReactNode;
}

/** Renders a screen for the route's story, and else says why there is none. */
export function StoryBoundary({ skeleton, children }: StoryBoundaryProps): ReactNode {
  const { treeId } = useLocalSearchParams<{ treeId: string }>();
  const query = useStory(treeId);

  if (query.data !== undefined && !isNotFoundError(query.error)) {
    return children({ story: query.data, query });
  }
  return (
    <Screen layout="fixed" header={<ScreenHeader title={strings.title} />}>
      <RemoteBoundary
        query={query}
        skeleton={skeleton}
        notFound={{ title: strings.notFoundTitle, message: strings.notFoundMessage }}
      >
        {() => null}
      </RemoteBoundary>
    </Screen>
  );
}
