import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/features/photos';
import { Badge, Text, Touchable } from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';
import { radii, spacing } from '@/shared/constants/theme';

import type { StorySummary } from '../types';

/** Each tile has half of the gap on either side. */
export const STORY_TILE_GAP = spacing.md;

export interface StoryTileProps {
  story: StorySummary;
}

export function StoryTile({ story }: StoryTileProps): ReactElement {
  return (
    <Touchable
      aria-label={[story.name, story.species].filter(Boolean).join(', ')}
      onPress={() => router.push(`/s/${story.id}`)}
      style={styles.tile}
    >
      <View>
        <PhotoImage photo={story} style={styles.photo} />
        {story.isMemorial && (
          <Badge tone="onPhoto" label={storyStrings.person.memorial} style={styles.badge} />
        )}
      </View>
      <Text variant="cardTitle" numberOfLines={2}>
        {story.name}
      </Text>
      {story.species !== null && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {story.species}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: STORY_TILE_GAP / 2, paddingBottom: spacing.lg },
  photo: { aspectRatio: 0.86, marginBottom: spacing.sm, borderRadius: radii.card },
  badge: { position: 'absolute', top: 10, left: 10 },
});
