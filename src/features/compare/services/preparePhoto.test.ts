import { listVisitCovers } from '@/features/visits/core';
import { photos } from '@/lib/db';
import { createTestDiary, createTestTree, createTestVisit } from '@test/factories';

import { preparePhoto } from './preparePhoto';

async function createVisitCover() {
  const diary = await createTestDiary();
  const treeId = await createTestTree(diary);
  await createTestVisit(diary, treeId, { takenAtLocal: '2025-01-16T10:00:00' });
  const [visitCover] = await listVisitCovers(diary, treeId);
  return { diary, visitCover };
}

it('accepts a photo that is on the device', async () => {
  const { diary, visitCover } = await createVisitCover();

  await expect(preparePhoto(diary, visitCover)).resolves.toBeUndefined();
});

it('names the visit whose photo cannot be decoded', async () => {
  const { diary, visitCover } = await createVisitCover();
  await diary.files.writeBytes(visitCover.cover.localPath, new Uint8Array([1, 2, 3]));

  await expect(preparePhoto(diary, visitCover)).rejects.toThrow(
    'The photo from Jan 16, 2025 can’t be read.',
  );
});

it('names the visit whose full photo cannot be downloaded', async () => {
  const { diary, visitCover } = await createVisitCover();
  await diary.database.write((tx) => tx.update(photos).set({ localPath: null }));
  const cover = { ...visitCover.cover, localPath: null };

  await expect(preparePhoto(diary, { ...visitCover, cover })).rejects.toThrow(
    'The full photo from Jan 16, 2025 isn’t on this phone yet.',
  );
});
