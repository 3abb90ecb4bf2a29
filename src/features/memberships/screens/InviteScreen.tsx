import type { ReactElement } from 'react';

import { canEditTree } from '@/features/trees';
import { useDiary } from '@/lib/diary/hooks';

import { KeeperView } from '../components/KeeperView';
import { MembersBoundary } from '../components/MembersBoundary';
import { OwnerView } from '../components/OwnerView';

export function InviteScreen(): ReactElement {
  const { userId } = useDiary();
  return (
    <MembersBoundary>
      {(content) =>
        canEditTree(userId, content.summary.tree) ? (
          <OwnerView {...content} />
        ) : (
          <KeeperView {...content} />
        )
      }
    </MembersBoundary>
  );
}
