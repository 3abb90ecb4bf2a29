import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type { View } from 'react-native';

import { usePlatform } from '@/lib/platform/hooks';

import { shareBytes } from './shareBytes';

export interface ViewImage {
  /** A mounted view with `collapsable={false}` and an opaque background. */
  viewRef: RefObject<View | null>;
  /** The name that the recipient sees, without the extension. */
  fileName: string;
}

/** Captures a view at the screen's pixel density, as a JPEG without location, and shares it. */
export function useShareViewImage(): UseMutationResult<void, Error, ViewImage> {
  const platform = usePlatform();

  async function shareViewImage({ viewRef, fileName }: ViewImage): Promise<void> {
    if (viewRef.current === null) {
      throw new Error(`The view for ${fileName} is not mounted`);
    }
    const bytes = await platform.viewCapturer.captureJpeg(viewRef.current);
    await shareBytes(platform, { fileName: `${fileName}.jpg`, mimeType: 'image/jpeg', bytes });
  }

  return useMutation({ mutationFn: shareViewImage });
}
