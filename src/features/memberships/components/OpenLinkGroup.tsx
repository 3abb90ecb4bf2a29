import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SettingsGroup, SettingsRow, Text, Touchable } from '@/shared/components';
import { membershipStrings } from '@/shared/constants/strings/memberships';
import { sizes } from '@/shared/constants/theme';
import { formatInstant } from '@/shared/utils/formatDate';

import { type Invite, revokeInvite } from '../services/invites';
import { RequestSheet } from './RequestSheet';

const strings = membershipStrings.links;

function describeOrigin({ url, createdAt }: Invite): string {
  const date = formatInstant(createdAt, 'dayMonth');
  return url === null
    ? strings.createdElsewhere(date)
    : strings.created(date, formatInstant(createdAt, 'time'));
}

export interface OpenLinkGroupProps {
  invites: Invite[];
  /** Adds a row that creates another link. */
  onCreate: (() => void) | undefined;
  isDisabled: boolean;
}

export function OpenLinkGroup({ invites, onCreate, isDisabled }: OpenLinkGroupProps): ReactElement {
  const [revocation, setRevocation] = useState({ inviteId: '', isOpen: false });

  return (
    <>
      {invites.length > 0 && (
        <SettingsGroup title={strings.title}>
          {invites.map((invite) => (
            <SettingsRow
              key={invite.id}
              icon={Link}
              label={strings.expires(formatInstant(invite.expiresAt, 'dayMonthLong'))}
              description={describeOrigin(invite)}
              control={
                <Touchable
                  disabled={isDisabled}
                  accessibilityHint={describeOrigin(invite)}
                  onPress={() => setRevocation({ inviteId: invite.id, isOpen: true })}
                  style={styles.revoke}
                >
                  <Text variant="captionStrong" color="danger">
                    {strings.revoke}
                  </Text>
                </Touchable>
              }
            />
          ))}
          {onCreate && (
            <SettingsRow
              icon={Plus}
              label={membershipStrings.invite.createAnother}
              trailing={null}
              isDisabled={isDisabled}
              onPress={onCreate}
            />
          )}
        </SettingsGroup>
      )}
      <RequestSheet
        title={strings.revokeTitle}
        message={strings.revokeMessage}
        confirmLabel={strings.revokeConfirm}
        successMessage={strings.revoked}
        isDestructive
        sendRequest={(diary) => revokeInvite(diary, revocation.inviteId)}
        isOpen={revocation.isOpen}
        onClose={() => setRevocation({ ...revocation, isOpen: false })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  revoke: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
