import { millisecondsInDay } from 'date-fns/constants';

import { insertTree } from '@/features/trees/core';
import { type Diary, writeRecords } from '@/lib/diary';

import { buildCapture } from './factories';

const SPECIES = ['English oak', 'Wild cherry', 'Sugar maple', 'Silver birch', 'Scots pine'];
const NOTES = [
  '',
  'Full blossom, loud with bees.',
  'The leaves are turning on the south side, and the path below is already covered.',
  'A branch came down in the storm. 公園の桜が満開',
  'Bare again. Counted three nests.',
];
const FIRST_VISIT_MS = Date.parse('2019-01-01T09:00:00Z');
const DIARY_SPAN_MS = 8 * 365 * millisecondsInDay;

/** The sizes that the benchmarks compare. */
export const DIARY_SIZES = [
  { treeCount: 100, visitCount: 2_000 },
  { treeCount: 1_000, visitCount: 20_000 },
];

/** Returns a well-spread fraction in [0, 1) that depends only on its arguments. */
function getFraction(index: number, step: number): number {
  return (index * step) % 1;
}

/**
 * Fills `diary` with trees around Bristol and eight years of visits, each with one photo row but
 * no file. Returns the tree ids.
 */
export function seedLargeDiary(
  diary: Diary,
  { treeCount, visitCount }: { treeCount: number; visitCount: number },
): Promise<string[]> {
  const { createUuid } = diary.platform.crypto;
  return writeRecords(diary, async (writer) => {
    const treeIds: string[] = [];
    for (let index = 0; index < treeCount; index += 1) {
      const treeId = await insertTree(diary, writer, {
        name: `Tree ${index}`,
        species: SPECIES[index % SPECIES.length],
        placeName: 'Bristol',
        lat: 51 + getFraction(index, 0.7548776662),
        lng: -3 + getFraction(index, 0.5698402909),
        reminderDays: index % 3 === 0 ? 30 : null,
      });
      treeIds.push(treeId);
    }
    const visits = Array.from({ length: visitCount }, (_, index) => {
      const takenAt = new Date(FIRST_VISIT_MS + getFraction(index, 0.6180339887) * DIARY_SPAN_MS);
      return {
        id: createUuid(),
        treeId: treeIds[index % treeCount]!,
        authorId: diary.userId,
        note: NOTES[Math.floor(index / 7) % NOTES.length]!,
        ...buildCapture({ takenAtLocal: takenAt.toISOString().slice(0, 19) }),
      };
    });
    const photos = visits.map((visit, index) => {
      const id = createUuid();
      const hash = index.toString(16).padStart(64, '0');
      const paths = { localPath: `photos/${id}.jpg`, thumbnailPath: `thumbnails/${id}.jpg` };
      const file = { width: 3024, height: 4032, contentHash: hash, sourceHash: hash, ...paths };
      return { id, visitId: visit.id, sortIndex: 0, ...file };
    });
    await writer.insert('visit', visits);
    await writer.insert('photo', photos);
    return treeIds;
  });
}
