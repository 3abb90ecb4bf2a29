import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/features/photos';
import { RingsMark, Text } from '@/shared/components';
import { radii, spacing } from '@/shared/constants/theme';

import type { ExportSummary } from '../services/exportedRecords';

const COLLAGE_HEIGHT = 200;

interface ExportHeroProps {
  photos: ExportSummary['latestPhotos'];
  title: string;
  subtitle: string;
}

/** A one-plus-two collage of the latest photos, above a heading. */
export function ExportHero({ photos, title, subtitle }: ExportHeroProps): ReactElement {
  const [firstPhoto, ...otherPhotos] = photos;
  return (
    <View style={styles.hero}>
      {firstPhoto === undefined ? (
        <RingsMark />
      ) : (
        <View aria-hidden style={styles.collage}>
          <PhotoImage photo={firstPhoto} style={styles.firstPhoto} />
          {otherPhotos.length > 0 && (
            <View style={styles.column}>
              {otherPhotos.map((photo) => (
                <PhotoImage key={photo.id} photo={photo} style={styles.otherPhoto} />
              ))}
            </View>
          )}
        </View>
      )}
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center" style={styles.subtitle}>
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.screen },
  collage: {
    flexDirection: 'row',
    gap: spacing.xs,
    height: COLLAGE_HEIGHT,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  firstPhoto: { flex: 2 },
  column: { flex: 1, gap: spacing.xs },
  otherPhoto: { flex: 1 },
  text: { gap: spacing.xs },
  subtitle: { fontVariant: ['tabular-nums'] },
});
