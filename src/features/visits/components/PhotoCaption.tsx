import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Badge, Text } from '@/shared/components';
import { visitStrings } from '@/shared/constants/strings/visits';
import { spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { formatLocalDate } from '@/shared/utils/formatDate';

import type { DisplayVisit } from '../types';
import { VisitAuthor } from './VisitAuthor';

/** A longer note scrolls, so that it never hides the photo. */
const MAX_NOTE_HEIGHT = 116;

export interface PhotoCaptionProps {
  entry: DisplayVisit;
}

export function PhotoCaption({ entry }: PhotoCaptionProps): ReactElement {
  const { takenAtLocal, isDateEstimated, note } = entry.visit;
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.caption}>
      <View style={!hasLargeText && styles.row}>
        <Text variant="title" style={!hasLargeText && styles.date}>
          {formatLocalDate(takenAtLocal, 'long')}
        </Text>
        <VisitAuthor entry={entry} />
      </View>
      {isDateEstimated ? (
        <Badge label={visitStrings.estimated} />
      ) : (
        <Text variant="caption">{formatLocalDate(takenAtLocal, 'time')}</Text>
      )}
      {note !== '' && (
        <ScrollView style={styles.note}>
          <Text selectable>{note}</Text>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: 2, paddingHorizontal: spacing.screen, paddingVertical: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  date: { flex: 1 },
  note: { maxHeight: MAX_NOTE_HEIGHT, marginTop: 6 },
});
