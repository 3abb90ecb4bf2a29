import type { ReactElement } from 'react';

import { usePlatform } from '@/lib/platform/hooks';
import { Banner, type BannerProps } from '@/shared/components';
import { commonStrings } from '@/shared/constants/strings/common';
import { exportStrings } from '@/shared/constants/strings/export';
import { getErrorMessage } from '@/shared/utils/errors';

import { GalleryPermissionError, MissingOriginalsError } from '../utils/errors';

interface TaskErrorBannerProps {
  error: Error;
  onSkipMissing: () => void;
}

export function TaskErrorBanner({ error, onSkipMissing }: TaskErrorBannerProps): ReactElement {
  const { permissions } = usePlatform();

  function getAction(): BannerProps['action'] {
    if (error instanceof GalleryPermissionError) {
      return { label: commonStrings.openSettings, onPress: () => permissions.openSettings() };
    }
    if (error instanceof MissingOriginalsError) {
      return { label: exportStrings.continueWithout, onPress: onSkipMissing };
    }
    return undefined;
  }

  return <Banner tone="danger" message={getErrorMessage(error)} action={getAction()} />;
}
