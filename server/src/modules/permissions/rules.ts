import { ApiError } from '../../http/errors.ts';

// Who may do what to a tree. Sync, photos, members, stories and pages all decide through these rules.

export type TreeRole = 'owner' | 'keeper' | 'former_keeper' | 'stranger';

/** One user's relation to one tree. */
export interface TreeAccess {
  role: TreeRole;
  isTreeDeleted: boolean;
}

/** One user's relation to a visit, or to a photo through its visit. */
export interface ContentAccess extends TreeAccess {
  isAuthor: boolean;
}

/** `membership` is the row of `userId` in the tree, if there is one. */
export function getTreeRole(
  userId: string | null,
  ownerId: string,
  membership: { endedAt: Date | string | null } | null | undefined,
): TreeRole {
  if (userId === ownerId) return 'owner';
  if (!membership) return 'stranger';
  return membership.endedAt === null ? 'keeper' : 'former_keeper';
}

/** A deleted tree stays readable for its owner, who can restore it. */
export function canReadTree({ role, isTreeDeleted }: TreeAccess): boolean {
  return role === 'owner' || (role === 'keeper' && !isTreeDeleted);
}

export function canEditTree({ role }: TreeAccess): boolean {
  return role === 'owner';
}

export function canAddVisit(access: TreeAccess): boolean {
  return canReadTree(access);
}

/** A deleted visit or photo stays readable for those who could restore it. */
export function canReadContent(access: ContentAccess, isContentDeleted: boolean): boolean {
  return canReadTree(access) && (!isContentDeleted || access.isAuthor || access.role === 'owner');
}

export function canEditContent(access: ContentAccess): boolean {
  return canReadTree(access) && access.isAuthor;
}

export function canWriteVisitGroup(access: ContentAccess, groupName: string): boolean {
  return canEditContent(access) || (access.role === 'owner' && groupName === 'deletion');
}

export function canWritePhotoGroup(access: ContentAccess, groupName: string): boolean {
  return canEditContent(access) || (access.role === 'owner' && groupName === 'alignment');
}

/** Only the author undoes the author's deletion, and only the owner the owner's. */
export function canChangeVisitDeletion(
  access: ContentAccess,
  visit: { authorId: string; deletedBy: string | null },
): boolean {
  if (visit.deletedBy === null) return true;
  return visit.deletedBy === visit.authorId ? access.isAuthor : access.role === 'owner';
}

/** Authors keep their own files until the purge. The public never gets the original's metadata. */
export function canDownloadPhoto(
  access: ContentAccess,
  file: { isDeleted: boolean; isPublic: boolean; isOriginal: boolean },
): boolean {
  return (
    access.isAuthor || canReadContent(access, file.isDeleted) || (file.isPublic && !file.isOriginal)
  );
}

export function createTreeNotFoundError(): ApiError {
  return new ApiError('not_found', 'No such tree.');
}

/** Throws `not_found`, as for an unknown id, unless the user is a member of a live tree. */
export function assertMember(access: TreeAccess): void {
  if (access.isTreeDeleted || !canReadTree(access)) throw createTreeNotFoundError();
}

/** Throws as `assertMember` does, and `forbidden` for a keeper. */
export function assertOwner(access: TreeAccess): void {
  assertMember(access);
  if (!canEditTree(access)) throw new ApiError('forbidden', "Only the tree's owner may do this.");
}
