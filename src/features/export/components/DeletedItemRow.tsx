import { differenceInDays } from 'date-fns/differenceInDays';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/features/photos';
import { useDiary } from '@/lib/diary/hooks';
import { Card, showErrorToast, showToast, Text, Touchable } from '@/shared/components';
import { DELETION_RETENTION_DAYS } from '@/shared/constants/limits';
import { exportStrings } from '@/shared/constants/strings/export';
import { radii, sizes, spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { useTheme } from '@/shared/hooks/useTheme';
import { formatLocalDate } from '@/shared/utils/formatDate';

import { type DeletedItem, restoreDeletedItem } from '../services/recentlyDeleted';

const strings = exportStrings.deleted;
const THUMBNAIL_SIZE = 64;
const EXPIRY_WARNING_DAYS = 7;

function describeItem({ entity, takenAtLocal }: DeletedItem): string {
  return entity === 'tree' || takenAtLocal === null
    ? strings.kinds[entity]
    : `${strings.kinds[entity]} · ${formatLocalDate(takenAtLocal)}`;
}

interface DeletedItemRowProps {
  item: DeletedItem;
  now: Date;
}

export function DeletedItemRow({ item, now }: DeletedItemRowProps): ReactElement {
  const diary = useDiary();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const description = describeItem(item);
  const remainingDays = DELETION_RETENTION_DAYS - differenceInDays(now, item.deletedAt);

  function showRestoredToast(): void {
    showToast(strings.restored[item.entity], {
      label: strings.view,
      onPress: () => router.push(`/tree/${item.treeId}`),
    });
  }

  return (
    <Card style={[styles.item, !hasLargeText && styles.row]}>
      <PhotoImage photo={item.photo} style={styles.thumbnail} />
      <View style={!hasLargeText && styles.text}>
        <Text variant="cardTitle" numberOfLines={2}>
          {item.treeName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
        <Text
          variant="caption"
          color={remainingDays <= EXPIRY_WARNING_DAYS ? 'accent' : 'textSecondary'}
        >
          {strings.daysLeft(remainingDays)}
        </Text>
      </View>
      <Touchable
        aria-label={strings.restoreItem(item.treeName, description)}
        onPress={() => restoreDeletedItem(diary, item).then(showRestoredToast, showErrorToast)}
        style={[styles.button, { backgroundColor: colors.surfaceMuted }]}
      >
        <Text variant="captionStrong" align="center">
          {strings.restore}
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  item: {
    gap: spacing.md,
    padding: spacing.md,
    marginBottom: spacing.sm,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.control },
  text: { flex: 1 },
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
});
