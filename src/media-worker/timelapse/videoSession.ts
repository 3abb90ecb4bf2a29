import type { VideoSettings } from '../../lib/platform/media';
import { createCanvasContext } from '../canvas';
import { decodeJpeg } from '../decodeJpeg';
import type { VideoChunk, WorkerInput } from '../protocol';
import { drawPhoto } from './drawPhoto';
import { openMp4Writer } from './mp4Writer';

export interface VideoSession {
  addPhoto(photo: WorkerInput<'addVideoPhoto'>): Promise<void>;
  finish(): Promise<void>;
}

/** Holds three photos at most: the previous one, the current one, and the next as it decodes. */
export async function startVideoSession(
  settings: VideoSettings,
  sendChunk: (chunk: VideoChunk) => void,
): Promise<VideoSession> {
  const frame = createCanvasContext(settings.size);
  const writer = await openMp4Writer(frame.canvas, settings.framesPerSecond, sendChunk);
  let previous = createCanvasContext(settings.size);
  let current = createCanvasContext(settings.size);
  let isFirstPhoto = true;
  let encoding = Promise.resolve();

  async function encodeCurrentPhoto(): Promise<void> {
    const fadeFrameCount = isFirstPhoto ? 0 : settings.crossfadeFrameCount;
    for (let index = 0; index < settings.framesPerPhoto; index++) {
      if (index < fadeFrameCount) {
        frame.globalAlpha = 1;
        frame.drawImage(previous.canvas, 0, 0);
      }
      // After the fade the canvas already shows the photo.
      if (index <= fadeFrameCount) {
        frame.globalAlpha = (index + 1) / (fadeFrameCount + 1);
        frame.drawImage(current.canvas, 0, 0);
      }
      // One key frame a photo keeps it sharp and the video seekable.
      await writer.addFrame(index === fadeFrameCount);
    }
    isFirstPhoto = false;
  }

  async function encodePhoto(
    photo: WorkerInput<'addVideoPhoto'>,
    turn: Promise<void>,
  ): Promise<void> {
    const bitmap = await decodeJpeg(photo.jpegBase64);
    await turn;
    [previous, current] = [current, previous];
    drawPhoto(current, bitmap, photo, settings);
    bitmap.close();
    await encodeCurrentPhoto();
  }

  return {
    addPhoto(photo) {
      encoding = encodePhoto(photo, encoding);
      return encoding;
    },
    finish: () => encoding.then(writer.finish),
  };
}
