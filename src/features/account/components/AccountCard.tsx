import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/features/session';
import { BackupStatusLine } from '@/features/sync';
import { useDiary } from '@/lib/diary/hooks';
import { Button, Card, Icon, Text, Touchable } from '@/shared/components';
import { accountStrings } from '@/shared/constants/strings/account';
import { spacing } from '@/shared/constants/theme';

import { refreshAccount } from '../services/profile';
import { AccountIdentity } from './AccountIdentity';

const strings = accountStrings.card;

/** The top of Settings: an invitation to sign in, or the account with its backup status. */
export function AccountCard(): ReactElement {
  const diary = useDiary();
  const { account, token } = useSession();
  useQuery({
    queryKey: ['account', diary.userId],
    queryFn: () => refreshAccount(diary),
    enabled: token !== null,
  });
  const openSignIn = (): void => router.push('/sign-in');

  if (account === null) {
    return (
      <Card style={styles.card}>
        <View style={styles.invitation}>
          <Text variant="cardTitle">{strings.guestTitle}</Text>
          <Text color="textSecondary">{strings.guestMessage}</Text>
        </View>
        <Button label={strings.signIn} onPress={openSignIn} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={strings.open(account.displayName)}
        onPress={() => router.push('/settings/account')}
        style={styles.row}
      >
        <AccountIdentity account={account} />
        <Icon icon={ChevronRight} color="textSecondary" />
      </Touchable>
      <BackupStatusLine />
      {token === null && <Button label={accountStrings.backup.signInAgain} onPress={openSignIn} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  invitation: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
