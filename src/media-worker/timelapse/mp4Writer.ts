import { fromByteArray } from 'base64-js';
import {
  CanvasSource,
  canEncodeVideo,
  Mp4OutputFormat,
  Output,
  Quality,
  StreamTarget,
  type StreamTargetChunk,
} from 'mediabunny';

import { MediaError, type VideoChunk } from '../protocol';

const QUALITY = new Quality({ bitrate: 8_000_000 });
const CHUNK_BYTES = 512 * 1024;

export interface Mp4Writer {
  /** Encodes what the canvas shows now as the next frame. */
  addFrame(isKeyFrame: boolean): Promise<void>;
  finish(): Promise<void>;
}

/** Streams an H.264 MP4 to `sendChunk`. Only the last chunks go back, to complete the header. */
export async function openMp4Writer(
  canvas: HTMLCanvasElement,
  framesPerSecond: number,
  sendChunk: (chunk: VideoChunk) => void,
): Promise<Mp4Writer> {
  const { width, height } = canvas;
  if (!(await canEncodeVideo('avc', { width, height, quality: QUALITY }))) {
    throw new MediaError(
      'unsupported',
      `Cannot encode H.264 at ${width}×${height} (isSecureContext: ${isSecureContext})`,
    );
  }
  const stream = new WritableStream<StreamTargetChunk>({
    write: ({ position, data }) => sendChunk({ position, bytesBase64: fromByteArray(data) }),
  });
  const output = new Output({
    // A fast start would hold the whole video in memory.
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new StreamTarget(stream, { chunked: true, chunkSize: CHUNK_BYTES }),
  });
  const source = new CanvasSource(canvas, { codec: 'avc', quality: QUALITY });
  output.addVideoTrack(source, { frameRate: framesPerSecond });
  await output.start();

  let frameIndex = 0;
  return {
    addFrame: (isKeyFrame) =>
      source.add(frameIndex++ / framesPerSecond, 1 / framesPerSecond, { keyFrame: isKeyFrame }),
    finish: () => output.finalize(),
  };
}
