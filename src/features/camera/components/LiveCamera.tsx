import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDevicePosition, usePlatform } from '@/lib/platform/hooks';
import { Banner, IconButton, LargeTextScrollView } from '@/shared/components';
import { cameraStrings } from '@/shared/constants/strings/camera';
import { commonStrings } from '@/shared/constants/strings/common';
import { radii, sizes, spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import type { Coordinates } from '@/shared/types/geo';
import type { Size } from '@/shared/types/size';
import { getErrorMessage } from '@/shared/utils/errors';

import { useAim } from '../hooks/useAim';
import type { CaptureState } from '../hooks/useCapture';
import { buildCapture } from '../services/captureDraft';
import type { Aim } from '../utils/aim';
import { CameraFrame } from './CameraFrame';
import { ShutterButton } from './ShutterButton';
import { ThirdsGrid } from './ThirdsGrid';

/** A coarser fix, such as the system's approximate location, would pin the wrong tree. */
const MAX_POSITION_ERROR_METERS = 100;

export interface FrameState {
  frameSize: Size;
  aim: Aim | null;
  position: Coordinates | null;
}

export interface LiveCameraProps {
  capture: CaptureState;
  renderOverlay: (frame: FrameState) => ReactNode;
  /** Shown between the frame and the shutter. */
  toolbar?: ReactNode;
  /** Shown to the left of the shutter. */
  leadingControl?: ReactNode;
  onCameraError: (error: Error) => void;
}

/** The preview and its controls. Camera, compass and location run only while it is mounted. */
export function LiveCamera({
  capture: { cameraRef, isBusy, error, takePhoto, retry },
  renderOverlay,
  toolbar,
  leadingControl,
  onCameraError,
}: LiveCameraProps): ReactElement {
  const { CameraView, clock } = usePlatform();
  const aim = useAim();
  const fix = useDevicePosition(true);
  const position = (fix?.accuracyMeters ?? 0) <= MAX_POSITION_ERROR_METERS ? fix : null;
  const hasLargeText = useHasLargeText();
  const [isReady, setIsReady] = useState(false);
  const [hasGrid, setHasGrid] = useState(false);

  const errorBanner = error !== null && (
    <Banner
      tone="danger"
      message={getErrorMessage(error)}
      action={retry ? { label: commonStrings.tryAgain, onPress: retry } : undefined}
      style={!hasLargeText && styles.errorOverPreview}
    />
  );

  return (
    <>
      <CameraFrame>
        {(frameSize) => (
          <>
            <CameraView
              ref={cameraRef}
              style={StyleSheet.absoluteFill}
              onReady={() => setIsReady(true)}
              onError={onCameraError}
            />
            {hasGrid && <ThirdsGrid />}
            {renderOverlay({ frameSize, aim, position })}
            {!hasLargeText && errorBanner}
          </>
        )}
      </CameraFrame>
      <View style={styles.toolbar}>
        <LargeTextScrollView style={styles.scrollingToolbar}>
          {hasLargeText && errorBanner ? errorBanner : toolbar}
        </LargeTextScrollView>
      </View>
      <View style={styles.shutterRow}>
        <View style={styles.side}>{leadingControl}</View>
        <ShutterButton
          isReady={isReady}
          isBusy={isBusy}
          onPress={() => takePhoto(buildCapture(clock.getNow(), position, aim))}
        />
        <View style={styles.side}>
          <IconButton
            icon={Grid3x3}
            label={hasGrid ? cameraStrings.hideGrid : cameraStrings.showGrid}
            variant={hasGrid ? 'primary' : 'muted'}
            onPress={() => setHasGrid(!hasGrid)}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  errorOverPreview: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    bottom: spacing.sm,
  },
  toolbar: {
    minHeight: sizes.touchTarget,
    marginTop: spacing.sm,
    marginBottom: spacing.screen,
    paddingHorizontal: spacing.screen,
  },
  scrollingToolbar: { maxHeight: 150, borderRadius: radii.control },
  shutterRow: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.lg },
  side: { flex: 1, alignItems: 'center' },
});
