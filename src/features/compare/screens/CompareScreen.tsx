import { router } from 'expo-router';
import Move from 'lucide-react-native/icons/move';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { getCropLayout } from '@/features/alignment';
import { OriginalDownload } from '@/features/sync';
import { Button, IconButton, Screen, ScreenHeader } from '@/shared/components';
import { compareStrings as strings } from '@/shared/constants/strings/compare';

import { AlignmentStatus } from '../components/AlignmentStatus';
import { PairComparison } from '../components/PairComparison';
import { type PairSelection, VisitPairBoundary } from '../components/VisitPairBoundary';
import { useAlignableCovers } from '../hooks/useAlignableCovers';

export function CompareScreen(): ReactElement {
  return (
    <VisitPairBoundary title={strings.title}>
      {(selection) => <Comparison {...selection} />}
    </VisitPairBoundary>
  );
}

function Comparison({ tree, ...selection }: PairSelection): ReactElement {
  const { then, now } = selection.pair;
  const layout = getCropLayout([then.cover, now.cover]);
  const alignableCovers = useAlignableCovers(tree, selection.pair);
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
      layout="stage"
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
      <PairComparison {...selection} layout={layout}>
        <AlignmentStatus isLinedUp={layout.isLinedUp} alignableCovers={alignableCovers} />
      </PairComparison>
    </Screen>
  );
}
