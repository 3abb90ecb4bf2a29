import { canEditTree } from '../../permissions/rules.ts';
import type { TreeChange, TreeRecord } from '../recordSchemas.ts';
import {
  getDeletionReceivedAt,
  getOverridingTimestamp,
  isEmpty,
  selectNewerGroups,
} from './groups.ts';
import { DELETED, findAccessRejection, FORBIDDEN, NOT_FOUND, type Rejection } from './rejection.ts';
import { getPushAccess, type PushState } from './state.ts';

function createTree(state: PushState, change: TreeChange): Rejection | null {
  if (state.trees.purgedIds.has(change.id)) return DELETED;
  const { details, location, privacy, reminder, memorial, deletion } = change.groups;
  if (!details || !location || !privacy || !reminder || !memorial || !deletion) return NOT_FOUND;

  const { userId, serverTime } = state;
  state.trees.set({
    ...change,
    ownerId: userId,
    deletionReceivedAt: getDeletionReceivedAt(deletion, null, serverTime),
    groups: { details, location, privacy, reminder, memorial, deletion },
  });
  state.membershipsByTreeId.set(change.id, [
    {
      treeId: change.id,
      userId,
      isHiddenFromPublic: false,
      joinedAt: change.createdAt,
      endedAt: null,
    },
  ]);
  return null;
}

function updateTree(state: PushState, tree: TreeRecord, change: TreeChange): Rejection | null {
  const access = getPushAccess(state, tree);
  const accessRejection = findAccessRejection(access);
  if (accessRejection) return accessRejection;

  const newerGroups = selectNewerGroups(tree.groups, change.groups);
  if (isEmpty(newerGroups)) return null;
  if (!canEditTree(access)) return FORBIDDEN;
  const groups = { ...tree.groups, ...newerGroups };

  // A restored tree is private, unless this same change publishes it after the restore.
  const isRestored = access.isTreeDeleted && groups.deletion.deletedAt === null;
  const isChosenAfterRestore = (newerGroups.privacy?.updatedAt ?? '') > groups.deletion.updatedAt;
  if (isRestored && groups.privacy.privacy === 'public' && !isChosenAfterRestore) {
    const updatedAt = getOverridingTimestamp(groups.privacy, groups.deletion);
    groups.privacy = { ...groups.privacy, privacy: 'private', updatedAt };
  }

  const deletionReceivedAt = getDeletionReceivedAt(
    groups.deletion,
    tree.deletionReceivedAt,
    state.serverTime,
  );
  state.trees.set({ ...tree, deletionReceivedAt, groups });
  return null;
}

export function applyTreeChange(state: PushState, change: TreeChange): Rejection | null {
  const tree = state.trees.get(change.id);
  return tree ? updateTree(state, tree, change) : createTree(state, change);
}
