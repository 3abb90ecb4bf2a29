import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type { View } from 'react-native';

import { usePlatform } from '@/lib/platform/hooks';

export interface ViewImage {
  /** A mounted view with `collapsable={false}` and an opaque background. */
  viewRef: RefObject<View | null>;
  /** The name that the recipient sees, without the extension. */
  fileName: string;
}

/** Captures a view at the screen's pixel density, as a JPEG without location, and shares it. */
export function useShareViewImage(): UseMutationResult<void, Error, ViewImage> {
  const { fileSystem, shareSheet, viewCapturer } = usePlatform();

  async function shareViewImage({ viewRef, fileName }: ViewImage): Promise<void> {
    if (viewRef.current === null) {
      throw new Error(`The view for ${fileName} is not mounted`);
    }
    const jpeg = await viewCapturer.captureJpeg(viewRef.current);
    // The file stays in the cache, because Android apps read it after the share sheet has closed.
    const path = `shared/${fileName}.jpg`;
    await fileSystem.cacheStore.writeBytes(path, jpeg);
    await shareSheet.shareFile(fileSystem.cacheStore.getUri(path), 'image/jpeg');
  }

  return useMutation({ mutationFn: shareViewImage });
}
