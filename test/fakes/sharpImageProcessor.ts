import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import type { FileStore, ImageProcessor } from '@/lib/platform';

export function createSharpImageProcessor(cacheStore: FileStore): ImageProcessor {
  return {
    async renderJpeg(sourceUri, { aspectRatio, maxSidePx = Infinity, quality }) {
      const image = sharp(fileURLToPath(sourceUri), { autoOrient: true });
      const sourceSize = (await image.metadata()).autoOrient;
      const ratio = aspectRatio ?? sourceSize.width / sourceSize.height;
      const cropWidth = Math.min(sourceSize.width, sourceSize.height * ratio);
      const scale = Math.min(1, maxSidePx / Math.max(cropWidth, cropWidth / ratio));
      const width = Math.round(cropWidth * scale);
      const height = Math.round((cropWidth / ratio) * scale);

      const jpeg = image.resize(width, height).jpeg({ quality: Math.round(quality * 100) });
      const path = `rendered/${randomUUID()}.jpg`;
      await cacheStore.writeBytes(path, await jpeg.toBuffer());
      return { uri: cacheStore.getUri(path), width, height, sourceSize };
    },
  };
}
