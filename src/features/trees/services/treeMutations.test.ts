import { createTestDiary, createTestPhoto, createTestTree, createTestVisit } from '@test/factories';

import { createDraft, getDraft, listVisitCovers } from '@/features/visits/core';
import { type Diary, writeRecords } from '@/lib/diary';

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
    const initialValues = getTreeFormValues(await getTree(diary, treeId));

    await updateTree(diary, { treeId, initialValues, values: { ...initialValues, name } });

    expect((await getTree(diary, treeId)).name).toBe(name);
  });

  describe('after a sync changed the tree', () => {
    const memorial = {
      personName: 'Alan',
      bornDate: null,
      diedDate: null,
      dedication: 'Dad',
      remembranceDay: null,
    };

    async function saveAfterSync(syncedPatch, getChanges) {
      const diary = await createTestDiary();
      const treeId = await createTestTree(diary, { species: 'Oak', memorial });
      const initialValues = getTreeFormValues(await getTree(diary, treeId));
      await writeRecords(diary, (writer) => writer.update('tree', treeId, syncedPatch));
      const values = { ...initialValues, ...getChanges(initialValues) };
      await updateTree(diary, { treeId, initialValues, values });
      return getTree(diary, treeId);
    }

    function changeDedication(values) {
      return { memorial: { ...values.memorial, dedication: 'Our dad' } };
    }

    it('keeps the fields that the user did not change', async () => {
      const syncedPatch = { storyNote: 'Planted in 1990', ...BATH, memorial: null };

      const tree = await saveAfterSync(syncedPatch, () => ({ name: 'Older oak' }));

      expect(tree).toMatchObject({ ...syncedPatch, name: 'Older oak' });
    });

    it('merges the fields of a memorial', async () => {
      const syncedPatch = { memorial: { ...memorial, personName: 'Alan Whitlock' } };

      const tree = await saveAfterSync(syncedPatch, changeDedication);

      expect(tree.memorial).toMatchObject({ personName: 'Alan Whitlock', dedication: 'Our dad' });
    });

    it('restores a removed memorial that the user edited', async () => {
      const tree = await saveAfterSync({ memorial: null }, changeDedication);

      expect(tree.memorial).toMatchObject({ personName: 'Alan', dedication: 'Our dad' });
    });

    it('does not pair a typed species with the synced taxon id', async () => {
      const tree = await saveAfterSync({ species: 'Bur oak', taxonId: 7 }, () => ({
        species: 'Elm',
      }));

      expect(tree).toMatchObject({ species: 'Elm', taxonId: null });
    });
  });

  it('rejects an edit by a keeper', async () => {
    const diary = await createTestDiary();
    const treeId = await createTestTree({ ...diary, userId: 'maya' });
    const values = getTreeFormValues(await getTree(diary, treeId));

    await expect(updateTree(diary, { treeId, initialValues: values, values })).rejects.toThrow(
      'not the owner',
    );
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
