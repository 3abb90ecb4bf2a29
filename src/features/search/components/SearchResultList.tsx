import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Text } from '@/shared/components';
import { searchStrings } from '@/shared/constants/strings/search';
import { spacing } from '@/shared/constants/theme';

import type { TreeMatch } from '../services/matchingTrees';
import type { VisitMatch } from '../services/matchingVisits';
import type { SearchResults } from '../services/searchDiary';
import { TreeResultRow, VisitResultRow } from './ResultRows';

type ListItem = { key: string } & (
  | { kind: 'heading'; title: string }
  | { kind: 'tree'; match: TreeMatch }
  | { kind: 'moreTrees' }
  | { kind: 'visit'; visit: VisitMatch }
);

function buildListItems(results: SearchResults): ListItem[] {
  const { trees, treeCount, visits, visitCount, hasUncountedVisits } = results;
  const items: ListItem[] = [];
  if (trees.length > 0) {
    items.push({ key: 'trees', kind: 'heading', title: searchStrings.trees(treeCount) });
    items.push(...trees.map((match) => ({ key: match.tree.id, kind: 'tree' as const, match })));
  }
  if (trees.length < treeCount) {
    items.push({ key: 'moreTrees', kind: 'moreTrees' });
  }
  if (visits.length > 0) {
    const title = searchStrings.visits(visitCount, hasUncountedVisits);
    items.push({ key: 'visits', kind: 'heading', title });
    items.push(...visits.map((visit) => ({ key: visit.id, kind: 'visit' as const, visit })));
  }
  return items;
}

export interface SearchResultListProps {
  results: SearchResults;
  onShowMoreTrees: () => void;
  onEndReached: () => void;
}

export function SearchResultList({
  results,
  onShowMoreTrees,
  onEndReached,
}: SearchResultListProps): ReactElement {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const queryKey = JSON.stringify(results.query);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [queryKey]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    switch (item.kind) {
      case 'heading':
        return (
          <Text
            role="heading"
            accessibilityLiveRegion="polite"
            variant="overline"
            color="textSecondary"
            style={styles.heading}
          >
            {item.title}
          </Text>
        );
      case 'tree':
        return <TreeResultRow match={item.match} terms={results.terms} />;
      case 'moreTrees':
        return (
          <Button
            label={searchStrings.showMoreTrees}
            variant="secondary"
            isCompact
            onPress={onShowMoreTrees}
            style={styles.more}
          />
        );
      case 'visit':
        return <VisitResultRow visit={item.visit} terms={results.terms} />;
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={buildListItems(results)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
  heading: { paddingTop: spacing.screen, paddingBottom: spacing.xs },
  more: { marginTop: spacing.sm },
});
