import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { canEditTree } from '@/features/trees';
import { useDiary } from '@/lib/diary/hooks';
import { LargeTitle, Screen, ScreenHeader, StateView, Text } from '@/shared/components';
import { commonStrings } from '@/shared/constants/strings/common';
import { membershipStrings } from '@/shared/constants/strings/memberships';
import { useGoBack } from '@/shared/hooks/useGoBack';

import type { Member } from '../services/members';
import { getOwnerName } from '../utils/getOwnerName';
import { MemberGroup } from './MemberGroup';
import type { TreeWithMembers } from './MembersBoundary';
import { TransferSheet } from './TransferSheet';

const strings = membershipStrings.transfer;

export function HandOverView({ summary: { tree }, members }: TreeWithMembers): ReactElement {
  const isOwner = canEditTree(useDiary().userId, tree);
  const goBack = useGoBack(`/tree/${tree.id}`);
  const [selection, setSelection] = useState<{ keeper: Member; isOpen: boolean } | null>(null);
  const keepers = members.filter((member) => member.role === 'keeper');
  const header = <ScreenHeader title={tree.name} onLeadingPress={goBack} />;

  if (!isOwner) {
    return (
      <Screen layout="fixed" header={header}>
        <StateView
          icon={KeyRound}
          title={strings.notOwnerTitle(getOwnerName(members))}
          message={strings.notOwnerMessage}
          action={{ label: commonStrings.done, onPress: goBack }}
        />
      </Screen>
    );
  }
  if (keepers.length === 0) {
    return (
      <Screen layout="fixed" header={header}>
        <StateView
          icon={Users}
          title={strings.noKeepersTitle}
          message={strings.noKeepersMessage}
          action={{
            label: membershipStrings.invite.title,
            onPress: () => router.replace(`/tree/${tree.id}/invite`),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <LargeTitle title={strings.screenTitle} />
      <Text color="textSecondary">{strings.screenMessage}</Text>
      <MemberGroup
        members={keepers}
        onMemberPress={(keeper) => setSelection({ keeper, isOpen: true })}
      />
      {selection && (
        <TransferSheet
          {...selection}
          treeId={tree.id}
          onClose={() => setSelection({ ...selection, isOpen: false })}
        />
      )}
    </Screen>
  );
}
