import KeyRound from 'lucide-react-native/icons/key-round';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactElement, useState } from 'react';

import { ActionSheet } from '@/shared/components';
import { membershipStrings } from '@/shared/constants/strings/memberships';

import { removeMember } from '../services/memberMutations';
import type { Member } from '../services/members';
import { MemberGroup } from './MemberGroup';
import { RequestSheet } from './RequestSheet';
import { TransferSheet } from './TransferSheet';

const { removal, transfer } = membershipStrings;

export interface ManagedMemberGroupProps {
  treeId: string;
  members: Member[];
}

/** The members as the owner sees them: a keeper can be removed or made the owner. */
export function ManagedMemberGroup({ treeId, members }: ManagedMemberGroupProps): ReactElement {
  const [keeper, setKeeper] = useState<Member | null>(null);
  const [openSheet, setOpenSheet] = useState<'menu' | 'removal' | 'transfer' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function openMenu(member: Member): void {
    setKeeper(member);
    setOpenSheet('menu');
  }

  return (
    <>
      <MemberGroup members={members} onMemberPress={openMenu} />
      {keeper !== null && (
        <>
          <ActionSheet
            title={keeper.name}
            isOpen={openSheet === 'menu'}
            onClose={closeSheet}
            actions={[
              { label: transfer.action, icon: KeyRound, onPress: () => setOpenSheet('transfer') },
              {
                label: removal.action,
                icon: UserMinus,
                isDestructive: true,
                onPress: () => setOpenSheet('removal'),
              },
            ]}
          />
          <TransferSheet
            treeId={treeId}
            keeper={keeper}
            isOpen={openSheet === 'transfer'}
            onClose={closeSheet}
          />
          <RequestSheet
            title={removal.title(keeper.name)}
            message={removal.message}
            confirmLabel={removal.confirm}
            successMessage={removal.done(keeper.name)}
            isDestructive
            sendRequest={(diary) => removeMember(diary, { treeId, userId: keeper.userId })}
            isOpen={openSheet === 'removal'}
            onClose={closeSheet}
          />
        </>
      )}
    </>
  );
}
