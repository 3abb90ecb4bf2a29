import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { useSession } from '@/features/session';
import { useIsOffline } from '@/lib/platform/hooks';
import { Banner } from '@/shared/components';
import { commonStrings } from '@/shared/constants/strings/common';
import { storyStrings } from '@/shared/constants/strings/stories';

import type { Feed } from '../hooks/useFeed';

const strings = storyStrings.feed;

export interface FeedBannerProps {
  query: Feed['query'];
}

/** Says why the feed on screen may be out of date. */
export function FeedBanner({ query }: FeedBannerProps): ReactElement | null {
  const { token } = useSession();
  const isOffline = useIsOffline();

  if (isOffline) {
    return <Banner icon={CloudOff} message={strings.offline} />;
  }
  if (token === null) {
    const action = { label: strings.signIn, onPress: () => router.push('/sign-in') };
    return <Banner tone="accent" message={strings.expired} action={action} />;
  }
  if (query.isError && !query.isFetchNextPageError) {
    const action = { label: commonStrings.tryAgain, onPress: () => void query.refetch() };
    return <Banner icon={CloudOff} message={strings.stale} action={action} />;
  }
  return null;
}
