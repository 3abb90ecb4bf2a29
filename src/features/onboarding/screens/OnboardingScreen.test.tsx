import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { renderApp } from '@test/renderApp';

async function startOnboarding(url = '/settings') {
  const platform = createFakePlatform();
  const requestPermission = jest.spyOn(platform.permissions, 'request');
  await renderApp(platform, url, { hasCompletedOnboarding: false });
  fireEvent.press(await screen.findByRole('button', { name: 'Start my diary' }));
  return { platform, requestPermission };
}

async function answerSteps(buttonName: string) {
  for (const step of [1, 2, 3]) {
    await screen.findByText(`Step ${step} of 3`);
    fireEvent.press(screen.getByRole('button', { name: buttonName }));
  }
  await screen.findByRole('button', { name: 'Back' });
}

it('asks for camera, location and notifications, in that order', async () => {
  const { requestPermission } = await startOnboarding();

  await answerSteps('Continue');

  expect(requestPermission.mock.calls).toEqual([['camera'], ['location'], ['notifications']]);
});

it('shows no system prompt for a skipped step', async () => {
  const { requestPermission } = await startOnboarding();

  await answerSteps('Not now');

  expect(requestPermission).not.toHaveBeenCalled();
});

it('moves on when a permission is denied', async () => {
  const { requestPermission } = await startOnboarding();
  requestPermission.mockResolvedValue('denied');

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('Step 2 of 3')).toBeOnTheScreen();
});

it('opens the link that launched the app once it is complete', async () => {
  await startOnboarding('/settings/credits');

  await answerSteps('Not now');

  expect(screen.getByText('GeoNames')).toBeOnTheScreen();
});

it('stores that it is complete', async () => {
  const { platform } = await startOnboarding();

  await answerSteps('Not now');

  expect(await platform.preferenceStore.getItem('preferences')).toContain(
    '"hasCompletedOnboarding":true',
  );
});

it('tells someone who came by an invite link that it leads there', async () => {
  await renderApp(createFakePlatform(), '/join/token-1', { hasCompletedOnboarding: false });

  expect(await screen.findByRole('button', { name: 'Continue to my invite' })).toBeOnTheScreen();
});
