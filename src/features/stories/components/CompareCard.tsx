import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/features/photos';
import { Card, Icon, Text, Touchable } from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';
import { radii, spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { formatLocalDate } from '@/shared/utils/formatDate';

import type { Story } from '../types';

const strings = storyStrings.story;

export interface CompareCardProps {
  story: Story;
}

/** The first and the latest visit, which open the comparison. */
export function CompareCard({ story }: CompareCardProps): ReactElement | null {
  const hasLargeText = useHasLargeText();
  const { oldestVisit } = story;
  const [newestVisit] = story.visits;
  if (!oldestVisit || !newestVisit || oldestVisit.id === newestVisit.id) {
    return null;
  }
  const range = strings.compareRange(
    formatLocalDate(oldestVisit.takenAtLocal, 'monthYearShort'),
    formatLocalDate(newestVisit.takenAtLocal, 'monthYearShort'),
  );

  return (
    <Touchable
      aria-label={`${strings.compare}, ${range}`}
      onPress={() => router.push(`/s/${story.id}/compare`)}
    >
      <Card style={[styles.card, hasLargeText && styles.textOnlyCard]}>
        {!hasLargeText && (
          <View style={styles.photos}>
            <PhotoImage photo={oldestVisit.photos[0] ?? null} style={styles.photo} />
            <PhotoImage photo={newestVisit.photos[0] ?? null} style={styles.photo} />
          </View>
        )}
        <View style={styles.text}>
          <Text variant="cardTitle">{strings.compare}</Text>
          <Text variant="caption" color="textSecondary">
            {range}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
  textOnlyCard: { padding: spacing.lg },
  photos: { flexDirection: 'row', gap: 2, borderRadius: radii.control, overflow: 'hidden' },
  photo: { width: 52, height: 68 },
  text: { flex: 1, gap: 2 },
});
