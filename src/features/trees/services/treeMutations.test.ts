import { createTestDiary, createTestPhoto, createTestTree, createTestVisit } from '@test/factories';

import { createDraft, getDraft, listVisitCovers } from '@/features/visits/core';
import type { Diary } from '@/lib/diary';

import { getDraftFormValues, getTreeFormValues } from '../utils/treeFormValues';
import { createTreeFromDraft, deleteTree, moveTreePin, updateTree } from './treeMutations';
import { getTreeSummary } from './treeSummaries';

const BRISTOL = { lat: 51.4545, lng: -2.5879 };
const BATH = { lat: 51.3751, lng: -2.3617 };
const MID_ATLANTIC = { lat: 30, lng: -40 };

async function getTree(diary: Diary, treeId: string) {
  return (await getTreeSummary(diary, treeId))!.tree;
}

async function createBristolDraft(diary: Diary, takenAtLocals = ['2026-06-06T10:00:00']) {
  const photos = await Promise.all(
    takenAtLocals.map((takenAtLocal) => createTestPhoto(diary, { ...BRISTOL, takenAtLocal })),
  );
  const draftId = await createDraft(diary, { treeId: null, photos });
  const defaults = getDraftFormValues((await getDraft(diary, draftId))!, null);
  return { draftId, values: { ...defaults, name: 'Old oak' } };
}

describe('createTreeFromDraft', () => {
  it('creates a private tree where the photo was taken', async () => {
    const diary = await createTestDiary();

    const treeId = await createTreeFromDraft(diary, await createBristolDraft(diary));

    expect(await getTree(diary, treeId)).toMatchObject({
      name: 'Old oak',
      privacy: 'private',
      placeName: 'Bristol',
      ...BRISTOL,
    });
  });

  it('creates one visit for each day', async () => {
    const diary = await createTestDiary();
    const times = ['2026-06-06T10:00:00', '2026-06-06T18:00:00', '2026-10-01T09:00:00'];

    const treeId = await createTreeFromDraft(diary, await createBristolDraft(diary, times));

    expect(await listVisitCovers(diary, treeId)).toHaveLength(2);
  });

  it('keeps the draft when the values are invalid', async () => {
    const diary = await createTestDiary();
    const { draftId, values } = await createBristolDraft(diary);

    const result = createTreeFromDraft(diary, { draftId, values: { ...values, name: ' ' } });

    await expect(result).rejects.toThrow('Give this tree a name.');
    expect(await getDraft(diary, draftId)).not.toBeNull();
  });

  it('refuses to save the same draft twice', async () => {
    const diary = await createTestDiary();
    const input = await createBristolDraft(diary);
    await createTreeFromDraft(diary, input);

    await expect(createTreeFromDraft(diary, input)).rejects.toThrow('no such row');
  });
});

describe('updateTree', () => {
  it('stores markup and quotes as text', async () => {
    const diary = await createTestDiary();
    const treeId = await createTestTree(diary);
    const name = `<script>"Nan's", ../ 🌳`;
    const values = { ...getTreeFormValues(await getTree(diary, treeId)), name };

    await updateTree(diary, { treeId, values });

    expect((await getTree(diary, treeId)).name).toBe(name);
  });

  it('rejects an edit by a keeper', async () => {
    const diary = await createTestDiary();
    const treeId = await createTestTree({ ...diary, userId: 'maya' });
    const values = getTreeFormValues(await getTree(diary, treeId));

    await expect(updateTree(diary, { treeId, values })).rejects.toThrow('not the owner');
  });
});

describe('moveTreePin', () => {
  it.each([
    ['follows the nearest town', 'Bristol', BATH, 'Bath'],
    ['is kept if the user wrote it', 'Nan’s garden', BATH, 'Nan’s garden'],
    ['stays empty if the user cleared it', null, BATH, null],
    ['is cleared where no town is in range', 'Bristol', MID_ATLANTIC, null],
  ])('placeName %s', async (_, placeName, location, expected) => {
    const diary = await createTestDiary();
    const treeId = await createTestTree(diary, { ...BRISTOL, placeName });

    await moveTreePin(diary, { treeId, location });

    expect(await getTree(diary, treeId)).toMatchObject({ ...location, placeName: expected });
  });

  it('rejects a move by a keeper', async () => {
    const diary = await createTestDiary();
    const treeId = await createTestTree({ ...diary, userId: 'maya' });

    await expect(moveTreePin(diary, { treeId, location: BATH })).rejects.toThrow('not the owner');
  });
});

describe('deleteTree', () => {
  it('hides the tree', async () => {
    const diary = await createTestDiary();
    const treeId = await createTestTree(diary);

    await deleteTree(diary, treeId);

    expect(await getTreeSummary(diary, treeId)).toBeNull();
  });

  it('leaves the visit rows unmarked for a restore', async () => {
    const diary = await createTestDiary();
    const treeId = await createTestTree(diary);
    await createTestVisit(diary, treeId);

    await deleteTree(diary, treeId);

    expect(await listVisitCovers(diary, treeId)).toHaveLength(1);
  });

  it('rejects a deletion by a keeper', async () => {
    const diary = await createTestDiary();
    const treeId = await createTestTree({ ...diary, userId: 'maya' });

    await expect(deleteTree(diary, treeId)).rejects.toThrow('not the owner');
  });
});
