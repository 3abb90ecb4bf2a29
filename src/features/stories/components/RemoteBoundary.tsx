import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { useIsOffline } from '@/lib/platform/hooks';
import {
  OfflineView,
  QueryBoundary,
  type QueryBoundaryProps,
  StateView,
} from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';

import { isNotFoundError } from '../services/publicContent';

export interface RemoteBoundaryProps<Data> extends QueryBoundaryProps<Data> {
  notFound?: { title: string; message: string };
}

/** A `QueryBoundary` for the API, with offline and not-found states. A 404 hides loaded data. */
export function RemoteBoundary<Data>({ notFound, ...props }: RemoteBoundaryProps<Data>): ReactNode {
  const isOffline = useIsOffline();
  const treesAction = { label: storyStrings.goToTrees, onPress: () => router.dismissTo('/trees') };

  if (notFound && isNotFoundError(props.query.error)) {
    return <StateView icon={SearchX} {...notFound} action={treesAction} />;
  }
  if (props.query.data === undefined && isOffline) {
    return <OfflineView message={storyStrings.offlineMessage} />;
  }
  return <QueryBoundary {...props} />;
}
