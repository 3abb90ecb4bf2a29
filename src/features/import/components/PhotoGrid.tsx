import { FlashList, type FlashListRef } from '@shopify/flash-list';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip, Text, Touchable } from '@/shared/components';
import { MAX_IMPORT_PHOTOS } from '@/shared/constants/limits';
import { importStrings as strings } from '@/shared/constants/strings/import';
import { sizes, spacing } from '@/shared/constants/theme';
import { formatLocalDate } from '@/shared/utils/formatDate';

import { buildLibraryRows, type LibraryPhoto, type LibraryRow } from '../utils/buildLibraryRows';
import { areAllSelected, type Selection } from '../utils/togglePhotos';
import { COLUMN_COUNT, PhotoRow } from './PhotoRow';

interface PhotoGridProps {
  photos: LibraryPhoto[];
  /** `false` while more photos are being listed, when selecting "all" would miss some. */
  isComplete: boolean;
  selection: Selection;
  onToggle: (photos: LibraryPhoto[]) => void;
}

function MonthHeading({
  month,
  photos,
  isComplete,
  selection,
  onToggle,
}: PhotoGridProps & { month: string }): ReactElement {
  const title = formatLocalDate(`${month}-01`, 'monthYear');
  const action = areAllSelected(selection, photos) ? strings.deselectAll : strings.selectAll;
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="cardTitle" style={styles.month}>
        {title}
      </Text>
      {isComplete && (
        <Touchable
          aria-label={strings.library.toggleMonth(action, title)}
          onPress={() => onToggle(photos)}
          style={styles.action}
        >
          <Text variant="captionStrong" color="textSecondary">
            {action}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

interface ShortcutBarProps extends PhotoGridProps {
  years: string[];
  onSelectYear: (year: string) => void;
}

function ShortcutBar({
  photos,
  isComplete,
  selection,
  onToggle,
  years,
  onSelectYear,
}: ShortcutBarProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.yearBar}
      contentContainerStyle={styles.years}
    >
      {isComplete && photos.length <= MAX_IMPORT_PHOTOS && (
        <Chip
          role="checkbox"
          label={strings.library.allPhotos(photos.length)}
          icon={CheckCheck}
          isSelected={areAllSelected(selection, photos)}
          onPress={() => onToggle(photos)}
        />
      )}
      {years.length > 1 &&
        years.map((year) => (
          <Chip
            key={year}
            label={year}
            accessibilityLabel={strings.library.jumpToYear(year)}
            onPress={() => onSelectYear(year)}
          />
        ))}
    </ScrollView>
  );
}

/** Photos by month, with a shortcut to each year. */
export function PhotoGrid({
  photos,
  isComplete,
  selection,
  onToggle,
}: PhotoGridProps): ReactElement {
  const listRef = useRef<FlashListRef<LibraryRow>>(null);
  const rows = buildLibraryRows(photos, COLUMN_COUNT);
  const oldestMonth = rows.at(-1)?.month;
  const years = [...new Set(rows.map(({ month }) => month.slice(0, 4)))];

  function scrollToYear(year: string): void {
    const index = rows.findIndex(({ month }) => month.startsWith(year));
    void listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <>
      <ShortcutBar
        photos={photos}
        isComplete={isComplete}
        selection={selection}
        onToggle={onToggle}
        years={years}
        onSelectYear={scrollToYear}
      />
      <FlashList
        ref={listRef}
        data={rows}
        extraData={[selection, isComplete]}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        contentContainerStyle={styles.list}
        renderItem={({ item: row }) =>
          row.kind === 'month' ? (
            <MonthHeading
              month={row.month}
              photos={row.photos}
              isComplete={isComplete || row.month !== oldestMonth}
              selection={selection}
              onToggle={onToggle}
            />
          ) : (
            <PhotoRow photos={row.photos} selection={selection} onToggle={onToggle} />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  yearBar: { flexGrow: 0, flexShrink: 0 },
  years: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  list: { paddingBottom: spacing.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    minHeight: sizes.touchTarget + spacing.sm,
    columnGap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  month: { flexGrow: 1, flexShrink: 1 },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
