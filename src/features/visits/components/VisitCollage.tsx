import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type DisplayPhoto, PhotoImage } from '@/features/photos';
import { Badge, Touchable } from '@/shared/components';
import { visitStrings } from '@/shared/constants/strings/visits';
import { radii, spacing } from '@/shared/constants/theme';
import { formatLocalDate } from '@/shared/utils/formatDate';

import type { DisplayVisit } from '../types';

const MAX_TILE_COUNT = 3;
const TILE_GAP = 3;
const COLLAGE_ASPECT_RATIO = 1.3;
/** A single photo keeps its shape between these ratios, so that a tall tree keeps its crown. */
const MIN_ASPECT_RATIO = 0.9;
const MAX_ASPECT_RATIO = 1.8;

export interface VisitCollageProps {
  entry: DisplayVisit;
  coverVariant?: 'thumbnail' | 'full';
  onOpenPhoto: (photoId: string) => void;
}

/** One photo, two side by side, or the cover with the next two beside it. */
export function VisitCollage({
  entry: { visit, photos },
  coverVariant,
  onOpenPhoto,
}: VisitCollageProps): ReactElement | null {
  const [cover, ...sidePhotos] = photos.slice(0, MAX_TILE_COUNT);
  if (cover === undefined) {
    return null;
  }
  const date = formatLocalDate(visit.takenAtLocal, 'long');
  const aspectRatio =
    sidePhotos.length > 0
      ? COLLAGE_ASPECT_RATIO
      : Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, cover.width / cover.height));

  function renderTile(photo: DisplayPhoto, flex: number): ReactElement {
    const position = photos.indexOf(photo) + 1;
    return (
      <Touchable
        key={position}
        aria-label={visitStrings.openPhoto(date, position, photos.length)}
        onPress={() => onOpenPhoto(photo.id)}
        style={{ flex }}
      >
        <PhotoImage
          photo={photo}
          variant={photo === cover ? coverVariant : 'thumbnail'}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
    );
  }

  return (
    <View style={[styles.collage, { aspectRatio }]}>
      {renderTile(cover, Math.max(1, sidePhotos.length))}
      {sidePhotos.length > 0 && (
        <View style={styles.column}>{sidePhotos.map((photo) => renderTile(photo, 1))}</View>
      )}
      {photos.length > MAX_TILE_COUNT && (
        <Badge
          tone="onPhoto"
          label={visitStrings.morePhotos(photos.length - MAX_TILE_COUNT)}
          style={styles.moreBadge}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  collage: { flexDirection: 'row', gap: TILE_GAP, borderRadius: radii.control, overflow: 'hidden' },
  column: { flex: 1, gap: TILE_GAP },
  moreBadge: { position: 'absolute', right: spacing.sm, bottom: spacing.sm, pointerEvents: 'none' },
});
