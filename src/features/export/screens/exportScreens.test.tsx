import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { deleteVisit } from '@/features/visits/core';
import { createTestDiary, createTestTree, createTestVisit } from '@test/factories';
import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { toFileUri, writeTemporaryFile } from '@test/photoFixtures';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';

async function createDiaryWithVisits() {
  const diary = await createTestDiary();
  const treeId = await createTestTree(diary);
  await createTestVisit(diary, treeId);
  return { diary, platform: diary.platform, ...(await createTestVisit(diary, treeId)) };
}

it('offers the settings when the gallery permission is denied', async () => {
  const { platform } = await createDiaryWithVisits();
  platform.permissions.statuses.gallerySave = 'denied';
  await renderApp(platform, '/export');

  await pressButton('Export to gallery');
  await pressButton('Open settings');

  expect(platform.permissions.openSettingsCount).toBe(1);
});

it('exports the rest once the user leaves out a missing photo', async () => {
  const { diary, platform, photoId } = await createDiaryWithVisits();
  await diary.files.delete(`photos/${photoId}.jpg`);
  await renderApp(platform, '/export');

  await pressButton('Export to gallery');
  await pressButton('Leave out');

  expect(await screen.findByText('1 photo exported')).toBeOnTheScreen();
  expect(screen.getByText('Left out: 1 photo that couldn’t be read.')).toBeOnTheScreen();
});

it('names the reason for refusing an archive', async () => {
  const uri = toFileUri(writeTemporaryFile('notes.zip', strToU8('notes')));
  const pickDocument = async () => ({ uri, fileName: 'notes.zip' });
  await renderApp(createFakePlatform({ documentPicker: { pickDocument } }), '/settings/archive');

  await pressButton('Restore an archive');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'That file isn’t a Leafback archive. Your diary is unchanged.',
  );
});

it('removes a restored visit from Recently deleted', async () => {
  const { diary, platform, visitId } = await createDiaryWithVisits();
  await deleteVisit(diary, visitId);
  await renderApp(platform, '/settings/deleted');

  await pressButton(/^Restore Old oak/);

  expect(await screen.findByText('Nothing deleted')).toBeOnTheScreen();
});
