import type { MembershipRow, PhotoRow, TreeRow, VisitRow } from '../../db/schema/trees.ts';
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

function toDeletionGroup(row: TreeRow | VisitRow | PhotoRow): DeletionGroup {
  return {
    updatedAt: row.deletionUpdatedAt.toISOString(),
    deletedAt: row.deletedAt?.toISOString() ?? null,
  };
}

export function toTreeRecord(row: TreeRow): TreeRecord {
  return {
    entity: 'tree',
    id: row.id,
    createdAt: row.createdAt.toISOString(),
    ownerId: row.ownerId,
    deletionReceivedAt: row.deletionReceivedAt?.toISOString() ?? null,
    groups: {
      details: {
        updatedAt: row.detailsUpdatedAt.toISOString(),
        name: row.name,
        species: row.species,
        taxonId: row.taxonId,
        storyNote: row.storyNote,
      },
      location: {
        updatedAt: row.locationUpdatedAt.toISOString(),
        lat: row.lat,
        lng: row.lng,
        placeName: row.placeName,
      },
      privacy: {
        updatedAt: row.privacyUpdatedAt.toISOString(),
        privacy: row.privacy,
        exactLocation: row.exactLocation,
      },
      reminder: { updatedAt: row.reminderUpdatedAt.toISOString(), reminderDays: row.reminderDays },
      memorial: { updatedAt: row.memorialUpdatedAt.toISOString(), memorial: row.memorial },
      deletion: toDeletionGroup(row),
    },
  };
}

export function toVisitRecord(row: VisitRow): VisitRecord {
  return {
    entity: 'visit',
    id: row.id,
    createdAt: row.createdAt.toISOString(),
    authorId: row.authorId,
    deletedBy: row.deletedBy,
    deletionReceivedAt: row.deletionReceivedAt?.toISOString() ?? null,
    groups: {
      parent: { updatedAt: row.parentUpdatedAt.toISOString(), treeId: row.treeId },
      capture: {
        updatedAt: row.captureUpdatedAt.toISOString(),
        takenAt: row.takenAt.toISOString(),
        takenAtLocal: row.takenAtLocal,
        utcOffsetMinutes: row.utcOffsetMinutes,
        isDateEstimated: row.isDateEstimated,
        lat: row.lat,
        lng: row.lng,
        headingDeg: row.headingDeg,
        pitchDeg: row.pitchDeg,
      },
      note: { updatedAt: row.noteUpdatedAt.toISOString(), note: row.note },
      deletion: toDeletionGroup(row),
    },
  };
}

export function toPhotoRecord(row: PhotoRow): PhotoRecord {
  return {
    entity: 'photo',
    id: row.id,
    createdAt: row.createdAt.toISOString(),
    visitId: row.visitId,
    width: row.width,
    height: row.height,
    contentHash: row.contentHash,
    sourceHash: row.sourceHash,
    sortIndex: row.sortIndex,
    remoteKey: row.remoteKey,
    deletionReceivedAt: row.deletionReceivedAt?.toISOString() ?? null,
    groups: {
      alignment: { updatedAt: row.alignmentUpdatedAt.toISOString(), alignment: row.alignment },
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

export function toMembershipRecord(row: MembershipRow, ownerId: string): MembershipRecord {
  return {
    entity: 'membership',
    id: formatMembershipId(row),
    createdAt: row.joinedAt.toISOString(),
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
