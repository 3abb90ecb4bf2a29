import { describeBackup } from './describeBackup';

const SUMMARY = {
  lastPulledAt: '2027-01-10T09:40:00.000Z',
  pendingChangeCount: 0,
  photoCount: 8,
  localOnlyPhotoCount: 0,
  unsendablePhotoCount: 0,
  missingThumbnailCount: 0,
  missingOriginalCount: 0,
};
const CONDITIONS = { hasToken: true, networkStatus: 'wifi', isWifiOnly: false, problem: null };

it.each([
  ['Everything is backed up', {}, {}],
  ['Backing up 2 photos', { localOnlyPhotoCount: 2 }, {}],
  ['Backing up changes', { pendingChangeCount: 1 }, {}],
  ['1 photo can’t be backed up', { localOnlyPhotoCount: 1, unsendablePhotoCount: 1 }, {}],
  ['Bringing 3 photos to this phone', { missingOriginalCount: 3 }, {}],
  ['Checking your backup', { lastPulledAt: null }, {}],
  [
    '2 photos waiting for Wi-Fi',
    { localOnlyPhotoCount: 2 },
    { networkStatus: 'cellular', isWifiOnly: true },
  ],
  ['Can’t reach Leafback. Trying again soon', {}, { problem: 'unreachable' }],
  ['Sign in again to back up', {}, { hasToken: false }],
])('says "%s"', (expectedText, summary, conditions) => {
  const { text } = describeBackup({ ...SUMMARY, ...summary }, { ...CONDITIONS, ...conditions });

  expect(text).toBe(expectedText);
});

it('measures progress against all photos of the diary', () => {
  expect(describeBackup({ ...SUMMARY, localOnlyPhotoCount: 2 }, CONDITIONS).progress).toBe(0.75);
});
