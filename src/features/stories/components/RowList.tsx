import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StateView, type StateViewProps } from '@/shared/components';
import { spacing } from '@/shared/constants/theme';

export interface RowListProps<Item> {
  items: Item[];
  empty: StateViewProps;
  renderRow: (item: Item) => ReactElement;
}

export function RowList<Item extends { id: string }>({
  items,
  empty,
  renderRow,
}: RowListProps<Item>): ReactElement {
  if (items.length === 0) {
    return <StateView {...empty} />;
  }
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderRow(item)}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
});
