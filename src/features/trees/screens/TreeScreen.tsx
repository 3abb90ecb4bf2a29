import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { listTimelineVisits } from '@/features/visits';
import { useDiaryQuery } from '@/lib/diary/hooks';
import { useDiaryPages } from '@/lib/diary/useDiaryPages';
import { QueryBoundary, Screen, ScreenHeader } from '@/shared/components';

import { MissingTreeView } from '../components/MissingTreeView';
import { TreePage } from '../components/TreePage';
import { TreePageSkeleton } from '../components/TreePageSkeleton';
import type { TreePageSlots } from '../components/treePageSlots';
import { getTreeOverview } from '../services/treeOverview';

export function TreeScreen(slots: TreePageSlots): ReactElement {
  const { treeId, visitId } = useLocalSearchParams<{ treeId: string; visitId?: string }>();
  const overview = useDiaryQuery(['treeOverview', treeId], (diary) =>
    getTreeOverview(diary, treeId),
  );
  const timeline = useDiaryPages(['timeline', treeId], (diary, range) =>
    listTimelineVisits(diary, treeId, range),
  );

  if (overview.data && timeline.data) {
    return <TreePage {...overview.data} timeline={timeline} visitId={visitId} slots={slots} />;
  }

  if (overview.data === null || overview.error || timeline.error) {
    return (
      <Screen layout="fixed" header={<ScreenHeader fallbackHref="/trees" />}>
        <QueryBoundary<unknown> query={timeline.error ? timeline : overview}>
          {() => <MissingTreeView />}
        </QueryBoundary>
      </Screen>
    );
  }

  return <TreePageSkeleton />;
}
