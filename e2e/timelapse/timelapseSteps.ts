import type { Page } from '@playwright/test';

import type { Phone } from '../harness';
import { MEDIA_TIMEOUT } from '../harness/photoSeries';

/** Makes and shares the video from the Timelapse screen, and returns the shared file. */
export async function shareTimelapse(phone: Phone) {
  await phone.page.getByRole('button', { name: 'Make timelapse' }).click();
  await phone.page.getByRole('button', { name: 'Share video' }).click(MEDIA_TIMEOUT);
  return phone.waitForSharedFile();
}

export interface Frame {
  width: number;
  height: number;
  getColor(x: number, y: number): number[];
}

/** Plays `mp4` in Chromium, and returns the frame at each time at a quarter of its size. */
export async function readVideo(page: Page, mp4: Buffer, timesSeconds: number[]) {
  const { frames, ...video } = await page.evaluate(
    async ([base64, times]) => {
      const element = document.createElement('video');
      const waitForEvent = (type: string) =>
        new Promise((resolve, reject) => {
          element.addEventListener(type, resolve, { once: true });
          element.onerror = () => reject(new Error(element.error?.message));
        });
      element.src = URL.createObjectURL(
        await (await fetch(`data:video/mp4;base64,${base64}`)).blob(),
      );
      await waitForEvent('loadeddata');
      const { duration, videoWidth, videoHeight } = element;
      const [width, height] = [Math.floor(videoWidth / 4), Math.floor(videoHeight / 4)];
      const context = new OffscreenCanvas(width, height).getContext('2d')!;
      const images = [];
      for (const time of times) {
        // `seeked` can fire while the element still holds the previous frame.
        await new Promise<void>((resolve) => {
          const checkFrame: VideoFrameRequestCallback = (_, { mediaTime }) =>
            Math.abs(mediaTime - time) < 0.05
              ? resolve()
              : element.requestVideoFrameCallback(checkFrame);
          element.requestVideoFrameCallback(checkFrame);
          element.currentTime = time;
        });
        context.drawImage(element, 0, 0, width, height);
        images.push({
          width,
          height,
          rgba: new Uint8Array(context.getImageData(0, 0, width, height).data),
        });
      }
      return { duration, width: videoWidth, height: videoHeight, frames: images };
    },
    [mp4.toString('base64'), timesSeconds] as const,
  );
  return {
    ...video,
    frames: frames.map(({ width, height, rgba }): Frame => ({
      width,
      height,
      getColor: (x, y) => [...rgba.subarray(4 * (y * width + x)).subarray(0, 3)],
    })),
  };
}

/** Rounds each channel to off or on: red is `#f00`. */
export function toPrimaryColor(color: number[]): string {
  return `#${color.map((channel) => (channel > 127 ? 'f' : '0')).join('')}`;
}
