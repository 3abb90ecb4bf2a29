import { fireEvent, screen } from '@testing-library/react-native';

import { listDrafts } from '@/features/visits';
import { createTestDiary, type TestDiary } from '@test/factories';
import { createFakeCameraView } from '@test/fakes/fakeCameraView';
import { renderApp } from '@test/renderApp';

let diary: TestDiary;

beforeEach(async () => {
  diary = await createTestDiary();
  diary.platform.CameraView = createFakeCameraView(diary.platform.fileSystem.cacheStore);
  diary.platform.location.emit({ lat: -34.6, lng: -58.4, accuracyMeters: 5 });
});

it('opens the form on a draft with the place and direction of the photo', async () => {
  const cameraDirection = { east: -Math.SQRT1_2, north: 0, up: Math.SQRT1_2 };
  diary.platform.orientationSensor.emit({ cameraDirection, rollDeg: 0 });
  await renderApp(diary.platform, '/add/camera');
  await screen.findByText('Location found');

  fireEvent.press(screen.getByRole('button', { name: 'Take photo' }));

  await screen.findByRole('button', { name: 'Save tree' });
  const capture = { lat: -34.6, lng: -58.4, headingDeg: 270, pitchDeg: 45 };
  expect(await listDrafts(diary)).toMatchObject([{ treeId: null, photos: [{ capture }] }]);
});

it('finds the location once the user turns it on', async () => {
  diary.platform.permissions.statuses.location = 'requestable';
  await renderApp(diary.platform, '/add/camera');

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

  expect(await screen.findByText('Location found')).toBeOnTheScreen();
});
