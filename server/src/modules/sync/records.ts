import type { PlainRow } from '../../db/plainRows.ts';
import type { memberships, photos, trees, visits } from '../../db/schema/trees.ts';
import type { UserRow } from '../../db/schema/users.ts';
import { formatAvatarUrl } from '../users/avatarLocation.ts';
import type { DeletionGroup } from './groupSchemas.ts';
import type {
  MembershipRecord,
  PhotoRecord,
  TreeRecord,
  UserRecord,
  VisitRecord,
} from './recordSchemas.ts';

// Database rows to wire records. `rows.ts` converts back.

function toDeletionGroup(
  row: PlainRow<typeof trees | typeof visits | typeof photos>,
): DeletionGroup {
  return {
    updatedAt: row.deletionUpdatedAt,
    deletedAt: row.deletedAt,
  };
}

export function toTreeRecord(row: PlainRow<typeof trees>): TreeRecord {
  return {
    entity: 'tree',
    id: row.id,
    createdAt: row.createdAt,
    ownerId: row.ownerId,
    deletionReceivedAt: row.deletionReceivedAt,
    groups: {
      details: {
        updatedAt: row.detailsUpdatedAt,
        name: row.name,
        species: row.species,
        taxonId: row.taxonId,
        storyNote: row.storyNote,
      },
      location: {
        updatedAt: row.locationUpdatedAt,
        lat: row.lat,
        lng: row.lng,
        placeName: row.placeName,
      },
      privacy: {
        updatedAt: row.privacyUpdatedAt,
        privacy: row.privacy,
        exactLocation: row.exactLocation,
      },
      reminder: { updatedAt: row.reminderUpdatedAt, reminderDays: row.reminderDays },
      memorial: { updatedAt: row.memorialUpdatedAt, memorial: row.memorial },
      deletion: toDeletionGroup(row),
    },
  };
}

export function toVisitRecord(row: PlainRow<typeof visits>): VisitRecord {
  return {
    entity: 'visit',
    id: row.id,
    createdAt: row.createdAt,
    authorId: row.authorId,
    deletedBy: row.deletedBy,
    deletionReceivedAt: row.deletionReceivedAt,
    groups: {
      parent: { updatedAt: row.parentUpdatedAt, treeId: row.treeId },
      capture: {
        updatedAt: row.captureUpdatedAt,
        takenAt: row.takenAt,
        takenAtLocal: row.takenAtLocal,
        utcOffsetMinutes: row.utcOffsetMinutes,
        isDateEstimated: row.isDateEstimated,
        lat: row.lat,
        lng: row.lng,
        headingDeg: row.headingDeg,
        pitchDeg: row.pitchDeg,
      },
      note: { updatedAt: row.noteUpdatedAt, note: row.note },
      deletion: toDeletionGroup(row),
    },
  };
}

export function toPhotoRecord(row: PlainRow<typeof photos>): PhotoRecord {
  return {
    entity: 'photo',
    id: row.id,
    createdAt: row.createdAt,
    visitId: row.visitId,
    width: row.width,
    height: row.height,
    contentHash: row.contentHash,
    sourceHash: row.sourceHash,
    sortIndex: row.sortIndex,
    remoteKey: row.remoteKey,
    deletionReceivedAt: row.deletionReceivedAt,
    groups: {
      alignment: { updatedAt: row.alignmentUpdatedAt, alignment: row.alignment },
      deletion: toDeletionGroup(row),
    },
  };
}

export function formatMembershipId({ treeId, userId }: { treeId: string; userId: string }): string {
  return `${treeId}:${userId}`;
}

export function getMembershipTreeId(membershipId: string): string {
  return membershipId.slice(0, membershipId.indexOf(':'));
}

export function toMembershipRecord(
  row: PlainRow<typeof memberships>,
  ownerId: string,
): MembershipRecord {
  return {
    entity: 'membership',
    id: formatMembershipId(row),
    createdAt: row.joinedAt,
    treeId: row.treeId,
    userId: row.userId,
    role: row.userId === ownerId ? 'owner' : 'keeper',
    isHiddenFromPublic: row.isHiddenFromPublic,
  };
}

export function toUserRecord(row: UserRow): UserRecord {
  return {
    entity: 'user',
    id: row.id,
    createdAt: row.createdAt.toISOString(),
    displayName: row.displayName,
    avatarUrl: formatAvatarUrl(row.avatarId),
  };
}
