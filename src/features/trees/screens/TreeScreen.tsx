import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listTimelineVisits } from '@/features/visits';
import { useDiaryQuery } from '@/lib/diary/hooks';
import { useDiaryPages } from '@/lib/diary/useDiaryPages';
import { QueryBoundary, Screen, ScreenHeader, Skeleton } from '@/shared/components';
import { radii, spacing } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';

import { MissingTreeView } from '../components/MissingTreeView';
import { useHeroHeight } from '../components/TreeHero';
import { TreePage } from '../components/TreePage';
import type { TreePageSlots } from '../components/treePageSlots';
import { getTreeOverview } from '../services/treeOverview';

export function TreeScreen(slots: TreePageSlots): ReactElement {
  const { treeId, visitId } = useLocalSearchParams<{ treeId: string; visitId?: string }>();
  const { colors } = useTheme();
  const heroHeight = useHeroHeight();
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

  return (
    <View aria-busy style={[styles.page, { backgroundColor: colors.background }]}>
      <Skeleton style={[styles.hero, { height: heroHeight }]} />
      <View style={[styles.paper, { backgroundColor: colors.background }]}>
        <Skeleton style={styles.name} />
        <Skeleton style={styles.species} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  hero: { borderRadius: 0 },
  paper: {
    gap: spacing.sm,
    marginTop: -radii.sheet,
    padding: spacing.screen,
    borderRadius: radii.sheet,
  },
  name: { width: '55%', height: 34 },
  species: { width: '40%', height: 18 },
});
