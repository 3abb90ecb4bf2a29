import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingTreeView } from '@/features/trees';
import { useDiaryQuery } from '@/lib/diary/hooks';
import { QueryBoundary, Screen, ScreenHeader } from '@/shared/components';

import { RevisitCamera } from '../components/RevisitCamera';
import { getRevisit } from '../services/getRevisit';

export function RevisitScreen(): ReactElement {
  const { treeId } = useLocalSearchParams<{ treeId: string }>();
  const query = useDiaryQuery(['revisit', treeId], (diary) => getRevisit(diary, treeId));

  if (query.data) {
    return <RevisitCamera key={treeId} revisit={query.data} onDraftCreated={query.refetch} />;
  }
  return (
    <Screen layout="fixed" header={<ScreenHeader leading="close" />}>
      <QueryBoundary query={query} skeleton={<></>}>
        {() => <MissingTreeView />}
      </QueryBoundary>
    </Screen>
  );
}
