import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useShareViewImage } from '@/lib/share/hooks';
import { Banner, Button, Sheet, Text } from '@/shared/components';
import { commonStrings } from '@/shared/constants/strings/common';
import { yearReviewStrings as strings } from '@/shared/constants/strings/yearReview';
import { radii, spacing } from '@/shared/constants/theme';
import { FontScalingContext } from '@/shared/hooks/useHasLargeText';
import { useTheme } from '@/shared/hooks/useTheme';
import { getErrorMessage } from '@/shared/utils/errors';

import type { YearReview } from '../services/yearReview';
import { Collage } from './Collage';
import { MonthStrip } from './MonthStrip';
import { YearFigures } from './YearFigures';

export interface ShareYearSheetProps {
  review: YearReview;
  isOpen: boolean;
  onClose: () => void;
}

/** Shows the image before it is shared. It has photos and counts, but no name or place. */
export function ShareYearSheet({ review, isOpen, onClose }: ShareYearSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <ShareYearContent review={review} />
    </Sheet>
  );
}

function ShareYearContent({ review }: Pick<ShareYearSheetProps, 'review'>): ReactElement {
  const { colors } = useTheme();
  const viewRef = useRef<View>(null);
  const share = useShareViewImage();
  const [loadedVisitIds, setLoadedVisitIds] = useState<string[]>([]);
  const isPhotoLoading = review.collagePhotos.some(
    ({ visitId, localPath, thumbnailPath }) =>
      (thumbnailPath ?? localPath) !== null && !loadedVisitIds.includes(visitId),
  );

  return (
    <>
      <View style={styles.frame}>
        <View
          ref={viewRef}
          collapsable={false}
          style={[styles.image, { backgroundColor: colors.surfaceMuted }]}
        >
          <FontScalingContext value={false}>
            <View style={styles.heading}>
              <Text variant="title">{strings.title(review.year)}</Text>
              <Text variant="italic" color="textSecondary">
                {commonStrings.appName}
              </Text>
            </View>
            <Collage
              photos={review.collagePhotos}
              onPhotoLoadEnd={({ visitId }) => setLoadedVisitIds((ids) => [...ids, visitId])}
            />
            <YearFigures review={review} />
            <MonthStrip review={review} />
          </FontScalingContext>
        </View>
      </View>
      {share.error && <Banner tone="danger" message={getErrorMessage(share.error)} />}
      <Button
        label={strings.shareImage}
        icon={Share}
        isLoading={isPhotoLoading || share.isPending}
        onPress={() => share.mutate({ viewRef, fileName: strings.fileName(review.year) })}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {strings.shareNotice}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.card },
  image: { gap: spacing.sm, padding: spacing.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
