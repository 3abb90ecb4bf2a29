import { randomUUID } from 'node:crypto';

import { useEffect, useImperativeHandle } from 'react';
import sharp from 'sharp';

import type { CameraViewProps, FileStore } from '@/lib/platform';

/** A camera that is ready at once, and saves a plain 3:4 JPEG into `cacheStore`. */
export function createFakeCameraView(cacheStore: FileStore) {
  async function takePhoto() {
    const path = `${randomUUID()}.jpg`;
    const image = sharp({ create: { width: 30, height: 40, channels: 3, background: 'green' } });
    await cacheStore.writeBytes(path, await image.jpeg().toBuffer());
    return cacheStore.getUri(path);
  }

  return function FakeCameraView({ ref, onReady }: CameraViewProps) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => onReady(), [onReady]);
    return null;
  };
}
