import { fromByteArray } from 'base64-js';

import type { PhotoAligner } from '@/lib/platform';
import { MediaError } from '@/media-worker/protocol';

import type { WorkerClient } from './workerClient';

export function createWorkerPhotoAligner(client: WorkerClient): PhotoAligner {
  return {
    async align(referenceJpeg, movingJpeg, size) {
      const input = {
        referenceBase64: fromByteArray(referenceJpeg),
        movingBase64: fromByteArray(movingJpeg),
        size,
      };
      try {
        return await client.getConnection().call('align', input);
      } catch (error) {
        if (error instanceof MediaError && error.code === 'terminated') {
          return client.getConnection().call('align', input);
        }
        throw error;
      }
    },
  };
}
