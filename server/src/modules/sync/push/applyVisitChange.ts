import {
  canChangeVisitDeletion,
  canWriteVisitGroup,
  type ContentAccess,
} from '../../permissions/rules.ts';
import type { VisitChange, VisitRecord } from '../recordSchemas.ts';
import {
  getDeletionReceivedAt,
  getOverridingTimestamp,
  isEmpty,
  selectNewerGroups,
} from './groups.ts';
import { DELETED, findAccessRejection, FORBIDDEN, NOT_FOUND, type Rejection } from './rejection.ts';
import { getPushAccess, type PushState } from './state.ts';

export function getVisitAccess(state: PushState, visit: VisitRecord): ContentAccess {
  const tree = state.trees.getRequired(visit.groups.parent.treeId);
  return { ...getPushAccess(state, tree), isAuthor: visit.authorId === state.userId };
}

/** `addedAt` is when the visit was created in the tree, or moved into it. */
function findParentRejection(state: PushState, treeId: string, addedAt: string): Rejection | null {
  const tree = state.trees.get(treeId);
  if (!tree) return state.trees.purgedIds.has(treeId) ? DELETED : NOT_FOUND;
  const accessRejection = findAccessRejection(getPushAccess(state, tree));
  if (accessRejection) return accessRejection;

  // A visit added after the deletion, on a device that had not heard of it, would be purged unseen.
  const { deletedAt, updatedAt } = tree.groups.deletion;
  return deletedAt !== null && addedAt > updatedAt ? DELETED : null;
}

/** An alignment refers to the frame of one tree, so it means nothing in another. */
function clearAlignments(state: PushState, visit: VisitRecord): void {
  for (const photo of state.storedPhotosByVisitId.get(visit.id) ?? []) {
    const updatedAt = getOverridingTimestamp(photo.groups.alignment, visit.groups.parent);
    state.photos.set({
      ...photo,
      groups: { ...photo.groups, alignment: { updatedAt, alignment: null } },
    });
  }
}

function createVisit(state: PushState, change: VisitChange): Rejection | null {
  if (state.visits.purgedIds.has(change.id)) return DELETED;
  const { parent, capture, note, deletion } = change.groups;
  if (!parent || !capture || !note || !deletion) return NOT_FOUND;
  const rejection = findParentRejection(state, parent.treeId, change.createdAt);
  if (rejection) return rejection;

  state.visits.set({
    ...change,
    authorId: state.userId,
    deletedBy: deletion.deletedAt === null ? null : state.userId,
    deletionReceivedAt: getDeletionReceivedAt(deletion, null, state.serverTime),
    groups: { parent, capture, note, deletion },
  });
  return null;
}

function updateVisit(state: PushState, visit: VisitRecord, change: VisitChange): Rejection | null {
  const access = getVisitAccess(state, visit);
  const accessRejection = findAccessRejection(access);
  if (accessRejection) return accessRejection;

  const newerGroups = selectNewerGroups(visit.groups, change.groups);
  if (!Object.keys(newerGroups).every((name) => canWriteVisitGroup(access, name))) return FORBIDDEN;
  if (newerGroups.deletion && !canChangeVisitDeletion(access, visit)) {
    if (newerGroups.deletion.deletedAt === null) return FORBIDDEN;
    // The first deletion stands; accepting the second would let its sender undo both.
    delete newerGroups.deletion;
  }
  if (isEmpty(newerGroups)) return null;

  const updated = { ...visit, groups: { ...visit.groups, ...newerGroups } };
  if (newerGroups.deletion) {
    updated.deletedBy = newerGroups.deletion.deletedAt === null ? null : state.userId;
    updated.deletionReceivedAt = getDeletionReceivedAt(
      newerGroups.deletion,
      visit.deletionReceivedAt,
      state.serverTime,
    );
  }
  if (updated.groups.parent.treeId !== visit.groups.parent.treeId) {
    const { treeId, updatedAt } = updated.groups.parent;
    const rejection = findParentRejection(state, treeId, updatedAt);
    if (rejection) return rejection;
    clearAlignments(state, updated);
  }
  state.visits.set(updated);
  return null;
}

export function applyVisitChange(state: PushState, change: VisitChange): Rejection | null {
  const visit = state.visits.get(change.id);
  return visit ? updateVisit(state, visit, change) : createVisit(state, change);
}
