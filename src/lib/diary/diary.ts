import { createRecordWriter, type Database, openDatabase, type RecordWriter } from '@/lib/db';
import type { FileStore, Platform } from '@/lib/platform';

/** The user id of someone who has not signed in. */
export const GUEST_USER_ID = 'guest';

/** One user's database and photo directory on this device. */
export interface Diary {
  userId: string;
  database: Database;
  files: FileStore;
  platform: Platform;
}

/** Screens and the background task must share one connection, and so one mutex, for each diary. */
const openDiaries = new WeakMap<Platform, Map<string, Promise<Diary>>>();

function getOpenDiaries(platform: Platform): Map<string, Promise<Diary>> {
  const diaries = openDiaries.get(platform) ?? new Map<string, Promise<Diary>>();
  openDiaries.set(platform, diaries);
  return diaries;
}

function getDatabaseName(userId: string): string {
  return `diary-${userId}.db`;
}

async function connectDiary(platform: Platform, userId: string): Promise<Diary> {
  const connection = await platform.sqlDriver.open(getDatabaseName(userId));
  try {
    const database = await openDatabase(connection);
    const files = platform.fileSystem.getDocumentStore(`diaries/${userId}`);
    return { userId, database, files, platform };
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** Returns the same instance for the same `userId`, and creates an empty diary on first use. */
export async function openDiary(platform: Platform, userId: string): Promise<Diary> {
  const diaries = getOpenDiaries(platform);
  const diary = diaries.get(userId) ?? connectDiary(platform, userId);
  diaries.set(userId, diary);
  try {
    return await diary;
  } catch (error) {
    diaries.delete(userId);
    throw error;
  }
}

/** Removes the diary from this device. The database goes first, so no row outlives its file. */
export async function deleteDiary({ platform, userId, database, files }: Diary): Promise<void> {
  await database.close();
  await platform.sqlDriver.delete(getDatabaseName(userId));
  await files.delete('');
  getOpenDiaries(platform).delete(userId);
}

/** Runs one transaction that changes trees, visits or photos. */
export function writeRecords<Result>(
  diary: Diary,
  runWrites: (writer: RecordWriter) => Promise<Result>,
): Promise<Result> {
  return diary.database.write(async (tx) =>
    runWrites(await createRecordWriter(tx, diary.platform.clock.getNow())),
  );
}
