import { deletePhotoFiles, MAX_CONCURRENT_DECODES, storePhoto } from '@/features/photos/core';
import { createDraft } from '@/features/visits/core';
import type { CapturedPhoto } from '@/lib/db';
import type { Diary } from '@/lib/diary';
import { splitIntoChunks } from '@/shared/utils/splitIntoChunks';

import type { ImportFailure, ImportSource, TaskOptions } from '../types';
import { processSources } from './processSources';

export interface DraftResult {
  /** `null` if the task was aborted or no photo could be stored. No file remains then. */
  draftId: string | null;
  failures: ImportFailure[];
}

/** Stores `sources` as the draft of a new tree, for the Add Tree form. */
export async function createImportDraft(
  diary: Diary,
  sources: ImportSource[],
  { signal, onProgress }: TaskOptions = {},
): Promise<DraftResult> {
  const photos: CapturedPhoto[] = [];
  const result: DraftResult = { draftId: null, failures: [] };
  try {
    for (const batch of splitIntoChunks(sources, MAX_CONCURRENT_DECODES)) {
      const stored = await processSources(diary.platform, batch, (file) => storePhoto(diary, file));
      photos.push(...stored.results);
      result.failures.push(...stored.failures);
      if (stored.fatalError !== null) {
        throw stored.fatalError;
      }
      onProgress?.(photos.length + result.failures.length);
      if (signal?.aborted) {
        return result;
      }
    }
    if (photos.length > 0) {
      result.draftId = await createDraft(diary, { treeId: null, photos });
    }
    return result;
  } finally {
    if (result.draftId === null) {
      await Promise.all(photos.map(({ file }) => deletePhotoFiles(diary, file)));
    }
  }
}
