import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps, StyleSheet } from 'react-native';

import { showErrorToast } from '../components/Toast';
import { useTheme } from './useTheme';

/** Returns a list's `refreshControl`, which spins until `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
  topOffset = 0,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const refresh = useMutation({ mutationFn: onRefresh, onError: showErrorToast });
  if (onRefresh === undefined) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      progressViewOffset={topOffset}
      progressBackgroundColor={colors.surface}
      colors={[colors.primary]}
      tintColor={colors.textSecondary}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({
  // iOS draws the spinner behind the content, where a stretching header would hide it.
  control: { zIndex: 1 },
});
