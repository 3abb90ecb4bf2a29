import { and, count, desc, eq, isNull, notInArray } from 'drizzle-orm';

import { getTreeSummary } from '@/features/trees/core';
import {
  isCoverPhoto,
  isLivePhotoInVisit,
  isLiveVisitInTree,
  memberships,
  type Photo,
  photos,
  type Tree,
  users,
  visits,
} from '@/lib/db';
import type { Diary } from '@/lib/diary';

export interface SharePreview {
  tree: Tree;
  /** These three leave out the visits of people who opted out. */
  cover: Photo | null;
  authors: { id: string; displayName: string | null; visitCount: number }[];
  waitingPhotoCount: number;
  hiddenVisitCount: number;
  /** The server has not acknowledged the tree's latest privacy setting. */
  isPending: boolean;
}

/** Reads what the tree's story shows, or would show. Returns `null` for an unknown tree. */
export async function getSharePreview(diary: Diary, treeId: string): Promise<SharePreview | null> {
  const summary = await getTreeSummary(diary, treeId);
  if (summary === null) {
    return null;
  }
  const { read } = diary.database;
  const { tree } = summary;
  const hiddenUserIds = read
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.treeId, treeId), eq(memberships.isHiddenFromPublic, true)));
  const isShown = and(isLiveVisitInTree(treeId), notInArray(visits.authorId, hiddenUserIds));

  const authors = await read
    .select({ id: visits.authorId, displayName: users.displayName, visitCount: count() })
    .from(visits)
    .leftJoin(users, eq(users.id, visits.authorId))
    .where(isShown)
    .groupBy(visits.authorId)
    .orderBy(desc(count()));
  const [newest] = await read
    .select({ cover: photos })
    .from(visits)
    .innerJoin(photos, isCoverPhoto)
    .where(isShown)
    .orderBy(desc(visits.takenAt), desc(visits.id))
    .limit(1);
  const [waiting] = await read
    .select({ photoCount: count() })
    .from(visits)
    .innerJoin(photos, isLivePhotoInVisit(visits.id))
    .where(and(isShown, isNull(photos.remoteKey)));

  const shownVisitCount = authors.reduce((total, { visitCount }) => total + visitCount, 0);
  const isPrivacyUnsent = tree.pendingGroups?.includes('privacy') ?? false;
  return {
    tree,
    cover: newest?.cover ?? null,
    authors,
    waitingPhotoCount: waiting?.photoCount ?? 0,
    hiddenVisitCount: summary.visitCount - shownVisitCount,
    isPending: isPrivacyUnsent && (tree.isOnServer || tree.privacy === 'public'),
  };
}
