import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BackupStatusLine } from '@/features/sync';
import { Card, Screen, ScreenHeader, SettingsGroup, SettingsRow } from '@/shared/components';
import { accountStrings } from '@/shared/constants/strings/account';
import { spacing } from '@/shared/constants/theme';

import { AccountIdentity } from '../components/AccountIdentity';
import { BackupGroup } from '../components/BackupGroup';
import { ProfileGroup } from '../components/ProfileGroup';
import { SignedInBoundary } from '../components/SignedInBoundary';
import { SignOutGroup } from '../components/SignOutGroup';

export interface AccountScreenProps {
  /** Settings of later features. */
  children?: ReactNode;
}

export function AccountScreen({ children }: AccountScreenProps): ReactElement {
  return (
    <SignedInBoundary>
      {(account) => (
        <Screen
          header={<ScreenHeader title={accountStrings.title} fallbackHref="/settings" />}
          contentStyle={styles.content}
        >
          <Card style={styles.card}>
            <AccountIdentity account={account} />
            <BackupStatusLine />
          </Card>
          <ProfileGroup account={account} />
          <BackupGroup />
          {children}
          <SignOutGroup />
          <SettingsGroup>
            <SettingsRow
              icon={Trash}
              label={accountStrings.deletion.label}
              isDestructive
              onPress={() => router.push('/settings/delete-account')}
            />
          </SettingsGroup>
        </Screen>
      )}
    </SignedInBoundary>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.screen },
  card: { gap: spacing.md },
});
