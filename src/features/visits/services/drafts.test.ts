import { createTestDiary, createTestPhoto } from '@test/factories';

import { writeRecords } from '@/lib/diary';

import { changeDraftDay, commitDraft, createDraft, discardDraft, getDraft } from './drafts';

it('changes and confirms the date of one day’s photos only', async () => {
  const diary = await createTestDiary();
  const photos = [
    await createTestPhoto(diary, { takenAtLocal: '2026-06-01T12:00:00', isDateEstimated: true }),
    await createTestPhoto(diary, { takenAtLocal: '2026-07-01T09:00:00', isDateEstimated: true }),
  ];
  const draftId = await createDraft(diary, { treeId: null, photos });

  await changeDraftDay(diary, { draftId, fromDay: '2026-06-01', toDay: '2020-10-18' });

  expect((await getDraft(diary, draftId))?.photos.map(({ capture }) => capture)).toMatchObject([
    { takenAt: '2020-10-18T12:00:00.000Z', isDateEstimated: false },
    { takenAt: '2026-07-01T09:00:00.000Z', isDateEstimated: true },
  ]);
});

it('deletes the photo files of a discarded draft', async () => {
  const diary = await createTestDiary();
  const photo = await createTestPhoto(diary);
  const draftId = await createDraft(diary, { treeId: null, photos: [photo] });

  await discardDraft(diary, draftId);

  expect(await diary.files.getByteCount(photo.file.localPath)).toBeNull();
});

it('keeps the draft when a sync has removed its tree', async () => {
  const diary = await createTestDiary();
  const treeId = 'removed-tree';
  const draftId = await createDraft(diary, { treeId, photos: [await createTestPhoto(diary)] });

  const commit = writeRecords(diary, (writer) =>
    commitDraft(diary, writer, { draftId, treeId, note: '' }),
  );

  await expect(commit).rejects.toThrow('no longer in your diary');
  expect(await getDraft(diary, draftId)).not.toBeNull();
});
