import type { ReactElement } from 'react';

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

  return (
    <OptOutSwitch
      isTreePublic={tree.privacy === 'public'}
      isWaitingForNetwork={isQueued && isOffline}
      value={member.isHiddenFromPublic}
      onChange={(isHiddenFromPublic) =>
        change.mutate({ treeId: tree.id, isHiddenFromPublic }, { onError: showErrorToast })
      }
    />
  );
}
