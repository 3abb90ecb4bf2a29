import type { VideoPhoto, VideoSettings } from '../../lib/platform/media';
import { RADIANS_PER_DEGREE } from '../../shared/constants/units';

/** As a fraction of the video's short edge. */
const CAPTION_FONT_SIZE = 0.04;

function drawCaption(
  context: CanvasRenderingContext2D,
  caption: string,
  { size, captionColors }: VideoSettings,
): void {
  const fontSize = Math.round(CAPTION_FONT_SIZE * Math.min(size.width, size.height));
  const pillHeight = 2 * fontSize;
  const pillTop = size.height - fontSize - pillHeight;
  const padding = 0.8 * fontSize;
  context.font = `600 ${fontSize}px system-ui, sans-serif`;
  const pillWidth = context.measureText(caption).width + 2 * padding;

  context.fillStyle = captionColors.background;
  context.beginPath();
  context.roundRect(fontSize, pillTop, pillWidth, pillHeight, pillHeight / 2);
  context.fill();
  context.fillStyle = captionColors.text;
  context.textBaseline = 'middle';
  context.fillText(caption, fontSize + padding, pillTop + pillHeight / 2);
}

/** Fills the canvas with the placed photo and its caption. */
export function drawPhoto(
  context: CanvasRenderingContext2D,
  bitmap: ImageBitmap,
  { transform, caption }: Omit<VideoPhoto, 'jpeg'>,
  settings: VideoSettings,
): void {
  const { width, height } = settings.size;
  const shortEdge = Math.min(width, height);
  // Two spare pixels keep the photo's anti-aliased edge outside the frame.
  const scale = (transform.scale * (shortEdge + 2)) / Math.min(bitmap.width, bitmap.height);
  context.save();
  context.translate(
    width / 2 + transform.translateX * shortEdge,
    height / 2 + transform.translateY * shortEdge,
  );
  context.rotate(transform.rotationDeg * RADIANS_PER_DEGREE);
  context.scale(scale, scale);
  context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
  context.restore();
  if (caption !== null) {
    drawCaption(context, caption, settings);
  }
}
