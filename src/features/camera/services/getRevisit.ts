import { getTreeSummary } from '@/features/trees/core';
import { listDrafts, listVisitCovers, type VisitCover } from '@/features/visits/core';
import type { Draft, Tree } from '@/lib/db';
import type { Diary } from '@/lib/diary';

export interface Revisit {
  tree: Tree;
  /** The photos that the overlay can show, newest first. */
  references: VisitCover[];
  /** A photo of this tree that has not been saved as a visit yet. */
  draft: Draft | null;
}

/** Returns `null` if the tree is unknown or deleted. */
export async function getRevisit(diary: Diary, treeId: string): Promise<Revisit | null> {
  const summary = await getTreeSummary(diary, treeId);
  if (summary === null) {
    return null;
  }
  const covers = await listVisitCovers(diary, treeId);
  const drafts = await listDrafts(diary);
  return {
    tree: summary.tree,
    references: covers.reverse(),
    draft: drafts.find((draft) => draft.treeId === treeId) ?? null,
  };
}
