import { useQuery } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import type { Tree } from '@/lib/db';
import { useDiary } from '@/lib/diary/hooks';
import { Banner, Button, LinkField } from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';

import { remoteQueryKeys, useRemoteQueryOptions } from '../hooks/remoteQuery';
import { useShareStory } from '../hooks/useShareStory';
import { fetchStory, isNotFoundError } from '../services/publicContent';

const strings = storyStrings.share;

export interface StoryLinkActionsProps {
  /** A tree that the server knows to be public. */
  tree: Tree;
}

export function StoryLinkActions({ tree }: StoryLinkActionsProps): ReactElement {
  const diary = useDiary();
  const shareStory = useShareStory();
  const { data: story, error } = useQuery({
    ...useRemoteQueryOptions(remoteQueryKeys.link(tree.id)),
    queryFn: () => fetchStory(diary, tree.id),
  });
  // The API's host serves the story too, so the link can be sent without a connection.
  const url = story?.url ?? `${diary.platform.apiUrl}/s/${tree.id}`;

  if (isNotFoundError(error)) {
    return <Banner tone="accent" message={strings.withheld} />;
  }
  return (
    <>
      <LinkField url={url} />
      <Button label={strings.shareLink} icon={Share} onPress={() => shareStory(url, tree.name)} />
    </>
  );
}
