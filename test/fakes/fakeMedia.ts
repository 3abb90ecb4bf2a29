import sharp from 'sharp';

import type { PhotoAligner, VideoEncoder, VideoPhoto, VideoSettings } from '@/lib/platform';
import { estimateAlignment, type GrayscaleImage } from '@/media-worker/alignment/estimateAlignment';
import { MediaError } from '@/media-worker/protocol';
import type { Size } from '@/shared/types/size';

/** An `ftyp` box and nothing else. */
const STUB_MP4 = Buffer.from('\0\0\0\x10ftypisom\0\0\0\0', 'latin1');

/** Centre-crops and scales an image to `size`. */
export async function readGrayscale(image: Uint8Array, size: Size): Promise<GrayscaleImage> {
  const pixels = await sharp(image).resize(size.width, size.height).greyscale().raw().toBuffer();
  return { ...size, pixels };
}

/** Runs the real estimator in this process. */
export const sharpPhotoAligner: PhotoAligner = {
  async align(referenceJpeg, movingJpeg, size) {
    const [reference, moving] = await Promise.all([
      readGrayscale(referenceJpeg, size),
      readGrayscale(movingJpeg, size),
    ]).catch((error: unknown) => {
      throw new MediaError('undecodable', String(error));
    });
    return estimateAlignment(reference, moving);
  },
};

export interface StubVideoEncoder extends VideoEncoder {
  videos: { settings: VideoSettings; photos: VideoPhoto[] }[];
}

/** Records what it is given, and writes a stub MP4. */
export function createStubVideoEncoder(): StubVideoEncoder {
  const videos: StubVideoEncoder['videos'] = [];
  return {
    videos,
    async encode({ settings, photoCount, loadPhoto, output, onProgress, signal }) {
      const photos: VideoPhoto[] = [];
      await output.append(STUB_MP4);
      for (let index = 0; index < photoCount; index++) {
        photos.push(await loadPhoto(index));
        if (signal.aborted) {
          throw new MediaError('terminated', 'The job was aborted');
        }
        onProgress(index + 1);
      }
      videos.push({ settings, photos });
    },
  };
}
