import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';

import type { Diary } from '@/lib/diary';
import { useDiary, useDiaryQuery } from '@/lib/diary/hooks';
import { useIsOffline } from '@/lib/platform/hooks';
import {
  Banner,
  LargeTitle,
  Screen,
  ScreenHeader,
  SettingsGroup,
  SettingsRow,
  Text,
} from '@/shared/components';
import { membershipStrings } from '@/shared/constants/strings/memberships';

import { removeMember } from '../services/memberMutations';
import { countUnsentPhotos } from '../services/members';
import { getOwnerName } from '../utils/getOwnerName';
import { MemberGroup } from './MemberGroup';
import type { TreeWithMembers } from './MembersBoundary';
import { OptOutRow } from './OptOutRow';
import { RequestSheet } from './RequestSheet';

const { members: strings, leave } = membershipStrings;

export function KeeperView({ summary: { tree }, members }: TreeWithMembers): ReactElement {
  const { userId } = useDiary();
  const isOffline = useIsOffline();
  const [isLeaving, setIsLeaving] = useState(false);
  const { data: unsentPhotoCount = 0 } = useDiaryQuery(['unsentPhotoCount', tree.id], (diary) =>
    countUnsentPhotos(diary, tree.id),
  );
  const ownMember = members.find((member) => member.userId === userId);

  async function leaveTree(diary: Diary): Promise<void> {
    await removeMember(diary, { treeId: tree.id, userId });
    router.dismissTo('/trees');
  }

  return (
    <Screen header={<ScreenHeader title={tree.name} fallbackHref={`/tree/${tree.id}`} />}>
      <LargeTitle title={strings.title} />
      <Text color="textSecondary">{strings.keeperMessage(getOwnerName(members))}</Text>
      <MemberGroup members={members} />
      <SettingsGroup>
        {ownMember && <OptOutRow tree={tree} member={ownMember} />}
        <SettingsRow
          icon={LogOut}
          label={leave.action}
          trailing={null}
          isDestructive
          isDisabled={isOffline}
          onPress={() => setIsLeaving(true)}
        />
      </SettingsGroup>
      {isOffline && <Banner icon={CloudOff} message={strings.offline} />}
      <RequestSheet
        title={leave.title}
        message={leave.message}
        confirmLabel={leave.confirm}
        successMessage={leave.done}
        isDestructive
        sendRequest={leaveTree}
        isOpen={isLeaving}
        onClose={() => setIsLeaving(false)}
      >
        {unsentPhotoCount > 0 && (
          <Banner tone="accent" message={leave.waitingPhotos(unsentPhotoCount)} />
        )}
      </RequestSheet>
    </Screen>
  );
}
