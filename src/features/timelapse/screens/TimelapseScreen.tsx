import { router, useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listPendingCovers } from '@/features/alignment';
import { getTreeSummary, MissingTreeView } from '@/features/trees';
import { listVisitCovers } from '@/features/visits';
import { useDiaryQuery } from '@/lib/diary/hooks';
import { QueryBoundary, Screen, ScreenHeader, Skeleton, StateView } from '@/shared/components';
import { timelapseStrings as strings } from '@/shared/constants/strings/timelapse';
import { radii, spacing } from '@/shared/constants/theme';

import { TimelapseEditor } from '../components/TimelapseEditor';
import { MIN_TIMELAPSE_VISITS } from '../schema';

export function TimelapseScreen(): ReactElement {
  const { treeId } = useLocalSearchParams<{ treeId: string }>();
  const query = useDiaryQuery(['timelapse', treeId], async (diary) => {
    const summary = await getTreeSummary(diary, treeId);
    const covers = await listVisitCovers(diary, treeId);
    const pendingCount = (await listPendingCovers(diary, treeId)).length;
    return summary && { tree: summary.tree, covers, pendingCount };
  });
  const header = <ScreenHeader title={strings.title} fallbackHref={`/tree/${treeId}`} />;

  if (query.data && query.data.covers.length >= MIN_TIMELAPSE_VISITS) {
    return <TimelapseEditor header={header} {...query.data} />;
  }
  const skeleton = (
    <View style={styles.skeleton}>
      <Skeleton style={styles.preview} />
      <Skeleton style={styles.strip} />
    </View>
  );
  const { title, message, action } = strings.tooFewVisits;
  return (
    <Screen layout="fixed" header={header}>
      <QueryBoundary query={query} skeleton={skeleton}>
        {(data) =>
          data === null ? (
            <MissingTreeView />
          ) : (
            <StateView
              icon={Clapperboard}
              title={title}
              message={message}
              action={{
                label: action,
                icon: Camera,
                onPress: () => router.replace(`/tree/${treeId}/revisit`),
              }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.xxl, paddingHorizontal: spacing.screen },
  preview: { alignSelf: 'center', height: '44%', aspectRatio: 3 / 4, borderRadius: radii.card },
  strip: { height: 90 },
});
