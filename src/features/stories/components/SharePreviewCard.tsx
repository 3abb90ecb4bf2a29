import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/features/photos';
import { useSession } from '@/features/session';
import { useDiary } from '@/lib/diary/hooks';
import { Card, Text } from '@/shared/components';
import { commonStrings } from '@/shared/constants/strings/common';
import { storyStrings } from '@/shared/constants/strings/stories';
import { visitStrings } from '@/shared/constants/strings/visits';
import { spacing } from '@/shared/constants/theme';

import type { SharePreview } from '../services/sharePreview';
import { getPreviewLocation } from '../utils/previewLocation';
import { StoryMap } from './StoryMap';

const strings = storyStrings.share;

export interface SharePreviewCardProps {
  preview: SharePreview;
  isExact: boolean;
}

/** The story in brief, as strangers and followers get it. */
export function SharePreviewCard({ preview, isExact }: SharePreviewCardProps): ReactElement {
  const { tree, cover, authors, hiddenVisitCount, isPending } = preview;
  const { userId } = useDiary();
  const ownName = useSession().account?.displayName ?? commonStrings.you.toLowerCase();
  const location = getPreviewLocation(tree, isExact);
  const details = [tree.species, location.placeName].filter(Boolean).join(' · ');
  const visitCount = authors.reduce((total, author) => total + author.visitCount, 0);
  const names = authors.map(({ id, displayName }) =>
    id === userId ? ownName : (displayName ?? visitStrings.unknownAuthor),
  );

  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline" color="textSecondary">
        {tree.privacy === 'public' && !isPending ? strings.liveTitle : strings.previewTitle}
      </Text>
      <Card style={styles.card}>
        <View style={styles.pictures}>
          <PhotoImage photo={cover} style={styles.picture} />
          <StoryMap location={location} style={styles.picture} />
        </View>
        <View style={styles.text}>
          <Text variant="title">{tree.name}</Text>
          {details !== '' && (
            <Text variant="italic" color="textSecondary">
              {details}
            </Text>
          )}
          {tree.memorial !== null && (
            <Text variant="caption">{strings.previewMemorial(tree.memorial.personName)}</Text>
          )}
          {tree.storyNote !== '' && (
            <Text variant="caption" numberOfLines={2}>
              {tree.storyNote}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {strings.previewSummary(visitCount, names)}
          </Text>
        </View>
      </Card>
      {hiddenVisitCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {strings.hiddenVisits(hiddenVisitCount)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { padding: 0, overflow: 'hidden' },
  pictures: { flexDirection: 'row', gap: 3 },
  picture: { flex: 1, height: 148, borderRadius: 0 },
  text: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
