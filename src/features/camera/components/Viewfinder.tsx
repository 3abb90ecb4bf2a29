import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { usePermission, usePlatform } from '@/lib/platform/hooks';
import { StateView } from '@/shared/components';
import { cameraStrings } from '@/shared/constants/strings/camera';
import { commonStrings } from '@/shared/constants/strings/common';

import { LiveCamera, type LiveCameraProps } from './LiveCamera';

export interface ViewfinderProps extends Omit<LiveCameraProps, 'onCameraError'> {
  onImport: () => void;
}

/** Shows the live camera while the screen has focus, or the reason why it cannot. */
export function Viewfinder({ onImport, ...cameraProps }: ViewfinderProps): ReactNode {
  const { crashReporter } = usePlatform();
  const { status, request, openSettings } = usePermission('camera');
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);
  const importAction = { label: cameraStrings.importInstead, onPress: onImport };

  const requestPermission = useEffectEvent(request);
  useEffect(() => {
    if (status === 'requestable') {
      void requestPermission();
    }
  }, [status]);

  function handleCameraError(error: Error): void {
    crashReporter.reportError(error);
    setHasFailed(true);
  }

  if (status === undefined) {
    return null;
  }
  if (status !== 'granted') {
    return (
      <StateView
        icon={CameraOff}
        title={cameraStrings.permissionTitle}
        message={cameraStrings.permissionMessage}
        action={
          status === 'requestable'
            ? { label: cameraStrings.allowCamera, onPress: request }
            : { label: commonStrings.openSettings, onPress: openSettings }
        }
        secondaryAction={importAction}
      />
    );
  }
  if (hasFailed) {
    return (
      <StateView
        icon={CameraOff}
        title={cameraStrings.failedTitle}
        message={cameraStrings.failedMessage}
        action={{ label: commonStrings.tryAgain, onPress: () => setHasFailed(false) }}
        secondaryAction={importAction}
      />
    );
  }
  return isFocused && <LiveCamera {...cameraProps} onCameraError={handleCameraError} />;
}
