import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/features/photos';
import { Text, Touchable } from '@/shared/components';
import { compareStrings as strings } from '@/shared/constants/strings/compare';
import { opacities, radii, spacing } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';
import { formatLocalDate } from '@/shared/utils/formatDate';

import type { ComparableVisit, PairSide } from '../utils/visitPair';

export const THUMBNAIL_ITEM_WIDTH = 72;
const PHOTO_SIZE = 60;
/** The label has to fit the item's fixed width. */
const MAX_LABEL_FONT_SCALE = 1.2;

export interface VisitThumbnailProps {
  visitCover: ComparableVisit;
  /** `undefined` if the visit is not one of the pair. */
  side: PairSide | undefined;
  onPress: () => void;
}

export function VisitThumbnail({ visitCover, side, onPress }: VisitThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const { takenAtLocal } = visitCover.visit;
  const date = formatLocalDate(takenAtLocal);
  return (
    <Touchable
      aria-label={side ? strings.photoLabel(strings.sides[side], date) : strings.visitLabel(date)}
      onPress={onPress}
      style={styles.item}
    >
      <View style={[styles.ring, side && { borderColor: colors.primary }]}>
        <PhotoImage
          photo={visitCover.cover}
          style={[styles.photo, { backgroundColor: colors.surfaceMuted }, !side && styles.dimmed]}
        />
      </View>
      <Text
        variant="small"
        color={side ? 'text' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {side ? strings.sides[side] : formatLocalDate(takenAtLocal, 'monthYearShort')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { width: THUMBNAIL_ITEM_WIDTH, alignItems: 'center', gap: spacing.xs },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.control },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radii.small },
  dimmed: { opacity: opacities.pressed },
});
