import { type ReactElement, useState } from 'react';

import type { Tree } from '@/lib/db';
import { useDiaryMutation, useDiaryQuery } from '@/lib/diary/hooks';
import { useIsOffline } from '@/lib/platform/hooks';
import { showErrorToast } from '@/shared/components';

import { isOptOutQueued, setHiddenFromPublic } from '../services/memberMutations';
import type { Member } from '../services/members';
import { OptOutSwitch } from './OptOutSwitch';

export interface OptOutRowProps {
  tree: Tree;
  /** The user. */
  member: Member;
}

export function OptOutRow({ tree, member }: OptOutRowProps): ReactElement {
  const isOffline = useIsOffline();
  const change = useDiaryMutation(setHiddenFromPublic);
  const { data: isQueued = false } = useDiaryQuery(['isOptOutQueued', tree.id], (diary) =>
    isOptOutQueued(diary, tree.id),
  );
  // A native switch snaps back unless its value changes before the write has been read again.
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  if (pendingValue === member.isHiddenFromPublic) {
    setPendingValue(null);
  }

  function revertChoice(error: Error): void {
    setPendingValue(null);
    showErrorToast(error);
  }

  function saveChoice(isHiddenFromPublic: boolean): void {
    setPendingValue(isHiddenFromPublic);
    change.mutate({ treeId: tree.id, isHiddenFromPublic }, { onError: revertChoice });
  }

  return (
    <OptOutSwitch
      isTreePublic={tree.privacy === 'public'}
      isWaitingForNetwork={isQueued && isOffline}
      value={pendingValue ?? member.isHiddenFromPublic}
      onChange={saveChoice}
    />
  );
}
