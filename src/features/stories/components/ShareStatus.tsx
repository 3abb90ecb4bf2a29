import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useSession } from '@/features/session';
import { syncStatusStore } from '@/features/sync';
import { useIsOffline } from '@/lib/platform/hooks';
import { Banner } from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';

import type { SharePreview } from '../services/sharePreview';

const strings = storyStrings.share;

export interface ShareStatusProps {
  preview: SharePreview;
}

/** Says what of the preview the server does not have yet. */
export function ShareStatus({ preview }: ShareStatusProps): ReactElement | null {
  const { token } = useSession();
  const isOffline = useIsOffline();
  const hasSyncProblem = useStore(syncStatusStore, ({ problem }) => problem !== null);
  const { tree, isPending, waitingPhotoCount } = preview;

  if (isPending && (isOffline || hasSyncProblem || token === null)) {
    const signInAction = { label: strings.signInAgain, onPress: () => router.push('/sign-in') };
    return (
      <Banner
        tone="accent"
        icon={Clock}
        message={strings.pending}
        action={token === null ? signInAction : undefined}
      />
    );
  }
  if (isPending) {
    return <Banner icon={CloudUpload} message={strings.saving} />;
  }
  if (tree.privacy === 'public' && waitingPhotoCount > 0) {
    return <Banner icon={CloudUpload} message={strings.waitingPhotos(waitingPhotoCount)} />;
  }
  return null;
}
