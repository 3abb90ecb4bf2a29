import { createTestDiary, createTestPhoto, createTestTree, createTestVisit } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/screenActions';
import { fireEvent, screen } from '@testing-library/react-native';

import { writeRecords } from '@/lib/diary';

import { insertVisit } from '../services/insertVisit';

async function openSecondOfThreePhotos() {
  const diary = await createTestDiary();
  const treeId = await createTestTree(diary);
  await createTestVisit(diary, treeId, { takenAtLocal: '2024-12-31T23:30:00', note: 'Frost' });
  const [first, second] = [await createTestPhoto(diary), await createTestPhoto(diary)];
  const visitId = await writeRecords(diary, (writer) =>
    insertVisit(diary, writer, { treeId, photos: [first, second], note: 'Acorns' }),
  );
  await renderApp(diary.platform, `/visit/${visitId}?photoId=${second.file.id}`);
}

it('opens on the requested photo', async () => {
  await openSecondOfThreePhotos();

  expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
});

it('lets a screen reader page on to the next visit', async () => {
  await openSecondOfThreePhotos();

  fireEvent(await screen.findByLabelText('Old oak on June 6, 2026'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(await screen.findByText('December 31, 2024')).toBeOnTheScreen();
});

it('stays on the visit after one of its photos is deleted', async () => {
  await openSecondOfThreePhotos();

  await pressButton(/^Options for the visit/);
  await pressButton('Delete this photo');
  await pressButton('Delete photo');

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  expect(screen.getByText('Acorns')).toBeOnTheScreen();
});

it('explains an unknown visit', async () => {
  await renderApp((await createTestDiary()).platform, '/visit/unknown');

  expect(await screen.findByText('This visit isn’t here')).toBeOnTheScreen();
});
