import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components';
import { importStrings } from '@/shared/constants/strings/import';
import { MAX_FONT_SCALE, radii, spacing } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';

import type { ImportGroup } from '../types';
import { SourceImage } from './SourceImage';

const { review: strings } = importStrings;
const PREVIEW_COUNT = 4;
const PREVIEW_PADDING = 3;

/** One row with the first photos of `group`, and the count of the others. */
export function GroupPreviews({ group }: { group: ImportGroup }): ReactElement {
  const { colors } = useTheme();
  const hiddenCount = group.photos.length - PREVIEW_COUNT;
  return (
    <View style={styles.previews}>
      {group.photos.slice(0, PREVIEW_COUNT).map((photo, index) => (
        <View key={index} style={styles.previewCell}>
          <SourceImage uri={photo.previewUri} style={styles.preview}>
            {index === PREVIEW_COUNT - 1 && hiddenCount > 0 && (
              <View style={[styles.more, { backgroundColor: colors.scrim }]}>
                <Text
                  variant="captionStrong"
                  color="onPhoto"
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {strings.morePhotos(hiddenCount)}
                </Text>
              </View>
            )}
          </SourceImage>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  previews: { flexDirection: 'row', marginHorizontal: -PREVIEW_PADDING },
  previewCell: { width: `${100 / PREVIEW_COUNT}%`, paddingHorizontal: PREVIEW_PADDING },
  preview: { borderRadius: radii.small },
  more: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: radii.pill,
  },
});
