import { and, count, desc, eq, isNull } from 'drizzle-orm';

import {
  isLivePhotoInVisit,
  isLiveTree,
  isLiveVisitInTree,
  memberships,
  photos,
  trees,
  users,
  visits,
} from '@/lib/db';
import type { Diary } from '@/lib/diary';
import { commonStrings } from '@/shared/constants/strings/common';

export interface Member {
  userId: string;
  name: string;
  avatarUrl: string | null;
  role: 'owner' | 'keeper';
  isHiddenFromPublic: boolean;
  visitCount: number;
}

export interface SharedTree {
  id: string;
  name: string;
  keeperCount: number;
}

/** Returns the owner first. A tree that was never synced has no members. */
export async function listMembers({ database }: Diary, treeId: string): Promise<Member[]> {
  const rows = await database.read
    .select({ membership: memberships, name: users.displayName, avatarUrl: users.avatarUrl })
    .from(memberships)
    .leftJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.treeId, treeId))
    .orderBy(desc(eq(memberships.role, 'owner')), memberships.joinedAt);
  const authorRows = await database.read
    .select({ authorId: visits.authorId, visitCount: count() })
    .from(visits)
    .where(isLiveVisitInTree(treeId))
    .groupBy(visits.authorId);
  const visitCounts = new Map(authorRows.map((row) => [row.authorId, row.visitCount]));

  return rows.map(({ membership: { userId, role, isHiddenFromPublic }, name, avatarUrl }) => ({
    userId,
    name: name || commonStrings.unnamedPerson,
    avatarUrl,
    role,
    isHiddenFromPublic,
    visitCount: visitCounts.get(userId) ?? 0,
  }));
}

/** Returns the user's own trees that have keepers. */
export function listSharedTrees({ database, userId }: Diary): Promise<SharedTree[]> {
  return database.read
    .select({ id: trees.id, name: trees.name, keeperCount: count() })
    .from(trees)
    .innerJoin(memberships, eq(memberships.treeId, trees.id))
    .where(and(eq(trees.ownerId, userId), eq(memberships.role, 'keeper'), isLiveTree))
    .groupBy(trees.id)
    .orderBy(trees.name);
}

/** Counts the user's photos of the tree that the server does not have. */
export async function countUnsentPhotos(diary: Diary, treeId: string): Promise<number> {
  const isOwnVisit = and(isLiveVisitInTree(treeId), eq(visits.authorId, diary.userId));
  const row = await diary.database.read
    .select({ photoCount: count() })
    .from(visits)
    .innerJoin(photos, isLivePhotoInVisit(visits.id))
    .where(and(isOwnVisit, isNull(photos.remoteKey)))
    .get();
  return row?.photoCount ?? 0;
}
