import { randomUUID } from 'node:crypto';

import { and, eq, isNull } from 'drizzle-orm';

import { photos, visits, type PhotoRow } from '../../db/schema/trees.ts';
import type { Dependencies } from '../../dependencies.ts';
import { hashFile, uploadPhoto } from '../photos/service.ts';
import type { PhotoChange, VisitChange } from '../sync/recordSchemas.ts';
import { preparePhoto } from './preparePhoto.ts';
import { pushOwnChanges } from './pushOwnChanges.ts';
import { readCaptureTags } from './readCaptureTags.ts';
import { resolveVisitTime } from './visitTime.ts';

interface NewVisit {
  treeId: string;
  file: Buffer;
  note: string;
  chosenDay: string | null;
  browserOffsetMinutes: number;
}

/**
 * Finds the user's own record of this file that still lacks its upload, from a failed attempt or
 * from a phone. Throws `DuplicatePhotoError` when the user has added the photo in any other state.
 */
async function findPendingPhoto(
  { db }: Dependencies,
  userId: string,
  treeId: string,
  hashes: { sourceHash: string; contentHash: string },
): Promise<PhotoRow | null> {
  const [match] = await db
    .select({ photo: photos })
    .from(photos)
    .innerJoin(visits, eq(visits.id, photos.visitId))
    .where(
      and(
        eq(visits.treeId, treeId),
        eq(visits.authorId, userId),
        eq(photos.sourceHash, hashes.sourceHash),
        isNull(visits.deletedAt),
        isNull(photos.deletedAt),
      ),
    );
  if (!match) return null;

  const { photo } = match;
  if (photo.remoteKey === null && photo.contentHash === hashes.contentHash) return photo;
  throw new DuplicatePhotoError();
}

export class DuplicatePhotoError extends Error {
  constructor() {
    super('The user has already added a photo with this sourceHash to the tree.');
  }
}

/** Adds a visit with one photo. A file that cannot be used throws before anything is written. */
export async function addVisit(
  dependencies: Dependencies,
  userId: string,
  { treeId, file, note, ...timeSources }: NewVisit,
): Promise<void> {
  const { jpeg, width, height } = await preparePhoto(file);
  const { time: captureTime, location } = readCaptureTags(file);
  const hashes = { sourceHash: hashFile(file), contentHash: hashFile(jpeg) };
  const pendingPhoto = await findPendingPhoto(dependencies, userId, treeId, hashes);

  const now = dependencies.clock.now();
  const updatedAt = now.toISOString();
  const deletion = { updatedAt, deletedAt: null };
  const capture = {
    updatedAt,
    ...resolveVisitTime({ ...timeSources, captureTime, now }),
    lat: location?.lat ?? null,
    lng: location?.lng ?? null,
    headingDeg: null,
    pitchDeg: null,
  };
  const visitId = pendingPhoto?.visitId ?? randomUUID();
  const photoId = pendingPhoto?.id ?? randomUUID();
  const visit: VisitChange = {
    entity: 'visit',
    id: visitId,
    createdAt: updatedAt,
    // An existing visit keeps whatever the form left empty.
    groups: pendingPhoto
      ? { ...(timeSources.chosenDay && { capture }), ...(note && { note: { updatedAt, note } }) }
      : { parent: { updatedAt, treeId }, capture, note: { updatedAt, note }, deletion },
  };
  const photo: PhotoChange = {
    entity: 'photo',
    id: photoId,
    createdAt: updatedAt,
    visitId,
    width,
    height,
    ...hashes,
    sortIndex: 0,
    groups: { alignment: { updatedAt, alignment: null }, deletion },
  };

  await pushOwnChanges(dependencies, userId, pendingPhoto ? [visit] : [visit, photo]);
  await uploadPhoto(dependencies, userId, photoId, jpeg);
}
