import { Semaphore } from 'async-mutex';

import { storePhoto } from '@/features/photos/core';
import { getSessionUserId, loadSession } from '@/features/session/core';
import { insertTree } from '@/features/trees/core';
import { insertVisit } from '@/features/visits/core';
import { type CapturedPhoto, isLiveTree, trees } from '@/lib/db';
import { type Diary, openDiary, writeRecords } from '@/lib/diary';
import type { Platform } from '@/lib/platform';

import { SAMPLE_HEADING_DEG } from '../device/deviceState';
import { deviceStore } from '../device/deviceStore';
import { createFile, readFile } from '../device/fileStorage';
import { getSamplePhotoUrl, type SampleTree, type SampleVisit } from './sampleTree';

const MAX_CONCURRENT_PHOTOS = 4;
const photoSemaphore = new Semaphore(MAX_CONCURRENT_PHOTOS);

async function storeSamplePhoto(
  diary: Diary,
  tree: SampleTree,
  visit: SampleVisit,
): Promise<CapturedPhoto> {
  const uri = await createFile(
    'temporary',
    'sample.jpg',
    await readFile(getSamplePhotoUrl(tree, visit)),
  );
  const { file, capture } = await storePhoto(diary, { uri, fileTimeMs: null });
  await diary.platform.fileSystem.deleteTemporaryFile(uri);
  const { headingDeg = SAMPLE_HEADING_DEG } = visit;
  return { file, capture: { ...capture, headingDeg, pitchDeg: headingDeg === null ? null : 0 } };
}

async function insertSampleTree(diary: Diary, tree: SampleTree): Promise<void> {
  const { visits, ...newTree } = tree;
  const storedVisits = await Promise.all(
    visits.map(async (visit) => ({
      note: visit.note ?? '',
      photo: await photoSemaphore.runExclusive(() => storeSamplePhoto(diary, tree, visit)),
    })),
  );
  await writeRecords(diary, async (writer) => {
    const treeId = await insertTree(diary, writer, newTree);
    for (const { note, photo } of storedVisits) {
      await insertVisit(diary, writer, { treeId, photos: [photo], note });
    }
  });
}

/** Adds the device's `pendingTrees` to the current diary, except the names that it has already. */
export async function insertPendingTrees(platform: Platform): Promise<void> {
  const { pendingTrees } = deviceStore.getState();
  if (pendingTrees.length === 0) {
    return;
  }
  const diary = await openDiary(platform, getSessionUserId(await loadSession(platform)));
  const existingTrees = await diary.database.read.select().from(trees).where(isLiveTree);
  const existingNames = new Set(existingTrees.map(({ name }) => name));
  const newTrees = pendingTrees.filter(({ name }) => !existingNames.has(name));
  await Promise.all(newTrees.map((tree) => insertSampleTree(diary, tree)));
  deviceStore.setState({ pendingTrees: [] });
}
