import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { toByteArray } from 'base64-js';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { usePlatform } from '@/lib/platform/hooks';

const JPEG_QUALITY = 0.92;

export interface ViewImage {
  /** A mounted view with `collapsable={false}` and an opaque background. */
  viewRef: RefObject<View | null>;
  /** The name that the recipient sees, without the extension. */
  fileName: string;
}

/** Captures a view at the screen's pixel density, as a JPEG without location, and shares it. */
export function useShareViewImage(): UseMutationResult<void, Error, ViewImage> {
  const { fileSystem, shareSheet } = usePlatform();

  async function shareViewImage({ viewRef, fileName }: ViewImage): Promise<void> {
    const base64 = await captureRef(viewRef, {
      format: 'jpg',
      quality: JPEG_QUALITY,
      result: 'base64',
    });
    // The file stays in the cache, because Android apps read it after the share sheet has closed.
    const path = `shared/${fileName}.jpg`;
    await fileSystem.cacheStore.writeBytes(path, toByteArray(base64));
    await shareSheet.shareFile(fileSystem.cacheStore.getUri(path), 'image/jpeg');
  }

  return useMutation({ mutationFn: shareViewImage });
}
