import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { PhotoImage } from '@/features/photos';
import { DueBadge, type TreeSummary } from '@/features/trees';
import { Card, IconButton, Text, Touchable } from '@/shared/components';
import { treeMapStrings } from '@/shared/constants/strings/treeMap';
import { durationsMs, radii, shadows, spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';

export interface TreePreviewCardProps {
  summary: TreeSummary;
}

export function TreePreviewCard({ summary }: TreePreviewCardProps): ReactElement {
  const { tree, cover, visitCount } = summary;
  const hasLargeText = useHasLargeText();
  return (
    <Animated.View entering={FadeInDown.duration(durationsMs.short)}>
      <Card style={styles.card}>
        <Touchable
          aria-label={treeMapStrings.openTree(tree.name)}
          onPress={() => router.push(`/tree/${tree.id}`)}
          style={styles.link}
        >
          {!hasLargeText && <PhotoImage photo={cover} style={styles.photo} />}
          <View style={styles.details}>
            <Text variant="title" numberOfLines={2}>
              {tree.name}
            </Text>
            {tree.species !== null && (
              <Text variant="italic" color="textSecondary" numberOfLines={1}>
                {tree.species}
              </Text>
            )}
            <View style={styles.status}>
              <DueBadge summary={summary} />
              <Text variant="caption" color="textSecondary">
                {treeMapStrings.visitCount(visitCount)}
              </Text>
            </View>
          </View>
        </Touchable>
        <IconButton
          icon={Camera}
          label={treeMapStrings.revisitTree(tree.name)}
          variant="muted"
          onPress={() => router.push(`/tree/${tree.id}/revisit`)}
        />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    boxShadow: shadows.floating,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14 },
  photo: { width: '34%', maxWidth: 92, aspectRatio: 1, borderRadius: radii.control },
  details: { flex: 1, gap: 2 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
});
