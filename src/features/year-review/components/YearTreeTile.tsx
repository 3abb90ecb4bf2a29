import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoImage } from '@/features/photos';
import { Badge, Text, Touchable } from '@/shared/components';
import { yearReviewStrings as strings } from '@/shared/constants/strings/yearReview';
import { radii, spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';

import type { YearTree } from '../services/yearTrees';

/** Each tile has half of the gap on either side. */
export const TILE_GAP = spacing.md;

export interface YearTreeTileProps {
  tree: YearTree;
}

export function YearTreeTile({ tree }: YearTreeTileProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Touchable onPress={() => router.push(`/tree/${tree.id}`)} style={styles.tile}>
      <PhotoImage
        photo={{ thumbnailPath: tree.thumbnailPath, localPath: null }}
        style={styles.photo}
      />
      <Text variant="captionStrong" numberOfLines={hasLargeText ? 4 : 2}>
        {tree.name}
      </Text>
      <Text variant="caption" color="textSecondary">
        {strings.visitCount(tree.visitCount)}
      </Text>
      {tree.isNew && <Badge label={strings.newBadge} style={styles.badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: TILE_GAP / 2, paddingBottom: spacing.lg },
  photo: { aspectRatio: 1, marginBottom: 6, borderRadius: radii.control },
  badge: { position: 'absolute', top: 6, left: TILE_GAP },
});
