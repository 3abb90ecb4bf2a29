import { createHash } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { Queryable } from '../../db/client.ts';
import { memberships, photos, trees, visits } from '../../db/schema/trees.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { queueObjectDeletions } from '../../storage/deletionQueue.ts';
import type { StoredObject } from '../../storage/objectStore.ts';
import { isPublicPhoto } from '../permissions/publicConditions.ts';
import {
  canDownloadPhoto,
  canEditContent,
  canReadTree,
  getTreeRole,
  type ContentAccess,
} from '../permissions/rules.ts';
import { matchMembership } from '../permissions/service.ts';
import { getMemberIds, lockTrees } from '../sync/locks.ts';
import { ConcurrentMoveError, runSyncWrite } from '../sync/write.ts';
import { renderVariants } from './images.ts';
import { formatObjectKey, formatRemoteKey, listObjectKeys } from './keys.ts';
import { PHOTO_VARIANTS, type PhotoVariant } from './schemas.ts';

interface PhotoContext {
  treeId: string;
  contentHash: string;
  remoteKey: string | null;
  isDeleted: boolean;
  isPublic: boolean;
  access: ContentAccess;
}

/** Returns the value of a photo's `contentHash` or `sourceHash`. */
export function hashFile(file: Uint8Array): string {
  return createHash('sha256').update(file).digest('hex');
}

/** One error for an unknown photo and for one that the user may not know of. */
function createPhotoNotFoundError(): ApiError {
  return new ApiError('not_found', 'No such photo.');
}

async function findPhoto(
  db: Queryable,
  userId: string | null,
  photoId: string,
): Promise<PhotoContext | null> {
  const [row] = await db
    .select({
      photo: {
        contentHash: photos.contentHash,
        remoteKey: photos.remoteKey,
        deletedAt: photos.deletedAt,
      },
      visit: { authorId: visits.authorId, deletedAt: visits.deletedAt },
      tree: { id: trees.id, ownerId: trees.ownerId, deletedAt: trees.deletedAt },
      membership: { userId: memberships.userId, endedAt: memberships.endedAt },
      isPublic: isPublicPhoto,
    })
    .from(photos)
    .innerJoin(visits, eq(visits.id, photos.visitId))
    .innerJoin(trees, eq(trees.id, visits.treeId))
    .leftJoin(memberships, matchMembership(userId))
    .where(eq(photos.id, photoId));
  if (!row) return null;

  const { photo, visit, tree, membership, isPublic } = row;
  return {
    treeId: tree.id,
    contentHash: photo.contentHash,
    remoteKey: photo.remoteKey,
    isDeleted: photo.deletedAt !== null || visit.deletedAt !== null,
    isPublic,
    access: {
      role: getTreeRole(userId, tree.ownerId, membership),
      isTreeDeleted: tree.deletedAt !== null,
      isAuthor: visit.authorId === userId,
    },
  };
}

/** Sets `remoteKey`. Returns false, and queues the files' deletion, when the photo was purged meanwhile. */
function markUploaded({ db }: Dependencies, userId: string, photoId: string): Promise<boolean> {
  return runSyncWrite(db, async ({ tx, feed }) => {
    const photoBeforeLock = await findPhoto(tx, userId, photoId);
    if (!photoBeforeLock) {
      await queueObjectDeletions(tx, listObjectKeys(photoId));
      return false;
    }

    const [tree] = await lockTrees(tx, eq(trees.id, photoBeforeLock.treeId));
    const photo = await findPhoto(tx, userId, photoId);
    if (!tree || photo?.treeId !== tree.id) throw new ConcurrentMoveError();

    await tx
      .update(photos)
      .set({ remoteKey: formatRemoteKey(photoId) })
      .where(eq(photos.id, photoId));
    feed.add(getMemberIds(tree), 'photo', photoId);
    return true;
  });
}

/** Stores the file of a pushed photo and returns its `remoteKey`. A repeat changes nothing. */
export async function uploadPhoto(
  dependencies: Dependencies,
  userId: string,
  photoId: string,
  original: Uint8Array,
): Promise<string> {
  const photo = await findPhoto(dependencies.db, userId, photoId);
  if (!photo || !(photo.access.isAuthor || canReadTree(photo.access)))
    throw createPhotoNotFoundError();
  if (!canEditContent(photo.access)) {
    throw new ApiError(
      'forbidden',
      "Only the photo's author uploads it, while a member of its tree.",
    );
  }
  if (hashFile(original) !== photo.contentHash) {
    throw new ApiError('hash_mismatch', "The body's SHA-256 differs from the photo's contentHash.");
  }
  if (photo.remoteKey !== null) return photo.remoteKey;

  const files = { original, ...(await renderVariants(original)) };
  await Promise.all(
    PHOTO_VARIANTS.map((variant) =>
      dependencies.objectStore.put(formatObjectKey(photoId, variant), files[variant]),
    ),
  );
  if (!(await markUploaded(dependencies, userId, photoId))) throw createPhotoNotFoundError();
  return formatRemoteKey(photoId);
}

/** Throws `not_found` unless the file is uploaded and `userId` (null if anonymous) may download it. */
export async function assertDownloadable(
  { db }: Dependencies,
  userId: string | null,
  photoId: string,
  variant: PhotoVariant,
): Promise<void> {
  const photo = await findPhoto(db, userId, photoId);
  if (
    !photo?.remoteKey ||
    !canDownloadPhoto(photo.access, { ...photo, isOriginal: variant === 'original' })
  ) {
    throw createPhotoNotFoundError();
  }
}

/** Checks no permission: call `assertDownloadable` first. */
export async function openPhotoFile(
  { objectStore, logger }: Dependencies,
  photoId: string,
  variant: PhotoVariant,
): Promise<StoredObject> {
  const object = await objectStore.get(formatObjectKey(photoId, variant));
  if (object) return object;
  logger.error({ photoId, variant }, 'uploaded photo is missing from the object store');
  throw createPhotoNotFoundError();
}
