import { photos, trees, visits } from '@/lib/db';
import type { Diary } from '@/lib/diary';

/** Returns every tree, visit and photo row and every photo file's path, to compare over time. */
export async function readDiaryState({ database, files }: Diary) {
  return {
    trees: await database.read.select().from(trees),
    visits: await database.read.select().from(visits),
    photos: await database.read.select().from(photos),
    paths: [...(await files.listFiles('photos')), ...(await files.listFiles('thumbnails'))],
  };
}
