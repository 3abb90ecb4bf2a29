import type { ViewCapturer } from '@/lib/platform';
import { viewCapturer } from '@/native/viewCapturer';

/** Lays a canvas over `image` that shows it as `object-fit: cover` does. */
function coverWithCanvas(image: HTMLImageElement): HTMLCanvasElement {
  const canvas = document.createElement('canvas');
  canvas.style.cssText = image.style.cssText;
  canvas.width = image.offsetWidth * devicePixelRatio;
  canvas.height = image.offsetHeight * devicePixelRatio;
  const scale = Math.max(canvas.width / image.naturalWidth, canvas.height / image.naturalHeight);
  const [width, height] = [image.naturalWidth * scale, image.naturalHeight * scale];
  canvas
    .getContext('2d')
    ?.drawImage(image, (canvas.width - width) / 2, (canvas.height - height) / 2, width, height);
  image.after(canvas);
  return canvas;
}

/**
 * In a browser, view-shot draws a copy of the view in an iframe that cannot load the device's
 * files, and it ignores `object-fit`. It does copy canvases.
 */
export const canvasViewCapturer: ViewCapturer = {
  async captureJpeg(view) {
    const images = Array.from((view as unknown as HTMLElement).querySelectorAll('img'));
    const canvases = images.filter((image) => image.naturalWidth > 0).map(coverWithCanvas);
    try {
      return await viewCapturer.captureJpeg(view);
    } finally {
      canvases.forEach((canvas) => canvas.remove());
    }
  },
};
