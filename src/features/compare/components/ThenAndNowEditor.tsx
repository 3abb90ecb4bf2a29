import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { getCropLayout } from '@/features/alignment';
import { useShareViewImage } from '@/lib/share/hooks';
import {
  Banner,
  Button,
  Screen,
  ScreenHeader,
  SegmentedControl,
  showErrorToast,
} from '@/shared/components';
import { commonStrings } from '@/shared/constants/strings/common';
import { compareStrings as strings } from '@/shared/constants/strings/compare';
import { shadows, spacing } from '@/shared/constants/theme';
import { getErrorMessage } from '@/shared/utils/errors';
import { formatLocalDate } from '@/shared/utils/formatDate';

import { useAlignableCovers } from '../hooks/useAlignableCovers';
import { usePreparedPhotos } from '../hooks/usePreparedPhotos';
import { type Arrangement, getCardLayout, getDefaultArrangement } from '../utils/cardLayout';
import { PAIR_SIDES, type PairSide } from '../utils/visitPair';
import { AlignmentStatus } from './AlignmentStatus';
import { PhotoStage } from './PhotoStage';
import { ThenAndNowCard } from './ThenAndNowCard';
import type { PairSelection } from './VisitPairBoundary';
import { VisitPairPicker } from './VisitPairPicker';

const IMAGE_LONG_SIDE_PX = 2_160;
const ARRANGEMENT_OPTIONS = (['sideBySide', 'stacked'] as const).map((value) => ({
  value,
  label: strings.arrangements[value],
}));

export function ThenAndNowEditor({ tree, ...selection }: PairSelection): ReactElement {
  const { pair } = selection;
  const cropLayout = getCropLayout([pair.then.cover, pair.now.cover]);
  const alignableCovers = useAlignableCovers(tree, pair);
  const [chosenArrangement, setChosenArrangement] = useState<Arrangement>();
  const arrangement = chosenArrangement ?? getDefaultArrangement(cropLayout.aspectRatio);
  const card = { treeName: tree.name, pair, cropLayout };

  const photos = usePreparedPhotos(pair);
  const share = useShareViewImage();
  const imageRef = useRef<View>(null);
  const imageSide = IMAGE_LONG_SIDE_PX / PixelRatio.get();
  const imageBounds = { width: imageSide, height: imageSide };

  // The full-size card is mounted again, and loads again, whenever this key changes.
  const imageKey = [arrangement, pair.then.cover.localPath, pair.now.cover.localPath].join();
  const [loadedKeys, setLoadedKeys] = useState<Partial<Record<PairSide, string>>>({});
  const isReady = photos.isReady && PAIR_SIDES.every((side) => loadedKeys[side] === imageKey);

  function shareImage(): void {
    share.mutate({ viewRef: imageRef, fileName: 'then-and-now' }, { onError: showErrorToast });
  }

  return (
    <View style={styles.root}>
      {/* The view that is captured, at the image's size. The screen covers it. */}
      <View ref={imageRef} aria-hidden collapsable={false} style={styles.image}>
        <ThenAndNowCard
          key={imageKey}
          {...card}
          cardLayout={getCardLayout(arrangement, cropLayout.aspectRatio, imageBounds)}
          onPhotoLoad={(side) => setLoadedKeys((keys) => ({ ...keys, [side]: imageKey }))}
        />
      </View>
      <Screen
        layout="stage"
        header={<ScreenHeader title={strings.thenAndNowTitle} />}
        contentStyle={styles.content}
        footer={
          <Button
            label={strings.shareImage}
            icon={Share}
            isDisabled={photos.error !== null}
            isLoading={photos.error === null && (!isReady || share.isPending)}
            onPress={shareImage}
          />
        }
      >
        <View style={styles.section}>
          <PhotoStage>
            {(bounds) => (
              <View
                accessible
                role="img"
                aria-label={strings.previewLabel(
                  formatLocalDate(pair.then.visit.takenAtLocal),
                  formatLocalDate(pair.now.visit.takenAtLocal),
                )}
                style={styles.preview}
              >
                <ThenAndNowCard
                  {...card}
                  cardLayout={getCardLayout(arrangement, cropLayout.aspectRatio, bounds)}
                />
              </View>
            )}
          </PhotoStage>
          <View style={styles.status}>
            <AlignmentStatus isLinedUp={cropLayout.isLinedUp} alignableCovers={alignableCovers} />
          </View>
          {photos.error && (
            <Banner
              tone="danger"
              message={getErrorMessage(photos.error)}
              action={{ label: commonStrings.tryAgain, onPress: photos.retry }}
            />
          )}
          <SegmentedControl
            label={strings.arrangement}
            options={ARRANGEMENT_OPTIONS}
            value={arrangement}
            onChange={setChosenArrangement}
          />
        </View>
        <VisitPairPicker {...selection} />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  image: { position: 'absolute', alignSelf: 'flex-start', pointerEvents: 'none' },
  content: { gap: spacing.md },
  section: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  status: { alignItems: 'center' },
  preview: { boxShadow: shadows.floating },
});
