import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GrowthRingsCard } from '@/features/visits';
import { Button, Card, Text } from '@/shared/components';
import { treeStrings } from '@/shared/constants/strings/trees';
import { radii, spacing } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';

import type { TreeSummary } from '../services/treeSummaries';
import { MemorialCard } from './MemorialCard';
import { TreeActionRow } from './TreeActionRow';
import { TreeHeading } from './TreeHeading';
import type { TreePageSlots } from './treePageSlots';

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
  const { colors } = useTheme();
  const { tree, visitCount } = summary;

  return (
    <View style={[styles.paper, { backgroundColor: colors.background }]}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    gap: spacing.lg,
    marginTop: -radii.sheet,
    paddingTop: spacing.screen,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  emptyCard: { gap: spacing.sm, padding: spacing.screen },
  emptyButton: { marginTop: spacing.sm },
});
