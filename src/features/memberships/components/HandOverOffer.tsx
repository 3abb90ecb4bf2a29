import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';

import { SettingsGroup, SettingsRow } from '@/shared/components';
import { membershipStrings } from '@/shared/constants/strings/memberships';

import { useMembers } from '../hooks/useMembers';

export interface HandOverOfferProps {
  treeId: string;
  /** Called before the Hand over screen opens. */
  onAccept: () => void;
}

/** The alternative to deleting a tree that has keepers. */
export function HandOverOffer({ treeId, onAccept }: HandOverOfferProps): ReactElement | null {
  const { data: members = [] } = useMembers(treeId);

  function openHandOver(): void {
    onAccept();
    router.push(`/tree/${treeId}/hand-over`);
  }

  if (!members.some((member) => member.role === 'keeper')) {
    return null;
  }
  return (
    <SettingsGroup>
      <SettingsRow
        icon={KeyRound}
        label={membershipStrings.transfer.offer}
        onPress={openHandOver}
      />
    </SettingsGroup>
  );
}
