import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { PhotoImage } from '@/features/photos';
import { groupPhotosByDay, LocalTimePicker, type VisitPhotos } from '@/features/visits';
import type { CapturedPhoto } from '@/lib/db';
import { Badge, Banner, Touchable } from '@/shared/components';
import { treeFormStrings } from '@/shared/constants/strings/treeForm';
import { visitStrings } from '@/shared/constants/strings/visits';
import { radii, spacing } from '@/shared/constants/theme';
import { formatLocalDate } from '@/shared/utils/formatDate';
import { getLocalDay } from '@/shared/utils/localTime';

const strings = treeFormStrings.add;
const TILE_HEIGHT = 250;
const MULTIPLE_TILE_WIDTH = 165;

export interface DraftVisitsProps {
  photos: CapturedPhoto[];
  onChangeDay: (change: { fromDay: string; toDay: string }) => void;
}

/** One tile for each visit that the draft will become. A tap changes that visit's date. */
export function DraftVisits({ photos, onChangeDay }: DraftVisitsProps): ReactElement {
  const windowWidth = useWindowDimensions().width;
  const [editedDay, setEditedDay] = useState<string | null>(null);
  const visits = groupPhotosByDay(photos);
  const isSingleVisit = visits.length === 1;
  const width = isSingleVisit ? windowWidth - 2 * spacing.screen : MULTIPLE_TILE_WIDTH;

  function renderVisit(visitPhotos: VisitPhotos): ReactElement {
    const [{ file, capture }] = visitPhotos;
    const date = formatLocalDate(capture.takenAtLocal, isSingleVisit ? 'long' : 'medium');
    const spokenDate = capture.isDateEstimated ? `${date}, ${visitStrings.estimated}` : date;
    return (
      <Touchable
        aria-label={strings.changeDate(spokenDate)}
        onPress={() => setEditedDay(getLocalDay(capture.takenAtLocal))}
        style={[styles.tile, { width }]}
      >
        <PhotoImage
          photo={file}
          variant={isSingleVisit ? 'full' : 'thumbnail'}
          style={StyleSheet.absoluteFill}
        />
        {visitPhotos.length > 1 && (
          <Badge
            tone="onPhoto"
            label={strings.photoCount(visitPhotos.length)}
            style={styles.count}
          />
        )}
        {capture.isDateEstimated && <Badge label={visitStrings.estimated} />}
        <Badge tone="onPhoto" icon={Calendar} label={date} />
      </Touchable>
    );
  }

  return (
    <>
      <FlatList
        horizontal
        data={visits}
        keyExtractor={([cover]) => cover.file.id}
        renderItem={({ item }) => renderVisit(item)}
        scrollEnabled={!isSingleVisit}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}
      />
      {visits.some(([cover]) => cover.capture.isDateEstimated) && (
        <Banner tone="accent" message={strings.estimatedHint} />
      )}
      {editedDay !== null && (
        <LocalTimePicker
          mode="date"
          title={strings.dateTitle}
          value={editedDay}
          onChange={(toDay) => onChangeDay({ fromDay: editedDay, toDay })}
          onClose={() => setEditedDay(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.screen },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  tile: {
    height: TILE_HEIGHT,
    justifyContent: 'flex-end',
    gap: 6,
    padding: 10,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  count: { position: 'absolute', top: 10, right: 10 },
});
