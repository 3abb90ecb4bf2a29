import { FlashList } from '@shopify/flash-list';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDiaryQuery } from '@/lib/diary/hooks';
import { useNow } from '@/lib/platform/useNow';
import { QueryBoundary, Screen, ScreenHeader, StateView, Text } from '@/shared/components';
import { DELETION_RETENTION_DAYS } from '@/shared/constants/limits';
import { exportStrings } from '@/shared/constants/strings/export';
import { spacing } from '@/shared/constants/theme';

import { DeletedItemRow } from '../components/DeletedItemRow';
import { listDeletedItems } from '../services/recentlyDeleted';

const strings = exportStrings.deleted;
const EXPLANATION = strings.explanation(DELETION_RETENTION_DAYS);

export function RecentlyDeletedScreen(): ReactElement {
  const itemsQuery = useDiaryQuery(['deletedItems'], listDeletedItems);
  const now = useNow();

  return (
    <Screen layout="fixed" header={<ScreenHeader title={strings.title} />}>
      <QueryBoundary query={itemsQuery}>
        {(items) =>
          items.length === 0 ? (
            <StateView icon={Trash2} title={strings.emptyTitle} message={EXPLANATION} />
          ) : (
            <FlashList
              data={items}
              keyExtractor={(item) => item.id}
              renderItem={({ item }) => <DeletedItemRow item={item} now={now} />}
              contentContainerStyle={styles.list}
              ListHeaderComponent={
                <Text variant="caption" color="textSecondary" style={styles.explanation}>
                  {EXPLANATION}
                </Text>
              }
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
  explanation: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
