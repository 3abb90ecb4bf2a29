import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/features/photos';
import { Touchable } from '@/shared/components';
import { radii, spacing } from '@/shared/constants/theme';

import type { CollagePhoto } from '../services/yearReview';

export const COLLAGE_ASPECT_RATIO = 1.5;

export interface CollageProps {
  photos: CollagePhoto[];
  /** For the shared image. With it, the photos do not fade in, and open nothing. */
  onPhotoLoadEnd?: (photo: CollagePhoto) => void;
}

/** One large photo, and up to two small ones beside it. */
export function Collage({ photos, onPhotoLoadEnd }: CollageProps): ReactElement | null {
  const isStatic = onPhotoLoadEnd !== undefined;
  const [mainPhoto, ...sidePhotos] = photos;
  if (mainPhoto === undefined) {
    return null;
  }

  function renderPhoto(photo: CollagePhoto): ReactElement {
    const { visitId, treeId, treeName } = photo;
    const variant = photo === mainPhoto ? 'full' : 'thumbnail';
    const image = (
      <PhotoImage
        key={visitId}
        photo={photo}
        variant={variant}
        isAnimated={!isStatic}
        onLoadEnd={() => onPhotoLoadEnd?.(photo)}
        style={styles.fill}
      />
    );
    if (isStatic) {
      return image;
    }
    return (
      <Touchable
        key={visitId}
        aria-label={treeName}
        onPress={() => router.push(`/tree/${treeId}?visitId=${visitId}`)}
        style={styles.fill}
      >
        {image}
      </Touchable>
    );
  }

  return (
    <View style={styles.collage}>
      <View style={styles.main}>{renderPhoto(mainPhoto)}</View>
      {sidePhotos.length > 0 && <View style={styles.side}>{sidePhotos.map(renderPhoto)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  collage: {
    aspectRatio: COLLAGE_ASPECT_RATIO,
    flexDirection: 'row',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  main: { flex: 1.9 },
  side: { flex: 1, gap: spacing.xs },
  fill: { flex: 1 },
});
