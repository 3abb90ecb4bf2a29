import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import type { Tree } from '@/lib/db';
import { usePlatform } from '@/lib/platform/hooks';
import { Banner, Button, LinkField } from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';

import { useShareStory } from '../hooks/useShareStory';
import { useStory } from '../hooks/useStory';
import { isNotFoundError } from '../services/publicContent';

const strings = storyStrings.share;

export interface StoryLinkActionsProps {
  /** A tree that the server knows to be public. */
  tree: Tree;
}

export function StoryLinkActions({ tree }: StoryLinkActionsProps): ReactElement {
  const { apiUrl } = usePlatform();
  const shareStory = useShareStory();
  const { data: story, error } = useStory(tree.id);
  // The API's host serves the story too, so the link can be sent without a connection.
  const url = story?.url ?? `${apiUrl}/s/${tree.id}`;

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
