import { CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';

import type { CameraViewProps } from '@/lib/platform';

const JPEG_QUALITY = 0.92;

export function NativeCameraView({ ref, style, onReady, onError }: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync({ quality: JPEG_QUALITY });
      if (picture === undefined) {
        throw new Error('takePictureAsync returned no picture: the camera is not mounted');
      }
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing="back"
      // Android reads `ratio`. On iOS the default photo preset is 4:3.
      ratio="4:3"
      // The app is locked to portrait, and a phone held sideways must still save an upright photo.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
