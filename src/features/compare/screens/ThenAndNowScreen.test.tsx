import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createTestDiary, createTestTree, createTestVisit } from '@test/factories';
import { renderApp } from '@test/renderApp';

async function createTreeWithTwoVisits() {
  const diary = await createTestDiary();
  const treeId = await createTestTree(diary);
  const { photoId } = await createTestVisit(diary, treeId, { takenAtLocal: '2025-01-16T10:00:00' });
  await createTestVisit(diary, treeId, { takenAtLocal: '2025-07-27T10:00:00' });
  return { diary, url: `/tree/${treeId}/then-and-now`, firstPhotoId: photoId };
}

async function displayPhotosAndShare() {
  await screen.findByRole('button', { name: 'Share image' });
  screen.UNSAFE_getAllByType(Image).forEach((image) => fireEvent(image, 'display'));
  fireEvent.press(await screen.findByRole('button', { name: 'Share image', busy: false }));
}

it('shares the captured view as a JPEG once both photos are drawn', async () => {
  const { diary, url } = await createTreeWithTwoVisits();
  jest.spyOn(diary.platform.viewCapturer, 'captureJpeg').mockResolvedValue(new Uint8Array([1]));
  await renderApp(diary.platform, url);
  expect(await screen.findByRole('button', { name: 'Share image' })).toBeBusy();

  await displayPhotosAndShare();

  await waitFor(() =>
    expect(diary.platform.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'image/jpeg' }]),
  );
});

it('says so when the capture fails', async () => {
  const { diary, url } = await createTreeWithTwoVisits();
  jest.spyOn(diary.platform.viewCapturer, 'captureJpeg').mockRejectedValue(new Error('ENOSPC'));
  await renderApp(diary.platform, url);

  await displayPhotosAndShare();

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});

it('names an unreadable photo and does not offer to share', async () => {
  const { diary, url, firstPhotoId } = await createTreeWithTwoVisits();
  await diary.files.writeBytes(`photos/${firstPhotoId}.jpg`, new Uint8Array([1, 2, 3]));

  await renderApp(diary.platform, url);

  expect(await screen.findByText(/photo from Jan 16, 2025 can’t be read/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share image' })).toBeDisabled();
});
