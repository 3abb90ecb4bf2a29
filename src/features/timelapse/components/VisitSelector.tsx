import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/features/photos';
import type { VisitCover } from '@/features/visits';
import { Icon, Text, Touchable } from '@/shared/components';
import { timelapseStrings as strings } from '@/shared/constants/strings/timelapse';
import { MAX_FONT_SCALE, opacities, radii, spacing } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';
import { formatLocalDate, formatStackedDate } from '@/shared/utils/formatDate';

const TILE_SIDE = 66;
const MARK_SIDE = 22;

export interface VisitSelectorProps {
  covers: VisitCover[];
  excludedVisitIds: ReadonlySet<string>;
  /** The chosen visits that are not lined up. */
  flaggedVisitIds: ReadonlySet<string>;
  onToggle: (visitId: string) => void;
}

export function VisitSelector({
  covers,
  excludedVisitIds,
  flaggedVisitIds,
  onToggle,
}: VisitSelectorProps): ReactElement {
  const { colors } = useTheme();

  function renderTile({ item: { visit, cover } }: { item: VisitCover }): ReactElement {
    const isChosen = !excludedVisitIds.has(visit.id);
    const isFlagged = flaggedVisitIds.has(visit.id);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isChosen}
        aria-label={strings.visitLabel(formatLocalDate(visit.takenAtLocal), isFlagged)}
        onPress={() => onToggle(visit.id)}
        style={styles.tile}
      >
        <View>
          <PhotoImage photo={cover} style={[styles.photo, !isChosen && styles.excluded]} />
          {isChosen && (
            <View
              style={[
                styles.mark,
                { backgroundColor: colors[isFlagged ? 'accentBackground' : 'primary'] },
              ]}
            >
              <Icon
                icon={isFlagged ? TriangleAlert : Check}
                color={isFlagged ? 'accent' : 'onPrimary'}
                size={14}
              />
            </View>
          )}
        </View>
        <Text
          variant="small"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          color={isChosen ? 'text' : 'textSecondary'}
        >
          {formatStackedDate(visit.takenAtLocal)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.strip}>
      <FlashList
        horizontal
        data={covers}
        keyExtractor={({ visit }) => visit.id}
        renderItem={renderTile}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.screen },
  content: { paddingHorizontal: spacing.screen - spacing.xs },
  tile: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  photo: { width: TILE_SIDE, height: TILE_SIDE, borderRadius: radii.control },
  excluded: { opacity: opacities.disabled },
  mark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: MARK_SIDE,
    height: MARK_SIDE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
