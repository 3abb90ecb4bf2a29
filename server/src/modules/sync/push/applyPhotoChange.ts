import { canEditContent, canWritePhotoGroup } from '../../permissions/rules.ts';
import type { PhotoChange, PhotoRecord } from '../recordSchemas.ts';
import { getVisitAccess } from './applyVisitChange.ts';
import {
  getDeletionReceivedAt,
  getOverridingTimestamp,
  isEmpty,
  selectNewerGroups,
} from './groups.ts';
import { DELETED, findAccessRejection, FORBIDDEN, NOT_FOUND, type Rejection } from './rejection.ts';
import type { PushState } from './state.ts';

type PhotoGroups = PhotoRecord['groups'];

/** As `selectNewerGroups`, except that a manual alignment beats an automatic one of any age. */
function selectWinningGroups(
  current: PhotoGroups,
  incoming: Partial<PhotoGroups>,
): Partial<PhotoGroups> {
  const winningGroups = selectNewerGroups(current, incoming);
  const currentSource = current.alignment.alignment?.source;
  const incomingSource = incoming.alignment?.alignment?.source;

  if (currentSource === 'manual' && incomingSource === 'automatic') delete winningGroups.alignment;
  if (currentSource === 'automatic' && incomingSource === 'manual' && incoming.alignment) {
    const updatedAt = getOverridingTimestamp(current.alignment, incoming.alignment);
    winningGroups.alignment = { ...incoming.alignment, updatedAt };
  }
  return winningGroups;
}

function createPhoto(state: PushState, change: PhotoChange): Rejection | null {
  if (state.photos.purgedIds.has(change.id)) return DELETED;
  const visit = state.visits.get(change.visitId);
  if (!visit) return state.visits.purgedIds.has(change.visitId) ? DELETED : NOT_FOUND;
  const access = getVisitAccess(state, visit);
  if (!canEditContent(access)) return findAccessRejection(access) ?? FORBIDDEN;
  const { alignment, deletion } = change.groups;
  if (!alignment || !deletion) return NOT_FOUND;

  state.photos.set({
    ...change,
    remoteKey: null,
    deletionReceivedAt: getDeletionReceivedAt(deletion, null, state.serverTime),
    groups: { alignment, deletion },
  });
  return null;
}

function updatePhoto(state: PushState, photo: PhotoRecord, change: PhotoChange): Rejection | null {
  const access = getVisitAccess(state, state.visits.getRequired(photo.visitId));
  const accessRejection = findAccessRejection(access);
  if (accessRejection) return accessRejection;

  const winningGroups = selectWinningGroups(photo.groups, change.groups);
  if (isEmpty(winningGroups)) return null;
  if (!Object.keys(winningGroups).every((name) => canWritePhotoGroup(access, name)))
    return FORBIDDEN;

  const groups = { ...photo.groups, ...winningGroups };
  const deletionReceivedAt = getDeletionReceivedAt(
    groups.deletion,
    photo.deletionReceivedAt,
    state.serverTime,
  );
  state.photos.set({ ...photo, deletionReceivedAt, groups });
  return null;
}

export function applyPhotoChange(state: PushState, change: PhotoChange): Rejection | null {
  const photo = state.photos.get(change.id);
  return photo ? updatePhoto(state, photo, change) : createPhoto(state, change);
}
