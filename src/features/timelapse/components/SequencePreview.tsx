import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { AlignedPhoto, type CropLayout } from '@/features/alignment';
import type { VisitCover } from '@/features/visits';
import { Badge, IconButton, RingsMark } from '@/shared/components';
import { timelapseStrings as strings } from '@/shared/constants/strings/timelapse';
import { radii, sizes, spacing } from '@/shared/constants/theme';
import { useTheme } from '@/shared/hooks/useTheme';
import { formatLocalDate } from '@/shared/utils/formatDate';

import { usePreviewSize } from '../hooks/usePreviewSize';
import type { TimelapseOptions } from '../schema';
import { getCrossfadeSeconds } from '../utils/videoSettings';

const HEIGHT_SHARE = 0.37;

export interface SequencePreviewProps {
  covers: VisitCover[];
  layout: CropLayout;
  options: TimelapseOptions;
}

/** Plays the chosen thumbnails in a loop, cropped and timed as the video will be. */
export function SequencePreview({ covers, layout, options }: SequencePreviewProps): ReactElement {
  const { colors } = useTheme();
  const size = usePreviewSize(layout.aspectRatio, HEIGHT_SHARE);
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  const [step, setStep] = useState(0);
  const current = covers[step % covers.length];
  const transitionDuration = 1000 * getCrossfadeSeconds(options);

  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    const timer = setInterval(() => setStep((value) => value + 1), 1000 * options.photoSeconds);
    return () => clearInterval(timer);
  }, [isPlaying, options.photoSeconds]);

  // The previous photo lies under the one that fades in, and the next one loads unseen.
  const layers = [step - 1, step, step + 1].map((layerStep) => {
    const entry = covers[layerStep % covers.length];
    const opacity = layerStep > step ? 0 : 1;
    return (
      entry && (
        <Animated.View
          key={layerStep}
          style={[styles.layer, { opacity, transitionProperty: 'opacity', transitionDuration }]}
        >
          <AlignedPhoto
            photo={entry.cover}
            layout={layout}
            width={size.width}
            variant="thumbnail"
            isAnimated={false}
          />
        </Animated.View>
      )
    );
  });

  return (
    <View style={[styles.frame, size, { backgroundColor: colors.surface }]}>
      <View accessible role="img" aria-label={strings.preview} style={StyleSheet.absoluteFill}>
        {layers}
        {current && options.hasDates && (
          <View style={styles.date}>
            <Badge label={formatLocalDate(current.visit.takenAtLocal)} tone="onPhoto" />
          </View>
        )}
      </View>
      {current === undefined ? (
        <RingsMark icon={Clapperboard} />
      ) : (
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? strings.pause : strings.play}
          variant="onPhoto"
          onPress={() => setIsPlaying(!isPlaying)}
          style={styles.playButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  layer: { position: 'absolute' },
  date: {
    position: 'absolute',
    left: spacing.md,
    right: sizes.touchTarget + spacing.md,
    bottom: spacing.md,
  },
  playButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
