import { findNearestTown } from '@/features/gazetteer/core';
import { deletePhotoFiles, MAX_CONCURRENT_DECODES, storePhoto } from '@/features/photos/core';
import { insertTree, type NewTree } from '@/features/trees/core';
import type { CapturedPhoto } from '@/lib/db';
import { type Diary, writeRecords } from '@/lib/diary';
import { importStrings } from '@/shared/constants/strings/import';
import { splitIntoChunks } from '@/shared/utils/splitIntoChunks';

import type { ImportFailure, ImportGroup, TaskOptions } from '../types';
import { addPhotosToTree } from './addPhotosToTree';
import { listExistingTrees } from './existingTrees';
import { processSources } from './processSources';

export interface ImportResult {
  addedCount: number;
  /** The trees that received a photo. */
  treeIds: string[];
  failures: ImportFailure[];
  /** What stopped the import early, such as a full disk. */
  error: unknown;
}

/** An unnamed tree gets a default name that is not in `takenNames` yet, and is added to it. */
function buildNewTree({ id, name, location }: ImportGroup, takenNames: Set<string>): NewTree {
  if (location === null) {
    throw new Error(`Cannot import group ${id}: location is null`);
  }
  const placeName = findNearestTown(location);
  const baseName = importStrings.defaultName(placeName);
  let defaultName = baseName;
  for (let number = 2; takenNames.has(defaultName); number += 1) {
    defaultName = `${baseName} ${number}`;
  }
  const treeName = name === '' ? defaultName : name;
  takenNames.add(treeName);
  return { ...location, name: treeName, placeName };
}

/** A new tree commits with its first photos, so no tree is ever empty. Returns the tree's id. */
async function commitPhotos(
  diary: Diary,
  tree: string | NewTree,
  photos: CapturedPhoto[],
): Promise<string> {
  try {
    return await writeRecords(diary, async (writer) => {
      const treeId = typeof tree === 'string' ? tree : await insertTree(diary, writer, tree);
      await addPhotosToTree(diary, writer, treeId, photos);
      return treeId;
    });
  } catch (error) {
    await Promise.all(photos.map(({ file }) => deletePhotoFiles(diary, file)));
    throw error;
  }
}

async function importGroup(
  diary: Diary,
  group: ImportGroup,
  { signal, onProgress, takenNames }: TaskOptions & { takenNames: Set<string> },
  result: ImportResult,
): Promise<void> {
  let treeId = group.tree?.id;
  for (const batch of splitIntoChunks(group.photos, MAX_CONCURRENT_DECODES)) {
    if (signal?.aborted) {
      return;
    }
    const stored = await processSources(diary.platform, batch, (file) => storePhoto(diary, file));
    if (stored.results.length > 0) {
      treeId = await commitPhotos(diary, treeId ?? buildNewTree(group, takenNames), stored.results);
      result.addedCount += stored.results.length;
      if (!result.treeIds.includes(treeId)) {
        result.treeIds.push(treeId);
      }
    }
    result.failures.push(...stored.failures);
    if (stored.fatalError !== null) {
      throw stored.fatalError;
    }
    onProgress?.(result.addedCount + result.failures.length);
  }
}

/** Copies and commits a few photos at a time, so an import that is stopped or killed keeps them. */
export async function importGroups(
  diary: Diary,
  groups: ImportGroup[],
  options: TaskOptions = {},
): Promise<ImportResult> {
  const takenNames = new Set((await listExistingTrees(diary)).map(({ name }) => name));
  const result: ImportResult = { addedCount: 0, treeIds: [], failures: [], error: null };
  try {
    for (const group of groups.filter(({ isLeftOut }) => !isLeftOut)) {
      await importGroup(diary, group, { ...options, takenNames }, result);
    }
    return result;
  } catch (error) {
    return { ...result, error };
  }
}
