import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GrowthRingsCard } from '@/features/visits';
import { Button, Card, Text } from '@/shared/components';
import { treeStrings } from '@/shared/constants/strings/trees';
import { spacing } from '@/shared/constants/theme';

import type { TreeSummary } from '../services/treeSummaries';
import { MemorialCard } from './MemorialCard';
import { TreeActionRow } from './TreeActionRow';
import { TreeHeading } from './TreeHeading';
import type { TreePageSlots } from './treePageSlots';
import { TreePaper } from './TreePaper';

export interface TreeOverviewProps extends Pick<TreePageSlots, 'actions' | 'renderSection'> {
  summary: TreeSummary;
  visitDays: string[];
}

/** Everything between the hero and the timeline. */
export function TreeOverview({
  summary,
  visitDays,
  actions = [],
  renderSection,
}: TreeOverviewProps): ReactElement {
  const { tree, visitCount } = summary;

  return (
    <TreePaper>
      <TreeHeading tree={tree} />
      {tree.memorial !== null && <MemorialCard memorial={tree.memorial} />}
      <TreeActionRow summary={summary} actions={actions} />
      {tree.storyNote !== '' && <Text>{tree.storyNote}</Text>}
      {renderSection?.(summary)}
      {visitCount > 0 ? (
        <GrowthRingsCard visitDays={visitDays} visitCount={visitCount} lat={tree.lat} />
      ) : (
        <Card style={styles.emptyCard}>
          <Text role="heading" variant="title" align="center">
            {treeStrings.noVisits}
          </Text>
          <Text color="textSecondary" align="center">
            {treeStrings.page.noVisitsMessage}
          </Text>
          <Button
            label={treeStrings.page.import}
            icon={Images}
            variant="secondary"
            onPress={() => router.push(`/import?treeId=${tree.id}`)}
            style={styles.emptyButton}
          />
        </Card>
      )}
    </TreePaper>
  );
}

const styles = StyleSheet.create({
  emptyCard: { gap: spacing.sm, padding: spacing.screen },
  emptyButton: { marginTop: spacing.sm },
});
