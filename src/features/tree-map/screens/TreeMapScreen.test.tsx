import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { GoogleMapProps } from '@/lib/platform';
import { createTestDiary, createTestTree, createTestVisit } from '@test/factories';
import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { renderApp } from '@test/renderApp';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'data:image/png;base64,' }));

describe('on the offline map', () => {
  it('invites a first tree when the diary is empty', async () => {
    await renderApp(createFakePlatform());

    expect(await screen.findByText('Start with one tree')).toBeOnTheScreen();
  });

  it('opens a tree from its pin, through the preview card', async () => {
    const diary = await createTestDiary();
    const treeId = await createTestTree(diary, { name: 'Old oak' });
    await createTestVisit(diary, treeId);
    await renderApp(diary.platform);

    fireEvent.press(await screen.findByRole('button', { name: 'Old oak' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Open Old oak' }));

    await screen.findByRole('button', { name: 'Revisit' });
    expect(screen).toHavePathname(`/tree/${treeId}`);
  });

  it('lists all of 30 trees at one point', async () => {
    const diary = await createTestDiary();
    for (let index = 0; index < 30; index += 1) {
      await createTestTree(diary, { name: `Tree ${index}` });
    }
    await renderApp(diary.platform);

    fireEvent.press(await screen.findByRole('button', { name: /and 29 more trees$/ }));

    expect(await screen.findAllByRole('button', { name: /^Open Tree/ })).toHaveLength(30);
  });

  it('offers the settings when location is denied', async () => {
    const platform = createFakePlatform();
    platform.permissions.statuses.location = 'denied';
    await renderApp(platform);

    fireEvent.press(await screen.findByRole('button', { name: 'Show my location' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

    expect(platform.permissions.openSettingsCount).toBe(1);
  });
});

describe('with a Google map', () => {
  const animateCamera = jest.fn();

  function StubGoogleMap({ ref, ...props }: GoogleMapProps) {
    useImperativeHandle(ref, () => ({ animateCamera, getCamera: async () => props.initialCamera }));
    return <View testID="google-map" {...props} />;
  }

  async function findGoogleMapProps() {
    return (await screen.findByTestId('google-map', { includeHiddenElements: true }))
      .props as GoogleMapProps;
  }

  function createDiary() {
    animateCamera.mockClear();
    return createTestDiary(createFakePlatform({ GoogleMap: StubGoogleMap }));
  }

  it('shows it while online', async () => {
    await renderApp((await createDiary()).platform);

    expect(await screen.findByTestId('google-map')).toBeOnTheScreen();
    expect(screen.queryByTestId('offline-map')).toBeNull();
  });

  it('shows the offline map while offline, until the Google map has loaded', async () => {
    const { platform } = await createDiary();
    platform.network.setStatus('offline');
    await renderApp(platform);
    expect(await screen.findByTestId('offline-map')).toBeOnTheScreen();

    act((await findGoogleMapProps()).onLoad);

    expect(screen.queryByTestId('offline-map')).toBeNull();
  });

  it('opens on the tree that was added last', async () => {
    const diary = await createDiary();
    await createTestTree(diary, { lat: 10, lng: 20 });
    diary.platform.clock.setNow(new Date('2027-02-01'));
    await createTestTree(diary, { lat: -34.6, lng: -58.4 });
    await renderApp(diary.platform);

    expect((await findGoogleMapProps()).initialCamera).toEqual({
      lat: -34.6,
      lng: -58.4,
      zoom: 11,
    });
  });

  it('moves to the device at the first fix only', async () => {
    const { platform } = await createDiary();
    platform.location.emit({ lat: 48, lng: 2, accuracyMeters: 5 });
    await renderApp(platform);
    await waitFor(() => expect(animateCamera).toHaveBeenCalledWith({ lat: 48, lng: 2, zoom: 11 }));

    act(() => platform.location.emit({ lat: 49, lng: 2, accuracyMeters: 5 }));

    expect(animateCamera).toHaveBeenLastCalledWith({ lat: 48, lng: 2, zoom: 11 });
  });

  it('moves to a tree that has just been added', async () => {
    const diary = await createDiary();
    await renderApp(diary.platform);
    await findGoogleMapProps();

    await act(() => createTestTree(diary, { lat: 35, lng: 139 }));

    await waitFor(() =>
      expect(animateCamera).toHaveBeenLastCalledWith({ lat: 35, lng: 139, zoom: 11 }),
    );
  });

  it('hands it each pin as a captured icon', async () => {
    const diary = await createDiary();
    await createTestTree(diary, { name: 'Old oak' });
    await renderApp(diary.platform);

    fireEvent(await screen.findByTestId('marker-icon', { includeHiddenElements: true }), 'layout');

    await waitFor(() =>
      expect(screen.getByTestId('google-map').props.markers).toMatchObject([
        { label: 'Old oak', iconUri: 'data:image/png;base64,' },
      ]),
    );
  });
});
