import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, Chip, Screen, ScreenHeader, Text } from '@/shared/components';
import { importStrings as strings } from '@/shared/constants/strings/import';
import { spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { getLocalDay } from '@/shared/utils/localTime';
import { splitIntoChunks } from '@/shared/utils/splitIntoChunks';

import type { ImportGroup, ImportSource } from '../types';
import { getGroupName, getGroupStatus } from '../utils/describeGroup';
import type { Destination } from '../utils/editGroups';
import { areAllSelected, type Selection, togglePhotos } from '../utils/togglePhotos';
import { DestinationSheet } from './DestinationSheet';
import { COLUMN_COUNT, PhotoRow } from './PhotoRow';

interface GroupPhotosProps {
  group: ImportGroup;
  groups: ImportGroup[];
  onMove: (photoIds: Set<string>, destination: Destination) => void;
  onClose: () => void;
}

/** The photos of one group, to split some off, send them to another tree or leave them out. */
export function GroupPhotos({ group, groups, onMove, onClose }: GroupPhotosProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const [selection, setSelection] = useState<Selection>(new Map());
  const [isChoosingTree, setIsChoosingTree] = useState(false);
  const photos = group.photos.map((photo) => ({
    ...photo,
    day: getLocalDay(photo.capture.takenAtLocal),
  }));
  const isEmpty = selection.size === 0;

  function toggleSelection(toggledPhotos: ImportSource[]): void {
    setSelection(togglePhotos(selection, toggledPhotos));
  }

  function moveSelection(destination: Destination): void {
    onMove(new Set(selection.keys()), destination);
    // Photos without a place are often of many trees, so they are sorted one after another.
    if (getGroupStatus(group) === 'needsPin' && !areAllSelected(selection, photos)) {
      setSelection(new Map());
    } else {
      onClose();
    }
  }

  const intro = (
    <View style={[styles.intro, hasLargeText && styles.stackedIntro]}>
      <Text variant="caption" color="textSecondary" style={!hasLargeText && styles.fill}>
        {strings.groupPhotos.hint}
      </Text>
      <Chip
        label={areAllSelected(selection, photos) ? strings.deselectAll : strings.selectAll}
        onPress={() => toggleSelection(photos)}
      />
    </View>
  );

  return (
    <Screen
      layout="fixed"
      header={<ScreenHeader title={getGroupName(group)} onLeadingPress={onClose} />}
      footer={
        <ButtonRow>
          {!group.isLeftOut && (
            <Button
              label={strings.review.leaveOut}
              variant="secondary"
              isDisabled={isEmpty}
              onPress={() => moveSelection({ kind: 'leftOut' })}
            />
          )}
          <Button
            label={strings.groupPhotos.move}
            isDisabled={isEmpty}
            onPress={() => setIsChoosingTree(true)}
          />
        </ButtonRow>
      }
    >
      {!hasLargeText && intro}
      <FlashList
        data={splitIntoChunks(photos, COLUMN_COUNT)}
        ListHeaderComponent={hasLargeText ? intro : null}
        extraData={selection}
        renderItem={({ item }) => (
          <PhotoRow photos={item} selection={selection} showsDates onToggle={toggleSelection} />
        )}
      />
      <DestinationSheet
        isOpen={isChoosingTree}
        source={group}
        groups={groups}
        photoCount={selection.size}
        onSelect={moveSelection}
        onClose={() => setIsChoosingTree(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
  stackedIntro: { flexDirection: 'column', alignItems: 'flex-start', gap: 0 },
  fill: { flex: 1 },
});
