import type { ReactElement } from 'react';

import { TreePageSkeleton } from '@/features/trees';

import { StoryBoundary } from '../components/StoryBoundary';
import { StoryPage } from '../components/StoryPage';

export function StoryScreen(): ReactElement {
  return (
    <StoryBoundary loadingScreen={<TreePageSkeleton />}>
      {(props) => <StoryPage {...props} />}
    </StoryBoundary>
  );
}
