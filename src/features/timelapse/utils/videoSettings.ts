import type { VideoSettings } from '@/lib/platform';
import { themes } from '@/shared/constants/theme';
import type { Size } from '@/shared/types/size';

import type { TimelapseOptions } from '../schema';

const FRAMES_PER_SECOND = 30;
const SHORT_SIDE_PX = 1080;
/** Many phones encode nothing larger than 1920×1080, so a panorama is cropped to 16:9. */
const MAX_LONG_SIDE_PX = 1920;
const CROSSFADE_SHARE = 0.4;
const MAX_CROSSFADE_SECONDS = 0.5;

function getVideoSize(aspectRatio: number): Size {
  const exactLongSide = Math.round(SHORT_SIDE_PX * Math.max(aspectRatio, 1 / aspectRatio));
  // H.264 needs even sides.
  const longSide = Math.min(MAX_LONG_SIDE_PX, exactLongSide - (exactLongSide % 2));
  return aspectRatio > 1
    ? { width: longSide, height: SHORT_SIDE_PX }
    : { width: SHORT_SIDE_PX, height: longSide };
}

export function getCrossfadeSeconds({ hasCrossfade, photoSeconds }: TimelapseOptions): number {
  return hasCrossfade ? Math.min(MAX_CROSSFADE_SECONDS, CROSSFADE_SHARE * photoSeconds) : 0;
}

export function getVideoSettings(aspectRatio: number, options: TimelapseOptions): VideoSettings {
  const { onPhoto, scrim } = themes.light.colors;
  return {
    size: getVideoSize(aspectRatio),
    framesPerSecond: FRAMES_PER_SECOND,
    framesPerPhoto: Math.round(options.photoSeconds * FRAMES_PER_SECOND),
    crossfadeFrameCount: Math.round(getCrossfadeSeconds(options) * FRAMES_PER_SECOND),
    captionColors: { text: onPhoto, background: scrim },
  };
}
