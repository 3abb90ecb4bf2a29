import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';

import { IconButton, ScreenHeader } from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';

const strings = storyStrings.share;

export interface ShareHeaderProps {
  treeId: string;
  isPublished: boolean;
}

export function ShareHeader({ treeId, isPublished }: ShareHeaderProps): ReactElement {
  return (
    <ScreenHeader
      title={strings.title}
      fallbackHref={`/tree/${treeId}`}
      trailing={
        isPublished && (
          <IconButton
            icon={Eye}
            label={strings.openStory}
            onPress={() => router.push(`/s/${treeId}`)}
          />
        )
      }
    />
  );
}
