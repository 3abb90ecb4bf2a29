import type { Size } from '@/shared/types/size';

export interface RenderJpegOptions {
  /** Centre-crops to this width-to-height ratio first. */
  aspectRatio?: number;
  /** Scales down, never up, so that the long side is at most this many pixels. */
  maxSidePx?: number;
  /** From 0 to 1. */
  quality: number;
}

export interface RenderedJpeg extends Size {
  /** A temporary file, to be removed with `FileSystem.deleteTemporaryFile`. */
  uri: string;
  /** The size of the source, with its orientation applied. */
  sourceSize: Size;
}

export interface ImageProcessor {
  /** Decodes an image into an upright JPEG without metadata. Rejects if it cannot be decoded. */
  renderJpeg(sourceUri: string, options: RenderJpegOptions): Promise<RenderedJpeg>;
}
