import { createSceneVisit } from '@test/createSceneVisit';
import { createTestDiary, createTestTree } from '@test/factories';
import { createFakePlatform } from '@test/fakes/createFakePlatform';

import { listVisitCovers } from '@/features/visits/core';
import { photos, trees, visits } from '@/lib/db';
import { MediaError } from '@/media-worker/protocol';
import { IDENTITY } from '@/shared/utils/similarity';

import { getRelativeTransform } from '../utils/referenceFrames';
import { alignPendingPhotos } from './alignPendingPhotos';
import { resetAlignment, saveManualAlignment } from './manualAlignment';

const MATCH = { ...IDENTITY, translateX: 38.4, confidence: 20 };

async function createTree(scenes, overrides = {}) {
  const diary = await createTestDiary(createFakePlatform(overrides));
  const treeId = await createTestTree(diary);
  for (const [index, scene] of scenes.entries()) {
    await createSceneVisit(diary, treeId, `2026-0${index + 1}-15T10:00:00`, scene);
  }
  const listCovers = async () => (await listVisitCovers(diary, treeId)).map(({ cover }) => cover);
  return { diary, listCovers };
}

async function createTreeWithFakeAligner(visitCount = 2) {
  const align = jest.fn(async () => MATCH);
  const tree = await createTree(Array(visitCount).fill({}), { photoAligner: { align } });
  return { ...tree, align };
}

it('lines a landscape revisit up with a portrait photo', async () => {
  const offset = { scale: 1.05, rotationDeg: 3, translateX: 0.06, translateY: -0.04 };
  const { diary, listCovers } = await createTree([{}, { offset, width: 512, height: 384 }]);

  await alignPendingPhotos(diary);

  const [first, second] = await listCovers();
  expect(getRelativeTransform(second, first)).toEqual({
    scale: expect.closeTo(1.05),
    rotationDeg: expect.closeTo(3, 0),
    translateX: expect.closeTo(0.06),
    translateY: expect.closeTo(-0.04),
  });
});

it('lines up the later photos when the first is an unrelated close-up', async () => {
  const { diary, listCovers } = await createTree([{ seed: 2 }, {}, { offset: { scale: 1.1 } }]);

  await alignPendingPhotos(diary);

  const [closeUp, second, third] = await listCovers();
  expect(closeUp.alignment).toBeNull();
  expect(third.alignment.referenceFrameId).toBe(second.id);
});

it("composes a match with its reference's transform", async () => {
  const { diary, listCovers } = await createTreeWithFakeAligner(3);

  await alignPendingPhotos(diary);

  const [first, , third] = await listCovers();
  expect(third.alignment).toMatchObject({
    translateX: expect.closeTo(0.2),
    referenceFrameId: first.id,
  });
});

it('does not repeat a comparison that found no match', async () => {
  const { diary, align } = await createTreeWithFakeAligner();
  align.mockResolvedValue(null);

  await alignPendingPhotos(diary);
  await alignPendingPhotos(diary);

  expect(align).toHaveBeenCalledTimes(1);
});

it('tries an unmatched photo again once a closer reference has lined up', async () => {
  const { diary, align, listCovers } = await createTreeWithFakeAligner(3);
  align.mockResolvedValueOnce(null);

  await alignPendingPhotos(diary);
  await alignPendingPhotos(diary);

  const [first, second] = await listCovers();
  expect(second.alignment.referenceFrameId).toBe(first.id);
});

it('turns to a tree that is opened during the pass', async () => {
  const { diary, align, listCovers } = await createTreeWithFakeAligner();
  const [olderTree] = await diary.database.read.select().from(trees);
  diary.platform.clock.advance(1_000);
  const newerTreeId = await createTestTree(diary);
  for (const month of ['01', '02', '03', '04']) {
    await createSceneVisit(diary, newerTreeId, `2026-${month}-15T10:00:00`);
  }
  const controller = new AbortController();
  let openTreeId;
  align.mockImplementation(async () => {
    if (openTreeId !== undefined) {
      controller.abort();
    }
    openTreeId = olderTree.id;
    return MATCH;
  });

  await alignPendingPhotos(diary, { signal: controller.signal, getOpenTreeId: () => openTreeId });

  expect((await listCovers())[1].alignment.source).toBe('automatic');
});

it('resumes after the worker was terminated', async () => {
  const { diary, align, listCovers } = await createTreeWithFakeAligner();
  align.mockRejectedValueOnce(new MediaError('terminated', 'killed'));
  await expect(alignPendingPhotos(diary)).rejects.toThrow('killed');

  await alignPendingPhotos(diary);

  expect((await listCovers())[1].alignment.source).toBe('automatic');
});

it('goes on after a photo whose thumbnail is missing', async () => {
  const { diary, listCovers } = await createTreeWithFakeAligner(3);
  await diary.files.delete((await listCovers())[1].thumbnailPath);

  await alignPendingPhotos(diary);

  expect((await listCovers())[2].alignment.source).toBe('automatic');
});

it('keeps a manual adjustment that was saved during the comparison', async () => {
  const { diary, align, listCovers } = await createTreeWithFakeAligner();
  const [reference, photo] = await listCovers();
  align.mockImplementation(async () => {
    await saveManualAlignment(diary, { photoId: photo.id, reference, transform: IDENTITY });
    return MATCH;
  });

  await alignPendingPhotos(diary);

  expect((await listCovers())[1].alignment).toMatchObject({ source: 'manual', translateX: 0 });
});

it("leaves other people's photos of a tree that the user does not own", async () => {
  const { diary, align } = await createTreeWithFakeAligner();
  await diary.database.write(async (tx) => {
    await tx.update(trees).set({ ownerId: 'owner' });
    await tx.update(visits).set({ authorId: 'owner' });
  });

  await alignPendingPhotos(diary);

  expect(align).not.toHaveBeenCalled();
});

describe('after a reset', () => {
  async function createResetPhoto(isOnServer) {
    const tree = await createTreeWithFakeAligner();
    const [reference, { id: photoId }] = await tree.listCovers();
    await saveManualAlignment(tree.diary, { photoId, reference, transform: IDENTITY });
    await tree.diary.database.write((tx) =>
      tx.update(photos).set({ isOnServer, pendingGroups: null }),
    );
    await resetAlignment(tree.diary, photoId);
    return tree;
  }

  it('aligns the photo automatically', async () => {
    const { diary, listCovers } = await createResetPhoto(false);

    await alignPendingPhotos(diary);

    expect((await listCovers())[1].alignment.source).toBe('automatic');
  });

  it('waits until the server has the reset', async () => {
    const { diary, listCovers } = await createResetPhoto(true);

    await alignPendingPhotos(diary);

    expect((await listCovers())[1].alignment).toBeNull();
  });
});
