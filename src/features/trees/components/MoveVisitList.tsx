import { FlashList } from '@shopify/flash-list';
import Trees from 'lucide-react-native/icons/trees';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/features/photos';
import { moveVisit } from '@/features/visits';
import type { Tree, Visit } from '@/lib/db';
import { useDiaryMutation } from '@/lib/diary/hooks';
import { useDiaryPages } from '@/lib/diary/useDiaryPages';
import {
  QueryBoundary,
  showErrorToast,
  showToast,
  StateView,
  Text,
  Touchable,
} from '@/shared/components';
import { visitStrings } from '@/shared/constants/strings/visits';
import { radii, spacing } from '@/shared/constants/theme';
import { useGoBack } from '@/shared/hooks/useGoBack';

import { openAboveTabs } from '../navigation';
import { listSortedTrees } from '../services/treeList';
import type { TreeSummary } from '../services/treeSummaries';

const strings = visitStrings.move;

export interface MoveVisitListProps {
  visit: Visit;
}

export function MoveVisitList({ visit }: MoveVisitListProps): ReactElement {
  // The list stays as it was while the screen closes after the move.
  const [sourceTreeId] = useState(visit.treeId);
  const goBack = useGoBack(`/tree/${sourceTreeId}`);
  const move = useDiaryMutation(moveVisit);
  const pages = useDiaryPages(['treeList', 'name'], (diary, range) =>
    listSortedTrees(diary, 'name', range),
  );

  function moveToTree(tree: Tree): void {
    move.mutate(
      { visitId: visit.id, treeId: tree.id },
      {
        onSuccess: () => {
          openAboveTabs(`/tree/${tree.id}?visitId=${visit.id}`);
          showToast(strings.done(tree.name));
        },
        onError: showErrorToast,
      },
    );
  }

  function renderTree({ tree, cover }: TreeSummary): ReactElement {
    return (
      <Touchable disabled={move.isPending} onPress={() => moveToTree(tree)} style={styles.row}>
        <PhotoImage photo={cover} style={styles.cover} />
        <View style={styles.text}>
          <Text variant="cardTitle" numberOfLines={2}>
            {tree.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {[tree.species, tree.placeName].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <QueryBoundary query={pages}>
      {(summaries) =>
        summaries.length <= 1 ? (
          <StateView
            icon={Trees}
            title={strings.emptyTitle}
            message={strings.emptyMessage}
            action={{ label: visitStrings.goBack, onPress: goBack }}
          />
        ) : (
          <FlashList
            data={summaries.filter(({ tree }) => tree.id !== sourceTreeId)}
            keyExtractor={({ tree }) => tree.id}
            renderItem={({ item }) => renderTree(item)}
            ListHeaderComponent={
              <Text color="textSecondary" style={styles.hint}>
                {strings.hint}
              </Text>
            }
            onEndReached={pages.loadNextPage}
            onEndReachedThreshold={2}
            contentContainerStyle={styles.list}
          />
        )
      }
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen },
  hint: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6 },
  cover: { width: 64, height: 64, borderRadius: radii.control },
  text: { flex: 1 },
});
