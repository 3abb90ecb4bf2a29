import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/shared/components';
import { importStrings } from '@/shared/constants/strings/import';
import { radii, shadows, spacing } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';
import { formatLocalDate } from '@/shared/utils/formatDate';

import type { LibraryPhoto } from '../utils/buildLibraryRows';
import type { Selection } from '../utils/togglePhotos';
import { SourceImage } from './SourceImage';

export const COLUMN_COUNT = 3;

interface PhotoRowProps {
  photos: LibraryPhoto[];
  selection: Selection;
  showsDates?: boolean;
  onToggle: (photos: LibraryPhoto[]) => void;
}

/** One row of a grid of photos that can be selected. */
export function PhotoRow({
  photos,
  selection,
  showsDates = false,
  onToggle,
}: PhotoRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {photos.map((photo, columnIndex) => {
        const isSelected = selection.has(photo.id);
        return (
          <Touchable
            key={columnIndex}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={importStrings.photoLabel(
              photo.fileName,
              formatLocalDate(photo.day, 'long'),
            )}
            onPress={() => onToggle([photo])}
            style={styles.cell}
          >
            <SourceImage uri={photo.previewUri} style={styles.image}>
              {isSelected && <View style={[styles.outline, { borderColor: colors.primary }]} />}
              <View
                style={[
                  styles.check,
                  {
                    borderColor: colors.onPhoto,
                    backgroundColor: isSelected ? colors.primary : colors.scrimLight,
                  },
                ]}
              >
                {isSelected && <Icon icon={Check} color="onPrimary" size={15} />}
              </View>
            </SourceImage>
            {showsDates && (
              <Text variant="small" color="textSecondary" style={styles.date}>
                {formatLocalDate(photo.day)}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const CELL_PADDING = spacing.xs / 2;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: spacing.screen - CELL_PADDING },
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: CELL_PADDING },
  image: { borderRadius: radii.small },
  date: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  outline: { position: 'absolute', inset: 0, borderWidth: 3, borderRadius: radii.small },
  check: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.pill,
    boxShadow: shadows.pin,
  },
});
