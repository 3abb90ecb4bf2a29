import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePreference, useUpdatePreferences } from '@/lib/preferences/hooks';
import { Chip, showErrorToast } from '@/shared/components';
import { treeStrings } from '@/shared/constants/strings/trees';
import { spacing } from '@/shared/constants/theme';

import type { TreeSortOrder } from '../services/treeList';

const SORT_ORDERS: TreeSortOrder[] = ['dueDate', 'lastVisit', 'name'];

export function SortOrderChips(): ReactElement {
  const selectedOrder = usePreference('treeSortOrder');
  const { mutate: updatePreferences } = useUpdatePreferences();
  return (
    <View role="radiogroup" aria-label={treeStrings.list.sortBy} style={styles.row}>
      {SORT_ORDERS.map((treeSortOrder) => (
        <Chip
          key={treeSortOrder}
          role="radio"
          label={treeStrings.list.sortOrders[treeSortOrder]}
          isSelected={treeSortOrder === selectedOrder}
          onPress={() => updatePreferences({ treeSortOrder }, { onError: showErrorToast })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
