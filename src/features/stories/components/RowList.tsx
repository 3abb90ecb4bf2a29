import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, StateView, type StateViewProps } from '@/shared/components';
import { sizes, spacing } from '@/shared/constants/theme';

const SKELETON_ROW_COUNT = 3;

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

export function RowListSkeleton(): ReactElement {
  return (
    <View style={styles.list}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Skeleton key={index} style={styles.skeletonRow} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
  skeletonRow: { height: sizes.button, marginTop: spacing.md },
});
