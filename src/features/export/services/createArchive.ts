import { format } from 'date-fns/format';
import { strToU8 } from 'fflate';

import type { Diary } from '@/lib/diary';
import type { Platform } from '@/lib/platform';

import { ARCHIVE_FORMAT, ARCHIVE_VERSION, type Manifest, MANIFEST_PATH } from '../schema';
import type { RecordCounts, TaskOptions } from '../types';
import { createZipWriter, type ZipWriter } from '../utils/createZipWriter';
import { throwIfCancelled } from '../utils/errors';
import { type Originals, type OriginalsOptions, prepareOriginals } from './prepareOriginals';
import { readArchivedTrees } from './readArchivedTrees';

const ARCHIVE_DIRECTORY = 'archive';

interface ArchiveContents extends RecordCounts {
  /** Photos that are missing, or whose file no longer matches its hash. */
  skippedCount: number;
}

export interface CreatedArchive extends ArchiveContents {
  uri: string;
}

function getArchivePath({ clock }: Platform): string {
  return `${ARCHIVE_DIRECTORY}/Leafback-${format(clock.getNow(), 'yyyy-MM-dd')}.zip`;
}

/** A damaged photo is left out, because it would make a restore refuse the whole archive. */
async function writeContents(
  diary: Diary,
  zip: ZipWriter,
  originals: Originals,
  { signal, onProgress }: TaskOptions,
): Promise<ArchiveContents> {
  const localPaths = new Map(originals.photos.map(({ id, localPath }) => [id, localPath]));
  const trees = await readArchivedTrees(diary);
  const visits = trees.flatMap((tree) => tree.visits);
  const photos = visits.flatMap((visit) => visit.photos);

  const writtenIds = new Set<string>();
  for (const [index, { id, path, contentHash }] of photos.entries()) {
    onProgress?.({ step: 'archiving', doneCount: index, totalCount: photos.length });
    throwIfCancelled(signal);
    const localPath = localPaths.get(id);
    const bytes = localPath === undefined ? null : await diary.files.readBytes(localPath);
    if (bytes !== null && (await diary.platform.crypto.computeSha256(bytes)) === contentHash) {
      await zip.addFile(path, bytes);
      writtenIds.add(id);
    }
  }
  for (const visit of visits) {
    visit.photos = visit.photos.filter(({ id }) => writtenIds.has(id));
  }

  const createdAt = diary.platform.clock.getNow().toISOString();
  const manifest: Manifest = { format: ARCHIVE_FORMAT, version: ARCHIVE_VERSION, createdAt, trees };
  await zip.addFile(MANIFEST_PATH, strToU8(JSON.stringify(manifest, null, 2)));
  await zip.finish();
  return {
    treeCount: trees.length,
    visitCount: visits.length,
    photoCount: writtenIds.size,
    skippedCount: photos.length - writtenIds.size,
  };
}

/** Writes the diary to a ZIP file in the cache, which replaces the previous one. */
export async function createArchive(
  diary: Diary,
  options: Omit<OriginalsOptions, 'treeId'> = {},
): Promise<CreatedArchive> {
  const { cacheStore } = diary.platform.fileSystem;
  await cacheStore.delete(ARCHIVE_DIRECTORY);
  const originals = await prepareOriginals(diary, options);

  const path = getArchivePath(diary.platform);
  const output = await cacheStore.openWriter(path);
  const zip = createZipWriter(output, diary.platform.clock.getNow());
  try {
    const contents = await writeContents(diary, zip, originals, options).finally(() =>
      output.close(),
    );
    return { ...contents, uri: cacheStore.getUri(path) };
  } catch (error) {
    await cacheStore.delete(path);
    throw error;
  }
}

/** Today's archive stays, because the app that it was shared with may still be reading it. */
export async function deleteOldArchives(platform: Platform): Promise<void> {
  const { cacheStore } = platform.fileSystem;
  for (const path of await cacheStore.listFiles(ARCHIVE_DIRECTORY)) {
    if (path !== getArchivePath(platform)) {
      await cacheStore.delete(path);
    }
  }
}
