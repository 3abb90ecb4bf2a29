import { createDraft, deleteVisit } from '@/features/visits/core';
import { createTestDiary, createTestPhoto, createTestTree, createTestVisit } from '@test/factories';
import { getFixturePath, toFileUri } from '@test/photoFixtures';

import { deleteOrphanedFiles } from './deleteOrphanedFiles';
import { storePhoto } from './storePhoto';

it('deletes the files that an earlier launch left behind', async () => {
  const diary = await createTestDiary();
  await createTestPhoto(diary);

  await deleteOrphanedFiles(diary);

  expect(await diary.files.listFiles('photos')).toEqual([]);
  expect(await diary.files.listFiles('thumbnails')).toEqual([]);
});

it('keeps the files of a deleted visit, which can be restored', async () => {
  const diary = await createTestDiary();
  const { visitId, photoId } = await createTestVisit(diary, await createTestTree(diary));
  await deleteVisit(diary, visitId);

  await deleteOrphanedFiles(diary);

  expect(await diary.files.listFiles('photos')).toEqual([`photos/${photoId}.jpg`]);
});

it('keeps the files of a draft', async () => {
  const diary = await createTestDiary();
  const photo = await createTestPhoto(diary);
  await createDraft(diary, { treeId: null, photos: [photo] });

  await deleteOrphanedFiles(diary);

  expect(await diary.files.listFiles('photos')).toEqual([photo.file.localPath]);
});

it('keeps a photo of this launch whose row is not written yet', async () => {
  const diary = await createTestDiary();
  const uri = toFileUri(getFixturePath('no-offset.jpg'));
  const { file } = await storePhoto(diary, { uri, fileTimeMs: null });

  await deleteOrphanedFiles(diary);

  expect(await diary.files.listFiles('photos')).toEqual([file.localPath]);
});
