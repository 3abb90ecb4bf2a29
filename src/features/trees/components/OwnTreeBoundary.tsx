import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useDiary } from '@/lib/diary/hooks';
import { QueryBoundary, Screen, ScreenHeader, StateView } from '@/shared/components';
import { treeStrings } from '@/shared/constants/strings/trees';
import { useGoBack } from '@/shared/hooks/useGoBack';

import { useTreeSummary } from '../hooks/useTreeSummary';
import type { TreeSummary } from '../services/treeSummaries';
import { canEditTree } from '../utils/treePermissions';
import { MissingTreeView } from './MissingTreeView';

const strings = treeStrings.notOwner;

export interface OwnTreeBoundaryProps {
  title: string;
  children: (summary: TreeSummary) => ReactNode;
}

/** Renders a screen for the route's tree if the user owns it, and else says why not. */
export function OwnTreeBoundary({ title, children }: OwnTreeBoundaryProps): ReactNode {
  const { treeId } = useLocalSearchParams<{ treeId: string }>();
  const { userId } = useDiary();
  const goBack = useGoBack(`/tree/${treeId}`);
  const query = useTreeSummary(treeId);
  if (query.data && canEditTree(userId, query.data.tree)) {
    return children(query.data);
  }
  return (
    <Screen layout="fixed" header={<ScreenHeader title={title} leading="close" />}>
      <QueryBoundary query={query}>
        {(summary) =>
          summary === null ? (
            <MissingTreeView />
          ) : (
            <StateView
              icon={Lock}
              title={strings.title}
              message={strings.message}
              action={{ label: strings.action, onPress: goBack }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
