import type { ImageProcessor } from '@/lib/platform';

import { createFile, readFile } from '../device/fileStorage';

export const canvasImageProcessor: ImageProcessor = {
  async renderJpeg(sourceUri, { aspectRatio, maxSidePx = Infinity, quality }) {
    const bitmap = await createImageBitmap(await readFile(sourceUri));
    const sourceSize = { width: bitmap.width, height: bitmap.height };
    const ratio = aspectRatio ?? bitmap.width / bitmap.height;
    const cropWidth = Math.min(bitmap.width, bitmap.height * ratio);
    const cropHeight = cropWidth / ratio;
    const scale = Math.min(1, maxSidePx / Math.max(cropWidth, cropHeight));
    const width = Math.max(1, Math.round(cropWidth * scale));
    const height = Math.max(1, Math.round(cropHeight * scale));

    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
    context.imageSmoothingQuality = 'medium';
    context.translate(width / 2, height / 2);
    context.scale(width / cropWidth, height / cropHeight);
    context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
    bitmap.close();

    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return { uri: await createFile('temporary', 'image.jpg', jpeg), width, height, sourceSize };
  },
};
