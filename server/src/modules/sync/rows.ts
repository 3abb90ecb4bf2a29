import type { PlainRow } from '../../db/plainRows.ts';
import type { photos, trees, visits } from '../../db/schema/trees.ts';
import type { PhotoRecord, TreeRecord, VisitRecord } from './recordSchemas.ts';

// Wire records to database rows. `records.ts` converts back.

export function toTreeRow(record: TreeRecord): PlainRow<typeof trees> {
  const { details, location, privacy, reminder, memorial, deletion } = record.groups;
  return {
    id: record.id,
    ownerId: record.ownerId,
    createdAt: record.createdAt,
    name: details.name,
    species: details.species,
    taxonId: details.taxonId,
    storyNote: details.storyNote,
    detailsUpdatedAt: details.updatedAt,
    lat: location.lat,
    lng: location.lng,
    placeName: location.placeName,
    locationUpdatedAt: location.updatedAt,
    privacy: privacy.privacy,
    exactLocation: privacy.exactLocation,
    privacyUpdatedAt: privacy.updatedAt,
    reminderDays: reminder.reminderDays,
    reminderUpdatedAt: reminder.updatedAt,
    memorial: memorial.memorial,
    memorialUpdatedAt: memorial.updatedAt,
    deletedAt: deletion.deletedAt,
    deletionReceivedAt: record.deletionReceivedAt,
    deletionUpdatedAt: deletion.updatedAt,
  };
}

export function toVisitRow(record: VisitRecord): PlainRow<typeof visits> {
  const { parent, capture, note, deletion } = record.groups;
  return {
    id: record.id,
    authorId: record.authorId,
    createdAt: record.createdAt,
    treeId: parent.treeId,
    parentUpdatedAt: parent.updatedAt,
    takenAt: capture.takenAt,
    takenAtLocal: capture.takenAtLocal,
    utcOffsetMinutes: capture.utcOffsetMinutes,
    isDateEstimated: capture.isDateEstimated,
    lat: capture.lat,
    lng: capture.lng,
    headingDeg: capture.headingDeg,
    pitchDeg: capture.pitchDeg,
    captureUpdatedAt: capture.updatedAt,
    note: note.note,
    noteUpdatedAt: note.updatedAt,
    deletedAt: deletion.deletedAt,
    deletedBy: record.deletedBy,
    deletionReceivedAt: record.deletionReceivedAt,
    deletionUpdatedAt: deletion.updatedAt,
  };
}

export function toPhotoRow(record: PhotoRecord): PlainRow<typeof photos> {
  const { alignment, deletion } = record.groups;
  return {
    id: record.id,
    visitId: record.visitId,
    width: record.width,
    height: record.height,
    contentHash: record.contentHash,
    sourceHash: record.sourceHash,
    sortIndex: record.sortIndex,
    remoteKey: record.remoteKey,
    createdAt: record.createdAt,
    alignment: alignment.alignment,
    alignmentUpdatedAt: alignment.updatedAt,
    deletedAt: deletion.deletedAt,
    deletionReceivedAt: record.deletionReceivedAt,
    deletionUpdatedAt: deletion.updatedAt,
  };
}
