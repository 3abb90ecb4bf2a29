import { buf as computeCrc32 } from 'crc-32';
import { strFromU8 } from 'fflate';
import { z } from 'zod';

import type { Crypto, FileReader } from '@/lib/platform';
import { MAX_PHOTO_BYTES } from '@/shared/constants/limits';

import {
  ARCHIVE_VERSION,
  type ArchivedPhoto,
  type ArchivedTree,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  PHOTO_DIRECTORY,
} from '../schema';
import { isContainedPath } from '../utils/archivePaths';
import { ArchiveError } from '../utils/errors';
import { listZipEntries, readZipEntry, startsWithZipHeader, type ZipEntry } from '../utils/readZip';

/** Enough for 80,000 visits. */
const MAX_MANIFEST_BYTES = 100_000_000;
/** A photo that was added and converted on the web can exceed the import limit. */
const MAX_ARCHIVED_PHOTO_BYTES = 4 * MAX_PHOTO_BYTES;

export interface Archive {
  trees: ArchivedTree[];
  getByteCount(photo: ArchivedPhoto): number;
  /** Rejects if the bytes do not match the photo's hash. */
  readPhoto(photo: ArchivedPhoto): Promise<Uint8Array>;
}

export function throwDamagedError(cause: unknown, location?: string): never {
  throw new ArchiveError('damaged', cause, location);
}

async function readManifestJson(file: FileReader, entry: ZipEntry): Promise<unknown> {
  const bytes = await readZipEntry(file, entry, MAX_MANIFEST_BYTES);
  if (computeCrc32(bytes) >>> 0 !== entry.crc32) {
    throw new Error(`${entry.path} does not match its CRC-32`);
  }
  return JSON.parse(strFromU8(bytes));
}

function parseTrees(json: unknown): ArchivedTree[] {
  const header = manifestHeaderSchema.safeParse(json);
  if (!header.success) {
    throw new ArchiveError('foreign', header.error);
  }
  if (header.data.version > ARCHIVE_VERSION) {
    throw new ArchiveError('newer', `version ${header.data.version}`);
  }
  const manifest = manifestSchema.safeParse(json);
  if (!manifest.success) {
    const fieldPath = z.core.toDotPath(manifest.error.issues[0]?.path ?? []);
    throwDamagedError(manifest.error, `${MANIFEST_PATH}: ${fieldPath}`);
  }
  return manifest.data.trees;
}

/** Returns the photos of `trees`, after checking that ids are unique and paths are safe. */
function listCheckedPhotos(trees: ArchivedTree[]): ArchivedPhoto[] {
  const visits = trees.flatMap((tree) => tree.visits);
  const photos = visits.flatMap((visit) => visit.photos);
  const ids = [...trees, ...visits, ...photos].map(({ id }) => id);
  if (new Set(ids).size < ids.length) {
    throwDamagedError('two records have the same id');
  }
  const unsafePhoto = photos.find(
    ({ path }) => !isContainedPath(path) || !path.startsWith(`${PHOTO_DIRECTORY}/`),
  );
  if (unsafePhoto !== undefined) {
    throw new ArchiveError('unsafePath', unsafePhoto.path);
  }
  return photos;
}

async function listCheckedEntries(file: FileReader): Promise<ZipEntry[]> {
  if (!(await startsWithZipHeader(file))) {
    throw new ArchiveError('foreign', 'the file has no ZIP header');
  }
  const entries = await listZipEntries(file).catch(throwDamagedError);
  for (const { path, isEncrypted } of entries) {
    if (!isContainedPath(path)) {
      throw new ArchiveError('unsafePath', path);
    }
    if (isEncrypted) {
      throw new ArchiveError('encrypted', path);
    }
  }
  return entries;
}

/** Checks everything but the photos' bytes. Rejects with an `ArchiveError`. */
export async function openArchive(file: FileReader, crypto: Crypto): Promise<Archive> {
  const entries = await listCheckedEntries(file);
  // An archive that was unpacked and zipped again has an enclosing directory, and macOS may have
  // changed the Unicode form of its names.
  const manifestEntry = entries.find(({ path }) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (manifestEntry === undefined) {
    throw new ArchiveError('foreign', `the file has no ${MANIFEST_PATH}`);
  }
  const root = manifestEntry.path.slice(0, -MANIFEST_PATH.length);
  const entriesByPath = new Map(entries.map((entry) => [entry.path.normalize('NFC'), entry]));

  function getEntry({ path }: ArchivedPhoto): ZipEntry {
    const entry = entriesByPath.get(`${root}${path}`.normalize('NFC'));
    return entry ?? throwDamagedError('the entry is missing', path);
  }

  const json = await readManifestJson(file, manifestEntry).catch((error) =>
    throwDamagedError(error, MANIFEST_PATH),
  );
  const trees = parseTrees(json);
  listCheckedPhotos(trees).forEach(getEntry);

  return {
    trees,
    getByteCount: (photo) => getEntry(photo).byteCount,
    async readPhoto(photo) {
      const bytes = await readZipEntry(file, getEntry(photo), MAX_ARCHIVED_PHOTO_BYTES).catch(
        (error) => throwDamagedError(error, photo.path),
      );
      if ((await crypto.computeSha256(bytes)) !== photo.contentHash) {
        throwDamagedError('the entry does not match its contentHash', photo.path);
      }
      return bytes;
    },
  };
}
