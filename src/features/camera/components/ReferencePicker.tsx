import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

import { PhotoImage } from '@/features/photos';
import type { VisitCover } from '@/features/visits';
import { Sheet, Text, Touchable } from '@/shared/components';
import { cameraStrings } from '@/shared/constants/strings/camera';
import { radii, spacing } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';
import { formatLocalDate } from '@/shared/utils/formatDate';

export interface ReferencePickerProps {
  references: VisitCover[];
  selected: VisitCover;
  onSelect: (visitId: string) => void;
}

/** The thumbnail of the overlay's photo, which opens a sheet with every visit's cover. */
export function ReferencePicker({
  references,
  selected,
  onSelect,
}: ReferencePickerProps): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function renderOption({ item: { visit, cover } }: { item: VisitCover }): ReactElement {
    const isSelected = visit.id === selected.visit.id;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          onSelect(visit.id);
          setIsOpen(false);
        }}
        style={styles.option}
      >
        <View style={[styles.ring, isSelected && { borderColor: colors.primary }]}>
          <PhotoImage photo={cover} style={styles.optionPhoto} />
        </View>
        <Text variant="caption" color={isSelected ? 'text' : 'textSecondary'}>
          {formatLocalDate(visit.takenAtLocal)}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <Touchable aria-label={cameraStrings.reference.choose} onPress={() => setIsOpen(true)}>
        <PhotoImage photo={selected.cover} style={styles.thumbnail} />
      </Touchable>
      <Sheet
        isOpen={isOpen}
        title={cameraStrings.reference.sheetTitle}
        onClose={() => setIsOpen(false)}
      >
        <FlatList
          horizontal
          role="radiogroup"
          data={references}
          keyExtractor={({ visit }) => visit.id}
          renderItem={renderOption}
          showsHorizontalScrollIndicator={false}
          style={styles.list}
          contentContainerStyle={styles.listContent}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 48, borderRadius: radii.small },
  list: { marginHorizontal: -spacing.screen },
  listContent: { gap: spacing.md, paddingHorizontal: spacing.lg },
  option: { alignItems: 'center', gap: spacing.xs },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.control + 4 },
  optionPhoto: { width: 96, height: 128, borderRadius: radii.control },
});
