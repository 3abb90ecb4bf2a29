import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PhotoImage } from '@/features/photos';
import { Text, Touchable } from '@/shared/components';
import { compareStrings as strings } from '@/shared/constants/strings/compare';
import { MAX_FONT_SCALE, opacities, radii, spacing } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';
import { formatLocalDate, formatStackedDate } from '@/shared/utils/formatDate';

import type { ComparableVisit, PairSide } from '../utils/visitPair';

const PHOTO_SIZE = 60;
const MIN_ITEM_WIDTH = 72;
/** The width of the longest label at 100% text. */
const LABEL_WIDTH = 50;

export function useThumbnailWidth(): number {
  const { fontScale } = useWindowDimensions();
  return Math.max(MIN_ITEM_WIDTH, LABEL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE));
}

export interface VisitThumbnailProps {
  visitCover: ComparableVisit;
  /** `undefined` if the visit is not one of the pair. */
  side: PairSide | undefined;
  onPress: () => void;
}

export function VisitThumbnail({ visitCover, side, onPress }: VisitThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const width = useThumbnailWidth();
  const { takenAtLocal } = visitCover.visit;
  const date = formatLocalDate(takenAtLocal);
  return (
    <Touchable
      aria-label={side ? strings.photoLabel(strings.sides[side], date) : strings.visitLabel(date)}
      onPress={onPress}
      style={[styles.item, { width }]}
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
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {side ? strings.sides[side] : formatStackedDate(takenAtLocal)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'center', gap: spacing.xs },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.control },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radii.small },
  dimmed: { opacity: opacities.pressed },
});
