import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { useDiaryQuery } from '@/lib/diary/hooks';
import { SettingsGroup, SettingsRow } from '@/shared/components';
import { membershipStrings } from '@/shared/constants/strings/memberships';

import { listSharedTrees } from '../services/members';

const strings = membershipStrings.transfer;

/** Offers to hand over each tree that its keepers would lose with the user's account. */
export function SharedTreeGroup(): ReactElement | null {
  const { data: sharedTrees = [] } = useDiaryQuery(['sharedTrees'], listSharedTrees);

  if (sharedTrees.length === 0) {
    return null;
  }
  return (
    <SettingsGroup title={strings.accountTitle} footnote={strings.accountFootnote}>
      {sharedTrees.map(({ id, name, keeperCount }) => (
        <SettingsRow
          key={id}
          icon={Users}
          label={name}
          description={strings.accountDetail(keeperCount)}
          onPress={() => router.push(`/tree/${id}/hand-over`)}
        />
      ))}
    </SettingsGroup>
  );
}
