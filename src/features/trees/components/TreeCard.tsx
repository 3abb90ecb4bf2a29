import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/features/photos';
import { Badge, Skeleton, Text, Touchable } from '@/shared/components';
import { treeStrings } from '@/shared/constants/strings/trees';
import { radii, spacing } from '@/shared/constants/theme';
import { formatLocalDate } from '@/shared/utils/formatDate';

import { useDueLabel } from '../hooks/useDueLabel';
import type { TreeSummary } from '../services/treeSummaries';

/** Each card has half of the gap on either side. */
export const TREE_CARD_GAP = spacing.md;
const PHOTO_ASPECT_RATIO = 0.86;

export interface TreeCardProps {
  summary: TreeSummary;
  currentYear: number;
  isFullWidth: boolean;
}

export function TreeCard({ summary, currentYear, isFullWidth }: TreeCardProps): ReactElement {
  const { tree, lastVisit, cover } = summary;
  const dueLabel = useDueLabel(summary);
  const dateStyle = lastVisit?.takenAtLocal.startsWith(`${currentYear}`)
    ? 'dayMonth'
    : 'monthYearShort';
  const date = lastVisit && formatLocalDate(lastVisit.takenAtLocal, dateStyle);
  const lastVisitLabel = date === null ? treeStrings.noVisits : treeStrings.list.lastVisit(date);

  return (
    <Touchable
      aria-label={[tree.name, tree.species, lastVisitLabel, dueLabel].filter(Boolean).join(', ')}
      onPress={() => router.push(`/tree/${tree.id}`)}
      style={styles.card}
    >
      <View>
        <PhotoImage photo={cover} style={[styles.photo, isFullWidth && styles.fullWidthPhoto]} />
        {dueLabel !== null && <Badge label={dueLabel} style={styles.badge} />}
      </View>
      <Text variant="cardTitle" numberOfLines={2} style={styles.name}>
        {tree.name}
      </Text>
      <Text variant="caption" color="textSecondary">
        {tree.species !== null && `${tree.species}\u00a0· `}
        {/* The date moves to the next line as a whole. */}
        {date?.replaceAll(' ', '\u00a0') ?? treeStrings.noVisits}
      </Text>
    </Touchable>
  );
}

export function TreeCardSkeleton(): ReactElement {
  return (
    <View style={styles.card}>
      <Skeleton style={styles.photo} />
      <Skeleton style={[styles.name, styles.textSkeleton]} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: TREE_CARD_GAP / 2, paddingBottom: spacing.lg },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.card },
  fullWidthPhoto: { aspectRatio: 4 / 3 },
  badge: { position: 'absolute', top: 10, left: 10 },
  name: { marginTop: spacing.sm },
  textSkeleton: { width: '70%', height: 20, marginBottom: 21 },
});
