import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

import type { ImageProcessor, RenderJpegOptions } from '@/lib/platform';
import type { Size } from '@/shared/types/size';

function getCropSize({ width, height }: Size, aspectRatio = width / height): Size {
  return {
    width: Math.max(1, Math.min(width, Math.round(height * aspectRatio))),
    height: Math.max(1, Math.min(height, Math.round(width / aspectRatio))),
  };
}

function addTransforms(
  context: ImageManipulatorContext,
  sourceSize: Size,
  { aspectRatio, maxSidePx = Infinity }: RenderJpegOptions,
): void {
  const { width, height } = getCropSize(sourceSize, aspectRatio);
  if (aspectRatio !== undefined) {
    const originX = Math.floor((sourceSize.width - width) / 2);
    const originY = Math.floor((sourceSize.height - height) / 2);
    context.crop({ originX, originY, width, height });
  }
  const scale = maxSidePx / Math.max(width, height);
  if (scale < 1) {
    context.resize({
      width: Math.max(1, Math.round(width * scale)),
      height: Math.max(1, Math.round(height * scale)),
    });
  }
}

export const imageProcessor: ImageProcessor = {
  async renderJpeg(sourceUri, options) {
    const context = ImageManipulator.manipulate(sourceUri);
    // A decoded 12-megapixel photo holds 48 MB, which must not wait for the garbage collector.
    const images: ImageRef[] = [];
    try {
      const source = await context.renderAsync();
      images.push(source);
      const sourceSize = { width: source.width, height: source.height };

      addTransforms(context, sourceSize, options);
      const output = await context.renderAsync();
      images.push(output);
      const { uri, width, height } = await output.saveAsync({
        format: SaveFormat.JPEG,
        compress: options.quality,
      });
      return { uri, width, height, sourceSize };
    } finally {
      images.forEach((image) => image.release());
      context.release();
    }
  },
};
