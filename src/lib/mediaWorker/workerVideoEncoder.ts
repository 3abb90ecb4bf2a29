import { Mutex } from 'async-mutex';
import { fromByteArray, toByteArray } from 'base64-js';

import type { FileWriter, VideoEncoder, VideoJob, VideoPhoto } from '@/lib/platform';
import { MediaError, type VideoChunk } from '@/media-worker/protocol';

import type { WorkerClient, WorkerConnection } from './workerClient';

/** One for each stage: the app scales a photo, the worker decodes it, the worker encodes it. */
const LANE_COUNT = 3;

interface ChunkWriter {
  write(chunk: VideoChunk): void;
  /** Resolves when the queued writes have ended, with the error of the first that failed. */
  flush(): Promise<unknown>;
}

function createChunkWriter(output: FileWriter, onFailure: () => void): ChunkWriter {
  const mutex = new Mutex();
  let byteCount = 0;
  let writeError: unknown;

  async function writeChunk({ position, bytesBase64 }: VideoChunk): Promise<void> {
    const bytes = toByteArray(bytesBase64);
    try {
      await (position === byteCount ? output.append(bytes) : output.overwrite(position, bytes));
      byteCount = Math.max(byteCount, position + bytes.length);
    } catch (error) {
      writeError ??= error;
      onFailure();
    }
  }

  return {
    write: (chunk) => void mutex.runExclusive(() => writeChunk(chunk)),
    flush: () => mutex.runExclusive(() => writeError),
  };
}

async function addPhoto(
  connection: WorkerConnection,
  { jpeg, ...photo }: VideoPhoto,
  index: number,
): Promise<void> {
  try {
    await connection.call('addVideoPhoto', { ...photo, jpegBase64: fromByteArray(jpeg) });
  } catch (error) {
    const isUndecodable = error instanceof MediaError && error.code === 'undecodable';
    throw isUndecodable ? new MediaError(error.code, error.message, index) : error;
  }
}

/** Each lane takes one photo through all the stages, so that the stages run at the same time. */
async function sendPhotos(connection: WorkerConnection, job: VideoJob): Promise<void> {
  const loadMutex = new Mutex();
  let nextIndex = 0;

  async function runLane(): Promise<void> {
    while (nextIndex < job.photoCount) {
      const index = nextIndex++;
      const { encoding } = await loadMutex.runExclusive(async () => ({
        encoding: addPhoto(connection, await job.loadPhoto(index), index),
      }));
      await encoding;
      job.onProgress(index + 1);
    }
  }

  await Promise.all(Array.from({ length: LANE_COUNT }, runLane));
}

async function encodeVideo(connection: WorkerConnection, job: VideoJob): Promise<void> {
  // Ending the worker stops the encoder at once, and frees all that it holds.
  const stopWorker = (): void => connection.terminate('its video was abandoned');
  const writer = createChunkWriter(job.output, stopWorker);
  connection.setVideoChunkListener(writer.write);
  job.signal.addEventListener('abort', stopWorker);
  let encodeError: unknown;
  try {
    if (job.signal.aborted) {
      stopWorker();
    }
    await connection.call('startVideo', job.settings);
    await sendPhotos(connection, job);
    await connection.call('finishVideo', null);
  } catch (error) {
    encodeError = error;
    stopWorker();
  }
  job.signal.removeEventListener('abort', stopWorker);

  const error = (await writer.flush()) ?? encodeError;
  if (error !== undefined) {
    throw error;
  }
}

export function createWorkerVideoEncoder(client: WorkerClient): VideoEncoder {
  // The worker holds one video at a time.
  const mutex = new Mutex();
  return { encode: (job) => mutex.runExclusive(() => encodeVideo(client.getConnection(), job)) };
}
