import { and, desc, eq } from 'drizzle-orm';

import { drafts, isLiveTree, trees } from '@/lib/db';
import type { Diary } from '@/lib/diary';

export interface UnfinishedDraft {
  draftId: string;
  /** `null` if the draft is to become a new tree. */
  tree: { id: string; name: string } | null;
}

/**
 * Returns the newest draft. A revisit whose tree has gone is offered as a new tree, so that its
 * photo is not lost.
 */
export async function findUnfinishedDraft(diary: Diary): Promise<UnfinishedDraft | null> {
  const draft = await diary.database.read
    .select({ draftId: drafts.id, tree: { id: trees.id, name: trees.name } })
    .from(drafts)
    .leftJoin(trees, and(eq(trees.id, drafts.treeId), isLiveTree))
    .orderBy(desc(drafts.createdAt))
    .limit(1)
    .get();
  return draft ?? null;
}
