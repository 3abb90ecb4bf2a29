import type { PhotoMatch, VideoPhoto, VideoSettings } from '../lib/platform/media';
import type { Size } from '../shared/types/size';

/** A WebView exchanges only strings, so messages are JSON and bytes are base64. */
export interface WorkerMethods {
  align(input: {
    referenceBase64: string;
    movingBase64: string;
    size: Size;
  }): Promise<PhotoMatch | null>;
  startVideo(input: VideoSettings): Promise<null>;
  /** Resolves when the photo's frames are with the encoder. Calls may overlap. */
  addVideoPhoto(input: Omit<VideoPhoto, 'jpeg'> & { jpegBase64: string }): Promise<null>;
  finishVideo(input: null): Promise<null>;
}

export type WorkerMethod = keyof WorkerMethods;
export type WorkerInput<Method extends WorkerMethod> = Parameters<WorkerMethods[Method]>[0];
export type WorkerResult<Method extends WorkerMethod> = Awaited<ReturnType<WorkerMethods[Method]>>;

export interface WorkerRequest<Method extends WorkerMethod = WorkerMethod> {
  id: number;
  method: Method;
  input: WorkerInput<Method>;
}

export interface VideoChunk {
  position: number;
  bytesBase64: string;
}

export type WorkerMessage =
  | { type: 'ready' }
  | { type: 'result'; id: number; result: unknown }
  | { type: 'error'; id: number; code: MediaErrorCode; message: string }
  | ({ type: 'videoChunk' } & VideoChunk);

/**
 * `undecodable`: a JPEG is damaged. `unsupported`: the device cannot encode H.264 at that size.
 * `terminated`: the worker was ended or stopped responding. `failed`: anything else.
 */
export type MediaErrorCode = 'undecodable' | 'unsupported' | 'terminated' | 'failed';

export class MediaError extends Error {
  override name = 'MediaError';

  constructor(
    readonly code: MediaErrorCode,
    message: string,
    /** The index of the video photo that caused the error, if one did. */
    readonly photoIndex?: number,
  ) {
    super(message);
  }
}
