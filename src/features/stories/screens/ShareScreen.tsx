import { useLocalSearchParams } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { useDiaryHandover } from '@/features/account';
import { canEditTree, MissingTreeView } from '@/features/trees';
import { useDiary, useDiaryQuery } from '@/lib/diary/hooks';
import { Banner, QueryBoundary, Screen, StateView } from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';
import { useGoBack } from '@/shared/hooks/useGoBack';

import { PrivacyEditor } from '../components/PrivacyEditor';
import { ShareHeader } from '../components/ShareHeader';
import { SharePreviewCard } from '../components/SharePreviewCard';
import { StoryLinkActions } from '../components/StoryLinkActions';
import { getSharePreview } from '../services/sharePreview';

const strings = storyStrings.share;

export function ShareScreen(): ReactElement {
  const { treeId } = useLocalSearchParams<{ treeId: string }>();
  const { userId } = useDiary();
  const goBack = useGoBack(`/tree/${treeId}`);
  const handover = useDiaryHandover();
  const { data, error, refetch } = useDiaryQuery(['sharePreview', treeId], (diary) =>
    getSharePreview(diary, treeId),
  );
  // A guest who has just signed in has no trees until the handover has moved them.
  const preview = data === null && handover.isRunning ? undefined : data;

  if (preview && canEditTree(userId, preview.tree)) {
    return <PrivacyEditor preview={preview} />;
  }
  if (preview?.tree.privacy === 'public') {
    return (
      <Screen
        header={<ShareHeader treeId={treeId} isPublished />}
        footer={<StoryLinkActions tree={preview.tree} />}
      >
        <SharePreviewCard preview={preview} isExact={preview.tree.exactLocation} />
        <Banner icon={Globe} message={strings.keeperPublic} />
      </Screen>
    );
  }
  return (
    <Screen layout="fixed" header={<ShareHeader treeId={treeId} isPublished={false} />}>
      <QueryBoundary query={{ data: preview, error, refetch }}>
        {(loadedPreview) =>
          loadedPreview === null ? (
            <MissingTreeView />
          ) : (
            <StateView
              icon={Lock}
              title={strings.keeperPrivateTitle}
              message={strings.keeperPrivateMessage}
              action={{ label: strings.backToTree, onPress: goBack }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
