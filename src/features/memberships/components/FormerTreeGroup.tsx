import { useMutation, useQuery } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { useDiary } from '@/lib/diary/hooks';
import { useIsOffline } from '@/lib/platform/hooks';
import { SettingsGroup, showErrorToast, SwitchRow } from '@/shared/components';
import { membershipStrings } from '@/shared/constants/strings/memberships';
import { formatInstant } from '@/shared/utils/formatDate';

import {
  fetchFormerMemberships,
  type FormerMembership,
  setFormerOptOut,
} from '../services/formerMemberships';

const strings = membershipStrings.formerTrees;

/** The public opt-out for each tree that the user no longer keeps. Most users have none. */
export function FormerTreeGroup(): ReactElement | null {
  const diary = useDiary();
  const isOffline = useIsOffline();
  const { data: memberships = [], refetch } = useQuery({
    queryKey: ['formerMemberships', diary.userId],
    queryFn: () => fetchFormerMemberships(diary),
    enabled: !isOffline,
    staleTime: 0,
  });
  const change = useMutation({
    mutationFn: (choice: FormerMembership) => setFormerOptOut(diary, choice),
    onSuccess: () => refetch(),
    onError: showErrorToast,
  });

  if (memberships.length === 0) {
    return null;
  }
  return (
    <SettingsGroup title={strings.title} footnote={isOffline ? strings.offline : strings.footnote}>
      {memberships.map((membership) => {
        const { treeId, treeName, visitCount, endedAt } = membership;
        const isChanging = change.isPending && change.variables.treeId === treeId;
        return (
          <SwitchRow
            key={treeId}
            icon={EyeOff}
            label={strings.label(treeName)}
            description={strings.detail(visitCount, formatInstant(endedAt, 'medium'))}
            value={(isChanging ? change.variables : membership).isHiddenFromPublic}
            isDisabled={isOffline || change.isPending}
            onChange={(isHiddenFromPublic) => change.mutate({ ...membership, isHiddenFromPublic })}
          />
        );
      })}
    </SettingsGroup>
  );
}
