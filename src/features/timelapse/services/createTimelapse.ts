import { type CropLayout, getCropLayout, getPlacement } from '@/features/alignment/core';
import { downloadMissingOriginals } from '@/features/sync/core';
import { listVisitCovers, type VisitCover } from '@/features/visits/core';
import type { Diary } from '@/lib/diary';
import type { VideoPhoto } from '@/lib/platform';
import { MediaError } from '@/media-worker/protocol';
import { MIN_FREE_BYTES } from '@/shared/constants/limits';
import { timelapseStrings } from '@/shared/constants/strings/timelapse';
import type { Size } from '@/shared/types/size';
import { isDiskFullError, UserFacingError } from '@/shared/utils/errors';
import { formatLocalDate } from '@/shared/utils/formatDate';

import { findOptionsProblem, type TimelapseOptions } from '../schema';
import { getVideoSettings } from '../utils/videoSettings';
import { readScaledPhoto } from './readScaledPhoto';

const { errors } = timelapseStrings;

/** Each video replaces the last one, which an app that it was shared with may still be reading. */
const VIDEO_PATH = 'timelapse/Leafback-timelapse.mp4';

export interface TimelapseProgress {
  stage: 'downloading' | 'encoding';
  doneCount: number;
  totalCount: number;
}

export interface TimelapseRequest {
  treeId: string;
  options: TimelapseOptions;
  signal: AbortSignal;
  onProgress: (progress: TimelapseProgress) => void;
}

export interface Timelapse {
  uri: string;
  size: Size;
}

async function listChosenCovers(
  diary: Diary,
  { treeId, options }: TimelapseRequest,
): Promise<VisitCover[]> {
  const visitIds = new Set(options.visitIds);
  const covers = (await listVisitCovers(diary, treeId)).filter(({ visit }) =>
    visitIds.has(visit.id),
  );
  const problem = findOptionsProblem({ ...options, visitIds: covers.map(({ visit }) => visit.id) });
  if (problem !== null) {
    throw new UserFacingError(problem);
  }
  return covers;
}

async function downloadCovers(diary: Diary, request: TimelapseRequest): Promise<VisitCover[]> {
  const photos = (await listChosenCovers(diary, request)).map(({ cover }) => cover);
  const { missingCount } = await downloadMissingOriginals(diary, photos, {
    signal: request.signal,
    onProgress: (doneCount, totalCount) =>
      request.onProgress({ stage: 'downloading', doneCount, totalCount }),
  });
  if (missingCount > 0) {
    throw new UserFacingError(errors.notDownloaded(missingCount));
  }
  return listChosenCovers(diary, request);
}

function createUnreadableError({ visit }: VisitCover, cause: unknown): Error {
  return new UserFacingError(errors.unreadable(formatLocalDate(visit.takenAtLocal)), { cause });
}

function explainEncodingError(error: unknown, covers: VisitCover[]): unknown {
  if (!(error instanceof MediaError)) {
    return error;
  }
  const unreadable = error.photoIndex === undefined ? undefined : covers[error.photoIndex];
  if (unreadable !== undefined) {
    return createUnreadableError(unreadable, error);
  }
  const message = error.code === 'unsupported' ? errors.unsupported : errors.interrupted;
  return new UserFacingError(message, { cause: error });
}

async function loadVideoPhoto(
  diary: Diary,
  entry: VisitCover,
  { layout, size, hasDates }: { layout: CropLayout; size: Size; hasDates: boolean },
): Promise<VideoPhoto> {
  const { transform } = getPlacement(layout, entry.cover.id);
  const shortSidePx = Math.min(size.width, size.height) * transform.scale;
  const jpeg = await readScaledPhoto(diary, entry.cover, shortSidePx).catch((error: unknown) => {
    throw isDiskFullError(error) ? error : createUnreadableError(entry, error);
  });
  return { jpeg, transform, caption: hasDates ? formatLocalDate(entry.visit.takenAtLocal) : null };
}

async function encodeCovers(
  diary: Diary,
  covers: VisitCover[],
  { options, signal, onProgress }: TimelapseRequest,
): Promise<Timelapse> {
  const { fileSystem, videoEncoder } = diary.platform;
  const layout = getCropLayout(covers.map(({ cover }) => cover));
  const settings = getVideoSettings(layout.aspectRatio, options);
  const format = { layout, size: settings.size, hasDates: options.hasDates };
  const reportProgress = (doneCount: number): void =>
    onProgress({ stage: 'encoding', doneCount, totalCount: covers.length });

  reportProgress(0);
  const output = await fileSystem.cacheStore.openWriter(VIDEO_PATH);
  try {
    await videoEncoder
      .encode({
        settings,
        photoCount: covers.length,
        loadPhoto: (index) => loadVideoPhoto(diary, covers[index]!, format),
        output,
        onProgress: reportProgress,
        signal,
      })
      .finally(() => output.close());
  } catch (error) {
    await fileSystem.cacheStore.delete(VIDEO_PATH);
    throw explainEncodingError(error, covers);
  }
  return { uri: fileSystem.cacheStore.getUri(VIDEO_PATH), size: settings.size };
}

/** Encodes the chosen visits, oldest first. Returns `null` if `signal` aborts it. */
export async function createTimelapse(
  diary: Diary,
  request: TimelapseRequest,
): Promise<Timelapse | null> {
  const { fileSystem } = diary.platform;
  await fileSystem.cacheStore.delete(VIDEO_PATH);
  if ((await fileSystem.getFreeByteCount()) < MIN_FREE_BYTES) {
    throw new UserFacingError(errors.lowStorage);
  }
  try {
    return await encodeCovers(diary, await downloadCovers(diary, request), request);
  } catch (error) {
    if (request.signal.aborted) {
      return null;
    }
    throw error;
  }
}
