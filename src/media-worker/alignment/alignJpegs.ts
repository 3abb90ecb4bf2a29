import type { Size } from '../../shared/types/size';
import { createCanvasContext } from '../canvas';
import { decodeJpeg } from '../decodeJpeg';
import type { WorkerMethods } from '../protocol';
import { estimateAlignment, type GrayscaleImage } from './estimateAlignment';

/** Centre-crops and scales the JPEG to `size`. */
async function readGrayscale(jpegBase64: string, size: Size): Promise<GrayscaleImage> {
  const { width, height } = size;
  const bitmap = await decodeJpeg(jpegBase64);
  const context = createCanvasContext(size, { willReadFrequently: true });
  const scale = Math.max(width / bitmap.width, height / bitmap.height);
  context.setTransform(scale, 0, 0, scale, width / 2, height / 2);
  context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
  bitmap.close();

  const rgba = context.getImageData(0, 0, width, height).data;
  const pixels = new Uint8Array(width * height);
  for (let pixel = 0; pixel < pixels.length; pixel++) {
    const red = 4 * pixel;
    // The luma weights of Rec. 709.
    pixels[pixel] = 0.2126 * rgba[red]! + 0.7152 * rgba[red + 1]! + 0.0722 * rgba[red + 2]!;
  }
  return { width, height, pixels };
}

export const alignJpegs: WorkerMethods['align'] = async ({ referenceBase64, movingBase64, size }) =>
  estimateAlignment(
    await readGrayscale(referenceBase64, size),
    await readGrayscale(movingBase64, size),
  );
