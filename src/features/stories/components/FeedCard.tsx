import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UserAvatar } from '@/features/session';
import { VisitCollage } from '@/features/visits';
import { Badge, IconButton, Skeleton, Text, Touchable } from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';
import { visitStrings } from '@/shared/constants/strings/visits';
import { sizes, spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { formatLocalDate } from '@/shared/utils/formatDate';

import type { FeedItem } from '../types';
import { getPersonName } from '../utils/personName';
import { toDisplayVisit } from '../utils/storyVisits';

const strings = storyStrings.feed;
const MAX_NOTE_LINES = 4;

export interface FeedCardProps {
  item: FeedItem;
  onOpenMenu: () => void;
}

export function FeedCard({ item, onOpenMenu }: FeedCardProps): ReactElement {
  const { story, author, note, takenAtLocal, isDateEstimated } = item;
  const hasLargeText = useHasLargeText();
  const byline = strings.byline(getPersonName(author), formatLocalDate(takenAtLocal));
  const openStory = (): void => router.push(`/s/${story.id}`);

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={`${story.name}, ${byline}`}
          onPress={openStory}
          style={styles.identity}
        >
          {!hasLargeText && (
            <UserAvatar name={getPersonName(author)} avatarUrl={author.avatarUrl} size={36} />
          )}
          <View style={styles.text}>
            <Text variant="cardTitle" numberOfLines={2}>
              {story.name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {byline}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon={Ellipsis}
          label={visitStrings.menu.open(formatLocalDate(takenAtLocal, 'long'))}
          onPress={onOpenMenu}
          style={styles.menuButton}
        />
      </View>
      <View>
        <VisitCollage entry={toDisplayVisit(item)} coverVariant="full" onOpenPhoto={openStory} />
        <View style={styles.badges}>
          {story.isMemorial && <Badge tone="onPhoto" label={storyStrings.person.memorial} />}
          {isDateEstimated && <Badge label={visitStrings.estimated} />}
        </View>
      </View>
      {note !== '' && <Text numberOfLines={MAX_NOTE_LINES}>{note}</Text>}
    </View>
  );
}

export function FeedCardSkeleton(): ReactElement {
  return (
    <View style={styles.card}>
      <Skeleton style={styles.headerSkeleton} />
      <Skeleton style={styles.photoSkeleton} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.screen,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  identity: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  text: { flex: 1 },
  menuButton: { marginRight: -10 },
  badges: {
    position: 'absolute',
    top: 10,
    left: 10,
    right: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
  headerSkeleton: { width: '60%', height: sizes.touchTarget },
  photoSkeleton: { aspectRatio: 0.9 },
});
