import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Account, UserAvatar } from '@/features/session';
import { Text } from '@/shared/components';
import { sizes, spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';

export interface AccountIdentityProps {
  account: Account;
}

export function AccountIdentity({ account }: AccountIdentityProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.row}>
      {!hasLargeText && (
        <UserAvatar
          name={account.displayName}
          avatarUrl={account.avatarUrl}
          size={sizes.touchTarget}
        />
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{account.displayName}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={hasLargeText ? undefined : 1}>
          {account.email}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
