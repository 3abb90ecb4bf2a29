import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { useSession } from '@/features/session';
import { useDiaryMutation, useDiaryQuery } from '@/lib/diary/hooks';
import { useIsOffline, usePlatform } from '@/lib/platform/hooks';
import {
  Banner,
  Button,
  LargeTitle,
  Screen,
  ScreenHeader,
  SettingsGroup,
  showErrorToast,
  Text,
} from '@/shared/components';
import { commonStrings } from '@/shared/constants/strings/common';
import { membershipStrings } from '@/shared/constants/strings/memberships';
import { getErrorMessage } from '@/shared/utils/errors';

import { useInvitesRefresh } from '../hooks/useInvitesRefresh';
import { createInvite, listOpenInvites } from '../services/invites';
import { InviteCard } from './InviteCard';
import { ManagedMemberGroup } from './ManagedMemberGroup';
import type { TreeWithMembers } from './MembersBoundary';
import { OpenLinkGroup } from './OpenLinkGroup';
import { OptOutRow } from './OptOutRow';

const strings = membershipStrings.invite;

export function OwnerView({ summary, members }: TreeWithMembers): ReactElement {
  const { tree } = summary;
  const { shareSheet } = usePlatform();
  const isSignedIn = useSession().token !== null;
  const isOffline = useIsOffline();
  const isConnected = isSignedIn && !isOffline;
  const refresh = useInvitesRefresh(tree.id, isConnected);
  const { data: invites = [] } = useDiaryQuery(['openInvites', tree.id], (diary) =>
    listOpenInvites(diary, tree.id),
  );
  const creation = useDiaryMutation((diary) => createInvite(diary, tree.id));
  const sharing = useMutation({
    mutationFn: (link: string) => shareSheet.shareLink(link, strings.shareTitle(tree.name)),
    onError: showErrorToast,
  });
  const url = invites.find((invite) => invite.url !== null)?.url ?? null;
  const owner = members.find((member) => member.role === 'owner');

  function renderMainButton(): ReactElement {
    if (!isSignedIn) {
      return <Button label={strings.signIn} onPress={() => router.push('/sign-in')} />;
    }
    if (url !== null) {
      return <Button label={strings.share} icon={Share} onPress={() => sharing.mutate(url)} />;
    }
    return (
      <Button
        label={strings.create}
        icon={Link}
        isLoading={creation.isPending}
        isDisabled={isOffline}
        onPress={creation.mutate}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader fallbackHref={`/tree/${tree.id}`} />}
      footer={
        <>
          {!isSignedIn && <Banner message={strings.guest} />}
          {isSignedIn && isOffline && <Banner icon={CloudOff} message={strings.offline} />}
          {isConnected && creation.error && (
            <Banner tone="danger" message={getErrorMessage(creation.error)} />
          )}
          {renderMainButton()}
        </>
      }
    >
      <LargeTitle title={strings.title} />
      <Text color="textSecondary">{strings.message}</Text>
      <InviteCard
        summary={summary}
        url={url}
        isLarge={invites.length === 0 && members.length <= 1}
      />
      {isConnected && refresh.isError && (
        <Banner
          tone="accent"
          message={strings.notRefreshed}
          action={{ label: commonStrings.tryAgain, onPress: refresh.refetch }}
        />
      )}
      <OpenLinkGroup
        invites={invites}
        isDisabled={!isConnected || creation.isPending}
        onCreate={url === null ? undefined : creation.mutate}
      />
      {members.length > 0 && <ManagedMemberGroup treeId={tree.id} members={members} />}
      {owner && (members.length > 1 || owner.isHiddenFromPublic) && (
        <SettingsGroup>
          <OptOutRow tree={tree} member={owner} />
        </SettingsGroup>
      )}
    </Screen>
  );
}
