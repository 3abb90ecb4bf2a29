import { eq } from 'drizzle-orm';

import {
  type Entity,
  type EntityRows,
  rejectedEdits,
  selectRows,
  type Transaction,
  type Tree,
} from '@/lib/db';
import type { Diary } from '@/lib/diary';

export type RejectedEdit = typeof rejectedEdits.$inferSelect;

function getPendingTreeText({ pendingGroups, name, species, storyNote, memorial }: Tree): string {
  const details = pendingGroups?.includes('details') ? [name, species, storyNote] : [];
  const memorialTexts = pendingGroups?.includes('memorial')
    ? [memorial?.personName, memorial?.dedication]
    : [];
  return [...details, ...memorialTexts].filter(Boolean).join('\n');
}

/** Keeps the text of the row's pending groups, which the next pull will overwrite. */
export async function saveRejectedText(tx: Transaction, row: EntityRows[Entity]): Promise<void> {
  if ('name' in row && getPendingTreeText(row) !== '') {
    await tx.insert(rejectedEdits).values({ treeName: row.name, text: getPendingTreeText(row) });
  }
  if ('note' in row && row.note !== '' && row.pendingGroups?.includes('note')) {
    const [tree] = await selectRows(tx, 'tree', [row.treeId]);
    await tx.insert(rejectedEdits).values({ treeName: tree?.name ?? '', text: row.note });
  }
}

export function listRejectedEdits(diary: Diary): Promise<RejectedEdit[]> {
  return diary.database.read.select().from(rejectedEdits).orderBy(rejectedEdits.id);
}

export async function dismissRejectedEdit(diary: Diary, id: number): Promise<void> {
  await diary.database.write((tx) => tx.delete(rejectedEdits).where(eq(rejectedEdits.id, id)));
}
