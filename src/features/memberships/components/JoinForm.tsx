import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useState } from 'react';

import { useSession } from '@/features/session';
import { useDiaryMutation } from '@/lib/diary/hooks';
import { useIsOffline } from '@/lib/platform/hooks';
import {
  Banner,
  Button,
  Screen,
  ScreenHeader,
  SettingsGroup,
  showToast,
  Text,
} from '@/shared/components';
import { membershipStrings } from '@/shared/constants/strings/memberships';
import { getErrorMessage } from '@/shared/utils/errors';
import { formatInstant } from '@/shared/utils/formatDate';

import {
  acceptInvite,
  type InvitePreview,
  isInvalidInviteError,
  pullTreeIfMissing,
} from '../services/join';
import { InvalidInviteView } from './InvalidInviteView';
import { InvitePreviewHeading } from './InvitePreviewHeading';
import { OptOutSwitch } from './OptOutSwitch';

const strings = membershipStrings.join;

export interface JoinFormProps {
  token: string;
  preview: InvitePreview;
}

export function JoinForm({ token, preview }: JoinFormProps): ReactElement {
  const { treeId, isMember, isPublic, expiresAt } = preview;
  const isSignedIn = useSession().token !== null;
  const isBlockedOffline = useIsOffline() && !isMember;
  const [isHiddenFromPublic, setIsHiddenFromPublic] = useState<boolean>();
  const joining = useDiaryMutation(async (diary) => {
    if (isMember) {
      await pullTreeIfMissing(diary, treeId);
    } else {
      await acceptInvite(diary, { token, isHiddenFromPublic });
      showToast(strings.done);
    }
  });

  function openTree(): void {
    joining.mutate(undefined, { onSuccess: () => router.replace(`/tree/${treeId}`) });
  }

  if (isInvalidInviteError(joining.error)) {
    return <InvalidInviteView />;
  }
  return (
    <Screen
      header={<ScreenHeader title={strings.title} leading="close" />}
      footer={
        <>
          {isBlockedOffline && <Banner icon={CloudOff} message={strings.offline} />}
          {joining.error && <Banner tone="danger" message={getErrorMessage(joining.error)} />}
          {isSignedIn ? (
            <Button
              label={isMember ? strings.open : strings.accept}
              isLoading={joining.isPending}
              isDisabled={isBlockedOffline}
              onPress={openTree}
            />
          ) : (
            <Button label={strings.signIn} onPress={() => router.push('/sign-in')} />
          )}
        </>
      }
    >
      <InvitePreviewHeading preview={preview} />
      {!isMember && (
        <>
          <Text color="textSecondary" align="center">
            {strings.message}
          </Text>
          {isSignedIn && (
            <SettingsGroup>
              <OptOutSwitch
                isTreePublic={isPublic}
                value={isHiddenFromPublic ?? false}
                onChange={setIsHiddenFromPublic}
              />
            </SettingsGroup>
          )}
          <Text variant="caption" color="textSecondary" align="center">
            {strings.expires(formatInstant(expiresAt, 'dayMonthLong'))}
          </Text>
        </>
      )}
    </Screen>
  );
}
