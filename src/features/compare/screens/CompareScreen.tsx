import { router, Stack } from 'expo-router';
import Move from 'lucide-react-native/icons/move';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { canAlignVisit, getCropLayout } from '@/features/alignment';
import { OriginalDownload } from '@/features/sync';
import { useDiary } from '@/lib/diary/hooks';
import { Button, IconButton, Screen, ScreenHeader, Text } from '@/shared/components';
import { compareStrings as strings } from '@/shared/constants/strings/compare';
import { spacing } from '@/shared/constants/theme';

import { AlignmentStatus } from '../components/AlignmentStatus';
import { PairWipe } from '../components/PairWipe';
import { PhotoStage } from '../components/PhotoStage';
import { type PairSelection, VisitPairBoundary } from '../components/VisitPairBoundary';
import { VisitPairPicker } from '../components/VisitPairPicker';
import { formatTimeApart } from '../utils/formatTimeApart';

export function CompareScreen(): ReactElement {
  return (
    <>
      {/* On iOS a swipe anywhere would go back instead of moving the divider. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <VisitPairBoundary title={strings.title}>
        {(selection) => <Comparison {...selection} />}
      </VisitPairBoundary>
    </>
  );
}

function Comparison({ tree, ...selection }: PairSelection): ReactElement {
  const { userId } = useDiary();
  const { then, now } = selection.pair;
  const layout = getCropLayout([then.cover, now.cover]);
  const alignableCovers = [now, then].filter(({ visit }) => canAlignVisit(userId, tree, visit));
  const [adjustable] = alignableCovers;
  const reference = adjustable === now ? then : now;

  const adjustButton = adjustable && (
    <IconButton
      icon={Move}
      label={strings.adjust}
      onPress={() =>
        router.push(`/visit/${adjustable.visit.id}/align?reference=${reference.visit.id}`)
      }
    />
  );

  return (
    <Screen
      layout="fixed"
      header={<ScreenHeader title={strings.title} trailing={adjustButton} />}
      footer={
        <Button
          label={strings.shareThenAndNow}
          icon={Share}
          onPress={() =>
            router.push(`/tree/${tree.id}/then-and-now?then=${then.visit.id}&now=${now.visit.id}`)
          }
        />
      }
    >
      <OriginalDownload photo={then.cover} />
      <OriginalDownload photo={now.cover} />
      <PhotoStage>
        {(bounds) => <PairWipe pair={selection.pair} layout={layout} bounds={bounds} />}
      </PhotoStage>
      <View style={styles.summary}>
        <Text role="heading" variant="title" style={styles.timeApart}>
          {formatTimeApart(then.visit.takenAtLocal, now.visit.takenAtLocal)}
        </Text>
        <AlignmentStatus isLinedUp={layout.isLinedUp} alignableCovers={alignableCovers} />
      </View>
      <VisitPairPicker {...selection} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  timeApart: { flex: 1 },
});
