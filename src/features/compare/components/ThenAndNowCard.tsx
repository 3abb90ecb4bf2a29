import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';

import { AlignedPhoto, type CropLayout } from '@/features/alignment';
import { fonts, themes } from '@/shared/constants/theme';
import { formatLocalDate } from '@/shared/utils/formatDate';

import { CARD_UNITS, type CardLayout } from '../utils/cardLayout';
import { formatTimeApart } from '../utils/formatTimeApart';
import { PAIR_SIDES, type PairSide, type VisitPair } from '../utils/visitPair';

/** The image is the same whatever the user's theme and text size. */
const { colors } = themes.light;

export interface ThenAndNowCardProps {
  treeName: string;
  pair: VisitPair;
  cropLayout: CropLayout;
  cardLayout: CardLayout;
  onPhotoLoad?: (side: PairSide) => void;
}

export function ThenAndNowCard({
  treeName,
  pair,
  cropLayout,
  cardLayout,
  onPhotoLoad,
}: ThenAndNowCardProps): ReactElement {
  const { arrangement, unit, width, height, photoWidth } = cardLayout;
  const padding = CARD_UNITS.padding * unit;

  function getFontStyle(sizeUnits: number): TextStyle {
    return { fontSize: sizeUnits * unit, lineHeight: sizeUnits * unit * 1.5 };
  }

  return (
    <View style={[styles.card, { width, height, padding, paddingBottom: 0 }]}>
      <View style={[arrangement === 'sideBySide' && styles.row, { gap: CARD_UNITS.gap * unit }]}>
        {PAIR_SIDES.map((side) => (
          <View key={side}>
            <AlignedPhoto
              photo={pair[side].cover}
              layout={cropLayout}
              width={photoWidth}
              isAnimated={false}
              onLoadEnd={() => onPhotoLoad?.(side)}
            />
            <View
              style={[
                styles.dateLabel,
                {
                  left: 1.5 * unit,
                  bottom: 1.5 * unit,
                  paddingHorizontal: 1.8 * unit,
                  paddingVertical: 0.4 * unit,
                  borderRadius: 2.4 * unit,
                },
              ]}
            >
              <Text allowFontScaling={false} style={[styles.date, getFontStyle(2.7)]}>
                {formatLocalDate(pair[side].visit.takenAtLocal)}
              </Text>
            </View>
          </View>
        ))}
      </View>
      <View style={[styles.footer, { gap: padding }]}>
        <Text allowFontScaling={false} numberOfLines={1} style={[styles.name, getFontStyle(4.4)]}>
          {treeName}
        </Text>
        <Text allowFontScaling={false} style={[styles.timeApart, getFontStyle(3.3)]}>
          {formatTimeApart(pair.then.visit.takenAtLocal, pair.now.visit.takenAtLocal)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface },
  row: { flexDirection: 'row' },
  dateLabel: { position: 'absolute', backgroundColor: colors.scrim },
  date: { color: colors.onPhoto, fontWeight: '600' },
  footer: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, color: colors.text, fontFamily: fonts.serif },
  timeApart: { color: colors.textSecondary, fontFamily: fonts.serifItalic },
});
