import type { Size } from '@/shared/types/size';
import type { Similarity } from '@/shared/utils/similarity';

import type { FileWriter } from './fileSystem';

/** Maps the moving photo onto the reference, in the pixels of the comparison size. */
export interface PhotoMatch extends Similarity {
  confidence: number;
}

export interface PhotoAligner {
  /**
   * Centre-crops and scales both JPEGs to `size`, then compares them. Returns `null` if no match
   * is reliable. Rejects with a `MediaError`.
   */
  align(referenceJpeg: Uint8Array, movingJpeg: Uint8Array, size: Size): Promise<PhotoMatch | null>;
}

export interface VideoSettings {
  /** Both sides are even. */
  size: Size;
  framesPerSecond: number;
  framesPerPhoto: number;
  /** How many of a photo's first frames fade from the previous photo. */
  crossfadeFrameCount: number;
  captionColors: { text: string; background: string };
}

export interface VideoPhoto {
  jpeg: Uint8Array;
  /** Maps the photo, in its short edges, into the video, in the video's short edges. */
  transform: Similarity;
  caption: string | null;
}

export interface VideoJob {
  settings: VideoSettings;
  photoCount: number;
  /** Called once for each index, in order, at most two photos ahead of the encoder. */
  loadPhoto(index: number): Promise<VideoPhoto>;
  /** The caller closes it. */
  output: FileWriter;
  onProgress(encodedPhotoCount: number): void;
  signal: AbortSignal;
}

export interface VideoEncoder {
  /** Writes an H.264 MP4. Rejects with a `MediaError`, or with an error of the job's own. */
  encode(job: VideoJob): Promise<void>;
}

/** Runs an HTML page out of sight, and exchanges strings with it. */
export interface HiddenPageProps {
  html: string;
  /** Receives the function that sends a message to the page. */
  onConnect: (postMessage: (message: string) => void) => void;
  onMessage: (message: string) => void;
  /** The page failed to load, or the system ended its process. */
  onTerminate: () => void;
}
