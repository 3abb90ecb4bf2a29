import { useQuery, useQueryClient } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';

import { UserAvatar } from '@/features/session';
import { useDiary } from '@/lib/diary/hooks';
import { Chip, showErrorToast, showToast } from '@/shared/components';
import { storyStrings } from '@/shared/constants/strings/stories';

import { remoteQueryKeys, useRemoteQueryOptions } from '../hooks/remoteQuery';
import { fetchBlocks, unblockPerson } from '../services/moderation';
import type { Person } from '../types';
import { getPersonName } from '../utils/personName';
import { PROFILE_PICTURE_SIZE, ProfileRow } from './ProfileRow';
import { RemoteBoundary } from './RemoteBoundary';
import { RowList, RowListSkeleton } from './RowList';

const strings = storyStrings.follows;

export function BlockList(): ReactElement {
  const diary = useDiary();
  const queryClient = useQueryClient();
  const query = useQuery({
    ...useRemoteQueryOptions(remoteQueryKeys.blocks),
    queryFn: () => fetchBlocks(diary),
  });

  async function removeBlock(person: Person): Promise<void> {
    await unblockPerson(diary, person.id);
    showToast(strings.unblocked(getPersonName(person)));
    await queryClient.invalidateQueries({ queryKey: remoteQueryKeys.all });
  }

  function renderPerson(person: Person): ReactElement {
    const displayName = getPersonName(person);
    return (
      <ProfileRow
        picture={
          <UserAvatar name={displayName} avatarUrl={person.avatarUrl} size={PROFILE_PICTURE_SIZE} />
        }
        name={displayName}
        trailing={
          <Chip
            label={strings.unblock}
            accessibilityLabel={strings.unblockLabel(displayName)}
            onPress={() => void removeBlock(person).catch(showErrorToast)}
          />
        }
      />
    );
  }

  return (
    <RemoteBoundary query={query} skeleton={<RowListSkeleton />}>
      {({ people }) => (
        <RowList
          items={people}
          empty={{ icon: Ban, title: strings.noBlocksTitle, message: strings.noBlocksMessage }}
          renderRow={renderPerson}
        />
      )}
    </RemoteBoundary>
  );
}
