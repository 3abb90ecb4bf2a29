import { desc, eq } from 'drizzle-orm';

import { deletePhotoFiles } from '@/features/photos/core';
import { type Draft, drafts, type RecordWriter } from '@/lib/db';
import type { Diary } from '@/lib/diary';
import { getLocalDay, replaceLocalDay, resolveCaptureTime } from '@/shared/utils/localTime';

import { groupPhotosByDay } from '../utils/groupPhotosByDay';
import { insertVisit, requireLiveTree } from './insertVisit';

export async function createDraft(
  diary: Diary,
  input: Pick<Draft, 'treeId' | 'photos'>,
): Promise<string> {
  const id = diary.platform.crypto.createUuid();
  const createdAt = diary.platform.clock.getNow().toISOString();
  await diary.database.write((tx) => tx.insert(drafts).values({ id, createdAt, ...input }));
  return id;
}

export async function getDraft(diary: Diary, draftId: string): Promise<Draft | null> {
  const draft = await diary.database.read.select().from(drafts).where(eq(drafts.id, draftId)).get();
  return draft ?? null;
}

/** Newest first. */
export function listDrafts(diary: Diary): Promise<Draft[]> {
  return diary.database.read.select().from(drafts).orderBy(desc(drafts.createdAt));
}

export async function updateDraft(
  diary: Diary,
  draftId: string,
  patch: Partial<Pick<Draft, 'treeId' | 'note' | 'formValues'>>,
): Promise<void> {
  await diary.database.write((tx) => tx.update(drafts).set(patch).where(eq(drafts.id, draftId)));
}

/** Moves the photos of `fromDay` to `toDay` (`YYYY-MM-DD`), which then counts as confirmed. */
export async function changeDraftDay(
  diary: Diary,
  { draftId, fromDay, toDay }: { draftId: string; fromDay: string; toDay: string },
): Promise<void> {
  await diary.database.write(async (tx) => {
    const draft = await tx.select().from(drafts).where(eq(drafts.id, draftId)).get();
    if (draft === undefined) {
      throw new Error(`Cannot change draft ${draftId}: no such row`);
    }
    const photos = draft.photos.map(({ file, capture }) => {
      if (getLocalDay(capture.takenAtLocal) !== fromDay) {
        return { file, capture };
      }
      const takenAtLocal = replaceLocalDay(capture.takenAtLocal, toDay);
      const captureTime = resolveCaptureTime(takenAtLocal, capture.utcOffsetMinutes);
      return { file, capture: { ...capture, ...captureTime, isDateEstimated: false } };
    });
    await tx.update(drafts).set({ photos }).where(eq(drafts.id, draftId));
  });
}

/** Deletes the draft and its photo files. */
export async function discardDraft(diary: Diary, draftId: string): Promise<void> {
  const [draft] = await diary.database.write((tx) =>
    tx.delete(drafts).where(eq(drafts.id, draftId)).returning(),
  );
  for (const { file } of draft?.photos ?? []) {
    await deletePhotoFiles(diary, file);
  }
}

/** Turns the draft into visits of `treeId`, one for each local day, and deletes the draft. */
export async function commitDraft(
  diary: Diary,
  writer: RecordWriter,
  { draftId, treeId, note }: { draftId: string; treeId: string; note: string },
): Promise<void> {
  await requireLiveTree(writer, treeId);
  const [draft] = await writer.tx.delete(drafts).where(eq(drafts.id, draftId)).returning();
  if (draft === undefined) {
    throw new Error(`Cannot commit draft ${draftId}: no such row`);
  }
  for (const photos of groupPhotosByDay(draft.photos)) {
    await insertVisit(diary, writer, { treeId, photos, note });
  }
}
