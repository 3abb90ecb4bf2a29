import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { PlatformContext } from '@/lib/platform/hooks';
import type { Coordinates } from '@/shared/types/geo';
import { createFakePlatform } from '@test/fakes/createFakePlatform';

import { PinPicker } from './PinPicker';

async function renderPicker(initialCoordinates: Coordinates | null) {
  const onConfirm = jest.fn();
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  render(
    <PlatformContext value={createFakePlatform()}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
          <PinPicker
            initialCoordinates={initialCoordinates}
            onConfirm={onConfirm}
            onCancel={jest.fn()}
          />
        </SafeAreaInsetsContext>
      </QueryClientProvider>
    </PlatformContext>,
  );
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return { onConfirm, confirmButton: await screen.findByRole('button', { name: 'Use this spot' }) };
}

it('names the town and the coordinates under the pin', async () => {
  await renderPicker({ lat: -34.6, lng: -58.4 });

  expect(screen.getByText('Near Buenos Aires')).toBeOnTheScreen();
  expect(screen.getByText('34.60000° S, 58.40000° W')).toBeOnTheScreen();
});

it('returns the same coordinates when the pin has not moved', async () => {
  const { onConfirm, confirmButton } = await renderPicker({ lat: 51.4545, lng: -2.5879 });

  fireEvent.press(confirmButton);

  await waitFor(() => expect(onConfirm).toHaveBeenCalledWith({ lat: 51.4545, lng: -2.5879 }));
});

it('does not accept the centre of the world view as a spot', async () => {
  const { confirmButton } = await renderPicker(null);

  expect(confirmButton).toBeDisabled();
});
