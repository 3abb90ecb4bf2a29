import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { UserAvatar } from '@/features/session';
import { useDiary } from '@/lib/diary/hooks';

import type { Person } from '../types';
import { getPersonName } from '../utils/personName';
import { FollowButton } from './FollowButton';
import { PROFILE_PICTURE_SIZE, ProfileRow } from './ProfileRow';

export interface PersonRowProps {
  person: Person;
  details?: string;
  isFollowedOnServer: boolean;
}

export function PersonRow({ person, details, isFollowedOnServer }: PersonRowProps): ReactElement {
  const { id } = person;
  const displayName = getPersonName(person);
  const { userId } = useDiary();
  return (
    <ProfileRow
      picture={
        <UserAvatar name={displayName} avatarUrl={person.avatarUrl} size={PROFILE_PICTURE_SIZE} />
      }
      name={displayName}
      details={details}
      onPress={() => router.push(`/person/${id}`)}
      trailing={
        id !== userId && (
          <FollowButton
            relation={{ kind: 'user', targetId: id }}
            rowName={displayName}
            isFollowedOnServer={isFollowedOnServer}
          />
        )
      }
    />
  );
}
