import { pressButton } from '@test/screenActions';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { createDraft, listDrafts, listVisitCovers, updateDraft } from '@/features/visits';
import {
  createTestDiary,
  createTestPhoto,
  createTestTree,
  createTestVisit,
  type TestDiary,
} from '@test/factories';
import { createFakeCameraView } from '@test/fakes/fakeCameraView';
import { renderApp } from '@test/renderApp';

const SPOT = { lat: 51.4545, lng: -2.5879 };

let diary: TestDiary;
let treeId: string;

beforeEach(async () => {
  diary = await createTestDiary();
  diary.platform.CameraView = createFakeCameraView(diary.platform.fileSystem.cacheStore);
  treeId = await createTestTree(diary);
  await createTestVisit(diary, treeId, { ...SPOT, headingDeg: 90, pitchDeg: 0 });
});

/** Emits enough samples for the smoothed heading to settle. */
function faceHeading(headingDeg: number) {
  const heading = (headingDeg * Math.PI) / 180;
  const cameraDirection = { east: Math.sin(heading), north: Math.cos(heading), up: 0 };
  act(() => {
    for (let count = 0; count < 30; count += 1) {
      diary.platform.orientationSensor.emit({ cameraDirection, rollDeg: 0 });
    }
  });
}

function renderRevisit() {
  return renderApp(diary.platform, `/tree/${treeId}/revisit`, { units: 'metric' });
}

async function openCamera() {
  await renderRevisit();
  await screen.findByRole('button', { name: 'Take photo', disabled: false });
}

async function createRecoveredDraft() {
  const draftId = await createDraft(diary, { treeId, photos: [await createTestPhoto(diary)] });
  await updateDraft(diary, draftId, { note: 'First buds' });
}

describe('the guides', () => {
  it('name the turn towards the stored heading', async () => {
    await openCamera();

    faceHeading(120);

    expect(screen.getByText('Turn 30° left')).toBeOnTheScreen();
  });

  it('give one haptic while the hand wavers around the stored heading', async () => {
    const notificationAsync = jest.spyOn(Haptics, 'notificationAsync').mockClear();
    await openCamera();

    [120, 92, 97, 91].forEach(faceHeading);

    expect(screen.getByText('Lined up')).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('show the distance to the spot', async () => {
    diary.platform.location.emit({ ...SPOT, lat: SPOT.lat + 0.0001, accuracyMeters: 4 });

    await openCamera();

    expect(await screen.findByText('June 6, 2026 · 11 m from the spot')).toBeOnTheScreen();
  });

  it('follow the chosen photo, and drop the hint if it has no heading', async () => {
    await createTestVisit(diary, treeId, { takenAtLocal: '2024-04-13T10:00:00' });
    await openCamera();
    faceHeading(120);

    await pressButton('Choose the photo to line up with');
    fireEvent.press(screen.getByRole('radio', { name: 'Apr 13, 2024' }));

    expect(screen.getByLabelText('Overlay of the photo from April 13, 2024')).toBeOnTheScreen();
    expect(screen.queryByText('Turn 30° left')).not.toBeOnTheScreen();
  });
});

describe('a capture', () => {
  async function saveVisit(note: string) {
    await pressButton('Take photo');
    fireEvent.changeText(await screen.findByLabelText('Note (optional)'), note);
    await pressButton('Save visit');
    await screen.findByText('Visit saved');
    return (await listVisitCovers(diary, treeId)).at(-1).visit;
  }

  it('offers to compare the new photo with the earlier one', async () => {
    await openCamera();
    await saveVisit('');

    await pressButton('Compare now');

    expect(await screen.findByRole('button', { name: 'Share then & now' })).toBeOnTheScreen();
  });

  it('becomes a visit with its time, place, direction and note', async () => {
    diary.platform.location.emit({ ...SPOT, accuracyMeters: 4 });
    await openCamera();
    faceHeading(93);

    expect(await saveVisit(' Bare now ')).toMatchObject({
      ...SPOT,
      takenAt: '2027-01-10T12:00:00.000Z',
      isDateEstimated: false,
      headingDeg: 93,
      pitchDeg: 0,
      note: 'Bare now',
    });
  });

  it('keeps the whole 3:4 frame of the preview', async () => {
    await openCamera();

    await saveVisit('');

    const { cover } = (await listVisitCovers(diary, treeId)).at(-1);
    expect(cover).toMatchObject({ width: 30, height: 40 });
  });

  it('leaves out an approximate location', async () => {
    diary.platform.location.emit({ ...SPOT, accuracyMeters: 3_000 });
    await openCamera();

    expect(await saveVisit('')).toMatchObject({ lat: null, lng: null });
  });

  it('is in a draft, with the typed note, before it is saved', async () => {
    await openCamera();
    await pressButton('Take photo');

    fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'First buds');

    await waitFor(async () =>
      expect(await listDrafts(diary)).toMatchObject([{ note: 'First buds' }]),
    );
  });

  it('is kept on a full disk, and stored on a retry', async () => {
    jest.spyOn(diary.files, 'writeBytes').mockRejectedValueOnce(new Error('ENOSPC'));
    await openCamera();
    await pressButton('Take photo');
    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Save visit' })).toBeOnTheScreen();
  });

  it('is refused with a note over the limit', async () => {
    await createRecoveredDraft();
    await renderRevisit();
    fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'a'.repeat(2_001));

    await pressButton('Save visit');

    expect(await screen.findByText('Use 2,000 characters or fewer.')).toBeOnTheScreen();
  });
});

describe('a draft from an earlier launch', () => {
  beforeEach(createRecoveredDraft);

  it('returns with its note', async () => {
    await renderRevisit();

    expect(await screen.findByText('Finish this visit')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('First buds');
  });

  it('stays when the user chooses to finish later', async () => {
    await renderRevisit();
    fireEvent(await screen.findByLabelText('Finish this visit'), 'accessibilityEscape');

    fireEvent.press(screen.getByRole('button', { name: /Finish later/ }));

    await waitFor(() => expect(screen.queryByText('Finish this visit')).not.toBeOnTheScreen());
    expect(await listDrafts(diary)).toHaveLength(1);
  });

  it('is discarded only after a confirmation', async () => {
    await renderRevisit();
    await pressButton('Retake');
    expect(await listDrafts(diary)).toHaveLength(1);

    await pressButton('Discard');

    await screen.findByRole('button', { name: 'Take photo' });
    expect(await listDrafts(diary)).toEqual([]);
  });
});

it('stops the sensors while another screen covers the camera', async () => {
  await openCamera();

  act(() => router.push(`/tree/${treeId}`));

  await waitFor(() => expect(diary.platform.orientationSensor.getListenerCount()).toBe(0));
  expect(diary.platform.location.getListenerCount()).toBe(0);
});

it('asks for the camera when it opens', async () => {
  diary.platform.permissions.statuses.camera = 'requestable';

  await renderRevisit();

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

it('offers the settings and Import when the camera is denied', async () => {
  diary.platform.permissions.statuses.camera = 'denied';
  await renderRevisit();

  await pressButton('Open settings');

  expect(diary.platform.permissions.openSettingsCount).toBe(1);
  expect(screen.getByRole('button', { name: 'Import instead' })).toBeOnTheScreen();
});

it('explains a camera that does not start', async () => {
  diary.platform.CameraView = function StubCameraView({ onError }) {
    useEffect(() => onError(new Error('Camera is in use')), [onError]);
    return null;
  };

  await renderRevisit();

  expect(await screen.findByText('The camera didn’t start')).toBeOnTheScreen();
});
