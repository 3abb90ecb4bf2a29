import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import RotateCcwSquare from 'lucide-react-native/icons/rotate-ccw-square';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoImage } from '@/features/photos';
import { OriginalDownload } from '@/features/sync';
import type { VisitCover } from '@/features/visits';
import { useUnits } from '@/lib/preferences/hooks';
import { cameraStrings } from '@/shared/constants/strings/camera';
import { formatLocalDate } from '@/shared/utils/formatDate';
import { formatDistance } from '@/shared/utils/formatNumber';
import { getDistanceMeters } from '@/shared/utils/geo';

import { useLinedUpFeedback } from '../hooks/useLinedUpFeedback';
import { getQuarterTurnDeg } from '../utils/aim';
import { getHint, type Hint } from '../utils/hint';
import { FrameGuides } from './FrameGuides';
import { HintPill } from './HintPill';
import type { FrameState } from './LiveCamera';
import { RotatedLayer } from './RotatedLayer';
import { TiltBubble } from './TiltBubble';

const HINT_ICONS: Record<Hint['kind'], LucideIcon> = {
  turnLeft: ArrowLeft,
  turnRight: ArrowRight,
  tiltUp: ArrowUp,
  tiltDown: ArrowDown,
  holdSideways: RotateCcwSquare,
  holdUpright: RotateCcwSquare,
  linedUp: Check,
};

export interface ReferenceOverlayProps extends FrameState {
  reference: VisitCover;
  opacity: number;
}

/** The faint earlier photo, with the hints that lead back to where it was taken. */
export function ReferenceOverlay({
  reference: { visit, cover },
  opacity,
  frameSize,
  aim,
  position,
}: ReferenceOverlayProps): ReactElement {
  const units = useUnits();
  const { headingDeg, pitchDeg, lat, lng } = visit;
  const isLandscape = cover.width > cover.height;
  const hint = getHint(aim, { headingDeg, pitchDeg, isLandscape });
  useLinedUpFeedback(hint);

  const landscapeRotationDeg = getQuarterTurnDeg(aim?.rollDeg ?? 0) === 90 ? -90 : 90;
  const date = formatLocalDate(visit.takenAtLocal, 'long');
  const captionParts = [date];
  if (position !== null && lat !== null && lng !== null) {
    const distance = formatDistance(getDistanceMeters(position, { lat, lng }), units);
    captionParts.push(cameraStrings.reference.distance(distance));
  }

  return (
    <>
      <OriginalDownload photo={cover} />
      <RotatedLayer frameSize={frameSize} rotationDeg={isLandscape ? landscapeRotationDeg : 0}>
        {/* A square or 16:9 photo is a centre crop of the sensor, so `contain` keeps its scale. */}
        <PhotoImage
          photo={cover}
          variant="full"
          contentFit="contain"
          accessibilityLabel={cameraStrings.reference.overlay(date)}
          style={[StyleSheet.absoluteFill, { opacity }]}
        />
      </RotatedLayer>
      {aim !== null && headingDeg !== null && pitchDeg !== null && (
        <TiltBubble aim={aim} targetPitchDeg={pitchDeg} />
      )}
      <FrameGuides frameSize={frameSize} aim={aim} caption={captionParts.join(' · ')}>
        {hint !== null && (
          <HintPill
            icon={HINT_ICONS[hint.kind]}
            label={cameraStrings.hint[hint.kind](hint.degrees)}
            isSuccess={hint.kind === 'linedUp'}
          />
        )}
      </FrameGuides>
    </>
  );
}
