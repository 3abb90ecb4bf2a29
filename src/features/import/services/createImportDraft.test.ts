import { getDraft } from '@/features/visits/core';
import { createTestDiary } from '@test/factories';
import { buildImportSource } from '@test/importFactories';
import { getFixturePath, writeTemporaryFile } from '@test/photoFixtures';

import { createImportDraft } from './createImportDraft';

const GOOD_SOURCE = buildImportSource(getFixturePath('south-west.jpg'));

it('drafts the readable photos and names the others', async () => {
  const diary = await createTestDiary();
  const badSource = buildImportSource(writeTemporaryFile('notes.jpg', Buffer.from('not a photo')));

  const { draftId, failures } = await createImportDraft(diary, [badSource, GOOD_SOURCE]);

  expect((await getDraft(diary, draftId!))?.photos).toHaveLength(1);
  expect(failures).toMatchObject([{ source: { fileName: 'notes.jpg' } }]);
});

it('leaves no draft and no file when it is cancelled', async () => {
  const diary = await createTestDiary();

  const { draftId } = await createImportDraft(diary, [GOOD_SOURCE], {
    signal: AbortSignal.abort(),
  });

  expect(draftId).toBeNull();
  expect(await diary.files.listFiles('photos')).toEqual([]);
});
