import type { VideoSettings } from '../../lib/platform/media';
import { createCanvasContext } from '../canvas';
import { decodeJpeg } from '../decodeJpeg';
import type { VideoChunk, WorkerInput } from '../protocol';
import { drawPhoto } from './drawPhoto';
import { openMp4Writer } from './mp4Writer';

type JpegPhoto = WorkerInput<'addVideoPhoto'>;

export interface VideoSession {
  addPhoto(photo: JpegPhoto): Promise<void>;
  finish(): Promise<void>;
}

/**
 * Holds three decoded photos at most: the previous one in `frame` until the fade has covered it,
 * the one in `current`, and the next as it decodes. Later photos wait as JPEGs.
 */
export async function startVideoSession(
  settings: VideoSettings,
  sendChunk: (chunk: VideoChunk) => void,
): Promise<VideoSession> {
  const frame = createCanvasContext(settings.size);
  const current = createCanvasContext(settings.size);
  const writer = await openMp4Writer(frame.canvas, settings.framesPerSecond, sendChunk);
  let isFirstPhoto = true;
  let drawing = Promise.resolve();
  let encoding = Promise.resolve();

  async function replaceCurrentPhoto(
    photo: JpegPhoto,
    previousEncoding: Promise<void>,
  ): Promise<void> {
    const bitmap = await decodeJpeg(photo.jpegBase64);
    await previousEncoding;
    drawPhoto(current, bitmap, photo, settings);
    bitmap.close();
  }

  async function encodeCurrentPhoto(): Promise<void> {
    const fadeFrameCount = isFirstPhoto ? 0 : settings.crossfadeFrameCount;
    isFirstPhoto = false;
    for (let index = 0; index < settings.framesPerPhoto; index++) {
      if (index <= fadeFrameCount) {
        // Covering an equal share of what is left at each step makes the fade linear.
        frame.globalAlpha = 1 / (fadeFrameCount + 1 - index);
        frame.drawImage(current.canvas, 0, 0);
      }
      // One key frame a photo keeps it sharp and the video seekable.
      await writer.addFrame(index === fadeFrameCount);
    }
  }

  return {
    addPhoto(photo) {
      const previousEncoding = encoding;
      drawing = drawing.then(() => replaceCurrentPhoto(photo, previousEncoding));
      encoding = drawing.then(encodeCurrentPhoto);
      return encoding;
    },
    finish: () => encoding.then(writer.finish),
  };
}
