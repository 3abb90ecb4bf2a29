import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PhotoImage } from '@/features/photos';
import { UserAvatar } from '@/features/session';
import { TreeName } from '@/features/trees';
import { Text } from '@/shared/components';
import { commonStrings } from '@/shared/constants/strings/common';
import { membershipStrings } from '@/shared/constants/strings/memberships';
import { radii, spacing } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';

import type { InvitePreview } from '../services/join';

const strings = membershipStrings.join;
const COVER_HEIGHT_RATIO = 0.34;
const AVATAR_SIZE = 52;
const AVATAR_BORDER_WIDTH = 4;

export interface InvitePreviewHeadingProps {
  preview: InvitePreview;
}

export function InvitePreviewHeading({ preview }: InvitePreviewHeadingProps): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const { name, species, isMemorial, isMember, owner, coverUrl } = preview;
  const ownerName = owner.displayName ?? commonStrings.unnamedPerson;
  const details = [species, isMemorial && strings.memorial].filter(Boolean).join(' · ');

  return (
    <View style={styles.heading}>
      <PhotoImage
        photo={{ thumbnailUrl: coverUrl }}
        style={[styles.cover, { height: height * COVER_HEIGHT_RATIO }]}
      />
      <View style={[styles.avatar, { borderColor: colors.background }]}>
        <UserAvatar name={ownerName} avatarUrl={owner.avatarUrl} size={AVATAR_SIZE} />
      </View>
      <Text color="textSecondary" align="center">
        {isMember ? strings.alreadyMember : strings.invitedBy(ownerName)}
      </Text>
      <TreeName align="center">{name}</TreeName>
      {details !== '' && (
        <Text variant="italic" color="textSecondary" align="center">
          {details}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  cover: { borderRadius: radii.sheet },
  avatar: {
    alignSelf: 'center',
    marginTop: -(AVATAR_SIZE / 2 + AVATAR_BORDER_WIDTH + spacing.xs),
    borderWidth: AVATAR_BORDER_WIDTH,
    borderRadius: radii.pill,
  },
});
