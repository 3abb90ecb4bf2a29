import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemorialCard, TreeHeading, TreePaper } from '@/features/trees';
import { useUnits } from '@/lib/preferences/hooks';
import { Card, SettingsGroup, Text } from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';
import { spacing } from '@/shared/constants/theme';
import { formatDistance } from '@/shared/utils/formatNumber';

import type { Story } from '../types';
import { CompareCard } from './CompareCard';
import { FollowButton } from './FollowButton';
import { LikeButton } from './LikeButton';
import { PersonRow } from './PersonRow';
import { StoryMap } from './StoryMap';

const strings = storyStrings.story;

export interface StoryOverviewProps {
  story: Story;
}

/** Everything between a story's hero and its visits. */
export function StoryOverview({ story }: StoryOverviewProps): ReactElement {
  const { id, name, species, location, memorial, storyNote, credits } = story;
  const units = useUnits();

  return (
    <TreePaper>
      <TreeHeading tree={{ name, species, privacy: 'public', ...location }} />
      {memorial !== null && <MemorialCard memorial={memorial} />}
      <View style={styles.actions}>
        <FollowButton
          relation={{ kind: 'tree', targetId: id }}
          isFollowedOnServer={story.isFollowed}
          style={styles.follow}
        />
        <LikeButton story={story} />
      </View>
      {storyNote !== '' && <Text>{storyNote}</Text>}
      <CompareCard story={story} />
      {credits.length > 0 && (
        <SettingsGroup title={strings.credits}>
          {credits.map((credit) => (
            <PersonRow
              key={credit.id}
              person={credit}
              details={strings.creditDetails(credit.isOwner, credit.visitCount)}
              isFollowedOnServer={credit.isFollowed}
            />
          ))}
        </SettingsGroup>
      )}
      <View style={styles.section}>
        <Text role="heading" variant="overline" color="textSecondary">
          {strings.location}
        </Text>
        <StoryMap location={location} />
        <Text variant="caption" color="textSecondary">
          {location.radiusMeters === null
            ? strings.exactLocation
            : strings.approximateLocation(formatDistance(location.radiusMeters, units))}
        </Text>
      </View>
      {story.visits.length === 0 && (
        <Card style={styles.section}>
          <Text role="heading" variant="title" align="center">
            {strings.noVisitsTitle}
          </Text>
          <Text color="textSecondary" align="center">
            {strings.noVisitsMessage}
          </Text>
        </Card>
      )}
    </TreePaper>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  follow: { flexGrow: 1 },
  section: { gap: spacing.sm },
});
