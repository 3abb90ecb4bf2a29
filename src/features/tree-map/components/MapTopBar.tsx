import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, Text, Touchable } from '@/shared/components';
import { treeMapStrings } from '@/shared/constants/strings/treeMap';
import { radii, shadows, sizes, spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { useTheme } from '@/shared/hooks/useTheme';

export function MapTopBar(): ReactElement {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const openSearch = (): void => router.push('/search');
  return (
    <View pointerEvents="box-none" style={styles.bar}>
      {hasLargeText ? (
        <IconButton
          icon={Search}
          label={treeMapStrings.search}
          variant="paper"
          isFloating
          onPress={openSearch}
        />
      ) : (
        <Touchable
          onPress={openSearch}
          style={[styles.search, { backgroundColor: colors.surface }]}
        >
          <Icon icon={Search} color="textSecondary" size={18} />
          <Text color="textSecondary" style={styles.label}>
            {treeMapStrings.search}
          </Text>
        </Touchable>
      )}
      <IconButton
        icon={Settings}
        label={treeMapStrings.settings}
        variant="paper"
        isFloating
        onPress={() => router.push('/settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'flex-end', alignItems: 'center', gap: spacing.sm },
  search: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  label: { flex: 1, paddingVertical: spacing.xs },
});
