import { createTestDiary, createTestPhoto, createTestTree, createTestVisit } from '@test/factories';

import { writeRecords } from '@/lib/diary';

import { insertVisit } from './insertVisit';
import { getVisitDetails } from './timeline';
import { deleteVisit, deleteVisitPhoto, moveVisit, updateVisit } from './visitMutations';

const VALUES = { takenAtLocal: '2024-12-31T23:30:00', isDateEstimated: false, note: 'Frost' };

/** Each returned diary shares one database and acts as a different user. */
async function createSharedTree() {
  const owner = await createTestDiary();
  return { owner, keeper: { ...owner, userId: 'maya' }, treeId: await createTestTree(owner) };
}

describe('updateVisit', () => {
  it('resolves a new date with the stored UTC offset', async () => {
    const { owner, treeId } = await createSharedTree();
    const { visitId } = await createTestVisit(owner, treeId, { utcOffsetMinutes: -300 });

    await updateVisit(owner, { visitId, values: VALUES });

    expect((await getVisitDetails(owner, visitId))?.visit).toMatchObject({
      ...VALUES,
      takenAt: '2025-01-01T04:30:00.000Z',
    });
  });

  it('keeps the instant when only the note changes', async () => {
    const { owner, treeId } = await createSharedTree();
    const takenAt = '2024-12-31T14:30:00.000Z';
    const capture = { takenAt, takenAtLocal: VALUES.takenAtLocal, utcOffsetMinutes: null };
    const { visitId } = await createTestVisit(owner, treeId, capture);

    await updateVisit(owner, { visitId, values: VALUES });

    expect((await getVisitDetails(owner, visitId))?.visit.takenAt).toBe(takenAt);
  });

  it('rejects an edit of a keeper’s visit by the owner', async () => {
    const { owner, keeper, treeId } = await createSharedTree();
    const { visitId } = await createTestVisit(keeper, treeId);

    await expect(updateVisit(owner, { visitId, values: VALUES })).rejects.toThrow('not the author');
  });
});

describe('deleteVisit', () => {
  it.each(['owner', 'keeper'] as const)('lets the %s delete a keeper’s visit', async (role) => {
    const shared = await createSharedTree();
    const { visitId } = await createTestVisit(shared.keeper, shared.treeId);

    await deleteVisit(shared[role], visitId);

    expect(await getVisitDetails(shared.owner, visitId)).toBeNull();
  });

  it('rejects a deletion of the owner’s visit by a keeper', async () => {
    const { owner, keeper, treeId } = await createSharedTree();
    const { visitId } = await createTestVisit(owner, treeId);

    await expect(deleteVisit(keeper, visitId)).rejects.toThrow('may not delete');
  });
});

describe('deleteVisitPhoto', () => {
  it('makes the next photo the cover', async () => {
    const { owner, treeId } = await createSharedTree();
    const [first, second] = [await createTestPhoto(owner), await createTestPhoto(owner)];
    const visitId = await writeRecords(owner, (writer) =>
      insertVisit(owner, writer, { treeId, photos: [first, second], note: '' }),
    );

    await deleteVisitPhoto(owner, { visitId, photoId: first.file.id });

    expect((await getVisitDetails(owner, visitId))?.photos).toMatchObject([{ id: second.file.id }]);
  });

  it('deletes the visit with its only photo', async () => {
    const { owner, treeId } = await createSharedTree();
    const ids = await createTestVisit(owner, treeId);

    await deleteVisitPhoto(owner, ids);

    expect(await getVisitDetails(owner, ids.visitId)).toBeNull();
  });
});

describe('moveVisit', () => {
  it('moves the visit and clears its alignment', async () => {
    const { owner, treeId } = await createSharedTree();
    const { visitId, photoId } = await createTestVisit(owner, treeId);
    const transform = { scale: 1.1, rotationDeg: 2, translateX: 0, translateY: 0 };
    const alignment = { ...transform, source: 'manual' as const, referenceFrameId: photoId };
    await writeRecords(owner, (writer) =>
      writer.update('photo', photoId, { alignment, isAlignmentAttempted: true }),
    );
    const otherTreeId = await createTestTree(owner);

    await moveVisit(owner, { visitId, treeId: otherTreeId });

    expect(await getVisitDetails(owner, visitId)).toMatchObject({
      tree: { id: otherTreeId },
      photos: [{ alignment: null, isAlignmentAttempted: false }],
    });
  });

  it('rejects a tree that is not in the diary', async () => {
    const { owner, treeId } = await createSharedTree();
    const { visitId } = await createTestVisit(owner, treeId);

    await expect(moveVisit(owner, { visitId, treeId: 'other' })).rejects.toThrow(
      'no longer in your diary',
    );
  });

  it('rejects a move of another author’s visit', async () => {
    const { owner, keeper, treeId } = await createSharedTree();
    const { visitId } = await createTestVisit(keeper, treeId);
    const otherTreeId = await createTestTree(owner);

    await expect(moveVisit(owner, { visitId, treeId: otherTreeId })).rejects.toThrow(
      'not the author',
    );
  });
});
