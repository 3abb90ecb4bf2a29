import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, IconButton, Text } from '@/shared/components';
import { visitStrings } from '@/shared/constants/strings/visits';
import { radii, seasonColors, sizes, spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { useTheme } from '@/shared/hooks/useTheme';
import { formatLocalDate } from '@/shared/utils/formatDate';
import { getSeason } from '@/shared/utils/seasons';

import type { DisplayVisit } from '../types';
import { VisitAuthor } from './VisitAuthor';
import { VisitCollage } from './VisitCollage';

const DOT_SIZE = 10;

export interface TimelineRowProps {
  entry: DisplayVisit;
  /** The row above. A year heading shows unless it is from the same year. */
  previousEntry: DisplayVisit | undefined;
  /** The tree's latitude, which decides the seasons. */
  lat: number;
  status?: ReactNode;
  onOpenPhoto: (photoId: string) => void;
  /** `undefined` if the user can do nothing with this visit. */
  onOpenMenu: (() => void) | undefined;
}

export function TimelineRow({
  entry,
  previousEntry,
  lat,
  status,
  onOpenPhoto,
  onOpenMenu,
}: TimelineRowProps): ReactElement {
  const { colors } = useTheme();
  const { takenAtLocal, isDateEstimated, note } = entry.visit;
  const hasLargeText = useHasLargeText();
  const year = takenAtLocal.slice(0, 4);
  const season = getSeason(Number(takenAtLocal.slice(5, 7)), lat);

  return (
    <View style={styles.container}>
      {!previousEntry?.visit.takenAtLocal.startsWith(year) && (
        <Text role="heading" variant="title" style={styles.year}>
          {year}
        </Text>
      )}
      <View style={styles.header}>
        <View style={[styles.dot, { backgroundColor: seasonColors[season] }]} />
        <View style={styles.date}>
          <Text variant="bodyStrong">{formatLocalDate(takenAtLocal, 'dayMonthLong')}</Text>
          {isDateEstimated && <Badge label={visitStrings.estimated} />}
          {hasLargeText && <VisitAuthor entry={entry} />}
        </View>
        {!hasLargeText && <VisitAuthor entry={entry} />}
        {onOpenMenu && (
          <IconButton
            icon={Ellipsis}
            label={visitStrings.menu.open(formatLocalDate(takenAtLocal, 'long'))}
            onPress={onOpenMenu}
            style={styles.menuButton}
          />
        )}
      </View>
      <View style={[styles.body, { borderColor: colors.border }]}>
        <VisitCollage entry={entry} onOpenPhoto={onOpenPhoto} />
        {note !== '' && <Text>{note}</Text>}
        {status}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.screen },
  year: { paddingTop: spacing.lg },
  header: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, marginRight: 14, borderRadius: radii.pill },
  date: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  menuButton: { marginRight: -10 },
  body: {
    gap: spacing.sm,
    marginLeft: DOT_SIZE / 2,
    paddingLeft: 18,
    paddingBottom: spacing.md,
    borderLeftWidth: 1,
  },
});
