import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useDiaryHandover } from '@/features/account';
import { getTreeSummary, MissingTreeView, type TreeSummary } from '@/features/trees';
import { useDiaryQuery } from '@/lib/diary/hooks';
import { QueryBoundary, Screen, ScreenHeader } from '@/shared/components';

import { useIsSwitchingAccount } from '../hooks/useIsSwitchingAccount';
import { listMembers, type Member } from '../services/members';

export interface TreeWithMembers {
  summary: TreeSummary;
  members: Member[];
}

export interface MembersBoundaryProps {
  children: (content: TreeWithMembers) => ReactNode;
}

/** Renders a screen for the route's tree and its members, or the state that prevents it. */
export function MembersBoundary({ children }: MembersBoundaryProps): ReactNode {
  const { treeId } = useLocalSearchParams<{ treeId: string }>();
  const isSwitchingAccount = useIsSwitchingAccount();
  // After a guest signs in, the tree is missing until it has moved to the account's diary.
  const { isRunning: isMovingTrees } = useDiaryHandover();
  const query = useDiaryQuery(
    ['treeWithMembers', treeId, isSwitchingAccount],
    async (diary) => {
      const summary = await getTreeSummary(diary, treeId);
      return summary && { summary, members: await listMembers(diary, treeId) };
    },
    { enabled: !isSwitchingAccount && !isMovingTrees },
  );

  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen layout="fixed" header={<ScreenHeader fallbackHref="/trees" />}>
      <QueryBoundary query={query}>{() => <MissingTreeView />}</QueryBoundary>
    </Screen>
  );
}
