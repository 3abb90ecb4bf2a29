import { router, useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { type ReactNode, useState } from 'react';

import { getTreeSummary, MissingTreeView } from '@/features/trees';
import { listVisitCovers, type VisitCover } from '@/features/visits';
import type { Tree } from '@/lib/db';
import { useDiaryQuery } from '@/lib/diary/hooks';
import { QueryBoundary, Screen, ScreenHeader, StateView } from '@/shared/components';
import { compareStrings as strings } from '@/shared/constants/strings/compare';

import { type PairIds, resolveVisitPair, type VisitPair } from '../utils/visitPair';

export interface PairSelection {
  tree: Tree;
  /** Oldest first. */
  covers: VisitCover[];
  pair: VisitPair;
  onPairChange: (ids: PairIds) => void;
}

export interface VisitPairBoundaryProps {
  title: string;
  children: (selection: PairSelection) => ReactNode;
}

/** Renders a screen for two visits of the route's tree, and else says why there are none. */
export function VisitPairBoundary({ title, children }: VisitPairBoundaryProps): ReactNode {
  const { treeId, then, now } = useLocalSearchParams<{ treeId: string } & PairIds>();
  const [pairIds, setPairIds] = useState<PairIds>({ then, now });
  const query = useDiaryQuery(['comparison', treeId], async (diary) => {
    const summary = await getTreeSummary(diary, treeId);
    return summary && { tree: summary.tree, covers: await listVisitCovers(diary, treeId) };
  });

  const pair = resolveVisitPair(query.data?.covers ?? [], pairIds);
  if (query.data && pair) {
    return children({ ...query.data, pair, onPairChange: setPairIds });
  }
  return (
    <Screen layout="fixed" header={<ScreenHeader title={title} />}>
      <QueryBoundary query={query}>
        {(comparison) =>
          comparison === null ? (
            <MissingTreeView />
          ) : (
            <StateView
              icon={Columns2}
              title={strings.tooFewTitle}
              message={strings.tooFewMessage}
              action={{
                label: strings.revisit,
                icon: Camera,
                onPress: () => router.replace(`/tree/${treeId}/revisit`),
              }}
              secondaryAction={{
                label: strings.importPhotos,
                onPress: () => router.replace(`/import?treeId=${treeId}`),
              }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
