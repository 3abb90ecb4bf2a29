import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createTestDiary, createTestTree, createTestVisit } from '@test/factories';
import { renderApp } from '@test/renderApp';

async function openReview() {
  const diary = await createTestDiary();
  await createTestVisit(diary, await createTestTree(diary), {
    takenAtLocal: '2025-04-21T10:00:00',
  });
  await renderApp(diary.platform, '/review');
  await screen.findByLabelText('1 tree met');
}

it('opens on the latest year with a visit', async () => {
  await openReview();

  expect(screen.getByRole('heading', { name: '2025 in trees' })).toBeOnTheScreen();
});

it('says so when the chosen year has no visits', async () => {
  await openReview();

  fireEvent.press(screen.getByRole('button', { name: 'Year: 2025' }));
  fireEvent.press(await screen.findByRole('radio', { name: '2026' }));

  expect(await screen.findByText('No visits in this year')).toBeOnTheScreen();
});

it('shows an error when the image cannot be made', async () => {
  await openReview();

  fireEvent.press(screen.getByRole('button', { name: 'Share the year' }));
  const shareButton = await screen.findByRole('button', { name: 'Share image' });
  screen.UNSAFE_getAllByType(Image).forEach((image) => fireEvent(image, 'display'));
  fireEvent.press(shareButton);

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});
