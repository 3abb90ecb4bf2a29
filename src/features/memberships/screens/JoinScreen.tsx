import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useSession } from '@/features/session';
import { useIsOffline, usePlatform } from '@/lib/platform/hooks';
import { OfflineView, QueryBoundary, Screen, ScreenHeader } from '@/shared/components';
import { membershipStrings } from '@/shared/constants/strings/memberships';

import { InvalidInviteView } from '../components/InvalidInviteView';
import { JoinForm } from '../components/JoinForm';
import { useIsSwitchingAccount } from '../hooks/useIsSwitchingAccount';
import { fetchInvitePreview, isInvalidInviteError } from '../services/join';

const strings = membershipStrings.join;

export function JoinScreen(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  const platform = usePlatform();
  const session = useSession();
  const isOffline = useIsOffline();
  const isSwitchingAccount = useIsSwitchingAccount();
  const viewerId = session.token === null ? null : session.account?.id;
  const preview = useQuery({
    queryKey: ['invitePreview', token, viewerId],
    queryFn: () => fetchInvitePreview(platform, token),
    enabled: !isOffline && !isSwitchingAccount,
  });

  if (isInvalidInviteError(preview.error)) {
    return <InvalidInviteView />;
  }
  if (preview.data) {
    return <JoinForm token={token} preview={preview.data} />;
  }
  return (
    <Screen layout="fixed" header={<ScreenHeader title={strings.title} leading="close" />}>
      {isOffline ? (
        <OfflineView message={strings.offlineMessage} />
      ) : (
        <QueryBoundary query={preview}>{() => null}</QueryBoundary>
      )}
    </Screen>
  );
}
