import { and, eq, isNull, or } from 'drizzle-orm';

import { MAX_CONCURRENT_DECODES, readPhotoSource } from '@/features/photos/core';
import { isInList, isLiveTree, photos, trees, visits } from '@/lib/db';
import type { Diary } from '@/lib/diary';
import { MAX_IMPORT_PHOTOS } from '@/shared/constants/limits';
import { importStrings } from '@/shared/constants/strings/import';
import { UserFacingError } from '@/shared/utils/errors';
import { splitIntoChunks } from '@/shared/utils/splitIntoChunks';

import type {
  ImportFailure,
  ImportPhoto,
  ImportSource,
  SkippedPhotos,
  TaskOptions,
} from '../types';
import { processSources } from './processSources';

export interface ScanResult extends SkippedPhotos {
  photos: ImportPhoto[];
}

interface ScannedPhoto {
  photo: ImportPhoto;
  sourceHash: string;
  taggedPhotoId: string | null;
}

/** Returns the hashes and ids of the live photos that match one of `scannedPhotos`. */
async function findKnownIdentifiers(
  diary: Diary,
  scannedPhotos: ScannedPhoto[],
): Promise<Set<string | null>> {
  const hashes = scannedPhotos.map(({ sourceHash }) => sourceHash);
  const ids = scannedPhotos.flatMap(({ taggedPhotoId }) => taggedPhotoId ?? []);
  const rows = await diary.database.read
    .select({ id: photos.id, sourceHash: photos.sourceHash })
    .from(photos)
    .innerJoin(visits, eq(visits.id, photos.visitId))
    .innerJoin(trees, eq(trees.id, visits.treeId))
    .where(
      and(
        or(isInList(photos.sourceHash, hashes), isInList(photos.id, ids)),
        isNull(photos.deletedAt),
        isNull(visits.deletedAt),
        isLiveTree,
      ),
    );
  return new Set(rows.flatMap(({ id, sourceHash }) => [id, sourceHash]));
}

async function removeDuplicates(
  diary: Diary,
  scannedPhotos: ScannedPhoto[],
): Promise<ImportPhoto[]> {
  const known = await findKnownIdentifiers(diary, scannedPhotos);
  const newPhotos: ImportPhoto[] = [];
  for (const { photo, sourceHash, taggedPhotoId } of scannedPhotos) {
    if (!known.has(sourceHash) && !known.has(taggedPhotoId)) {
      newPhotos.push(photo);
      // Only the hash is added, because some cameras tag all their photos with one id.
      known.add(sourceHash);
    }
  }
  return newPhotos;
}

/** Reads the date, place and hash of each source, and writes nothing. Returns `null` if aborted. */
export async function scanPhotos(
  diary: Diary,
  sources: ImportSource[],
  { signal, onProgress }: TaskOptions = {},
): Promise<ScanResult | null> {
  if (sources.length > MAX_IMPORT_PHOTOS) {
    throw new UserFacingError(importStrings.library.tooMany);
  }
  const scannedPhotos: ScannedPhoto[] = [];
  const failures: ImportFailure[] = [];
  for (const batch of splitIntoChunks(sources, MAX_CONCURRENT_DECODES)) {
    const processed = await processSources(diary.platform, batch, async (file, source) => {
      const { capture, sourceHash, taggedPhotoId } = await readPhotoSource(diary.platform, file);
      return { photo: { ...source, capture }, sourceHash, taggedPhotoId };
    });
    scannedPhotos.push(...processed.results);
    failures.push(...processed.failures);
    onProgress?.(scannedPhotos.length + failures.length);
    if (signal?.aborted) {
      return null;
    }
  }
  const newPhotos = await removeDuplicates(diary, scannedPhotos);
  return { photos: newPhotos, duplicateCount: scannedPhotos.length - newPhotos.length, failures };
}
