import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { createTestDiary, createTestTree, createTestVisit } from '@test/factories';

import { photos } from '@/lib/db';
import { MediaError } from '@/media-worker/protocol';

import { createTimelapse } from './createTimelapse';

async function createTree() {
  const diary = await createTestDiary();
  const treeId = await createTestTree(diary);
  const visits = [];
  for (const month of ['07', '01', '10', '04']) {
    visits.push(
      await createTestVisit(diary, treeId, { takenAtLocal: `2026-${month}-15T10:00:00` }),
    );
  }
  const visitIds = visits.map(({ visitId }) => visitId);
  const request = {
    treeId,
    options: { visitIds, photoSeconds: 0.5, hasCrossfade: false, hasDates: true },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };
  return { diary, visits, request, platform: diary.platform };
}

function listCacheFiles({ fileSystem }) {
  const directory = fileURLToPath(fileSystem.cacheStore.getUri(''));
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name);
}

it('encodes the chosen visits, oldest first, with their dates', async () => {
  const { diary, request, platform } = await createTree();
  request.options.visitIds.pop();

  await createTimelapse(diary, request);

  expect(platform.videoEncoder.videos[0].photos.map(({ caption }) => caption)).toEqual([
    'Jan 15, 2026',
    'Jul 15, 2026',
    'Oct 15, 2026',
  ]);
});

it('leaves only the video in the cache', async () => {
  const { diary, request, platform } = await createTree();

  await createTimelapse(diary, request);

  expect(listCacheFiles(platform)).toEqual(['Leafback-timelapse.mp4']);
});

it('refuses fewer than three visits', async () => {
  const { diary, request } = await createTree();
  request.options.visitIds.length = 2;

  await expect(createTimelapse(diary, request)).rejects.toThrow('Choose at least 3 visits.');
});

it('refuses to start with less than 200 MB free', async () => {
  const { diary, request, platform } = await createTree();
  platform.fileSystem.getFreeByteCount = async () => 199_999_999;

  await expect(createTimelapse(diary, request)).rejects.toThrow('less than 200 MB');
});

it('starts with exactly 200 MB free', async () => {
  const { diary, request, platform } = await createTree();
  platform.fileSystem.getFreeByteCount = async () => 200_000_000;

  await createTimelapse(diary, request);

  expect(platform.videoEncoder.videos).toHaveLength(1);
});

it('names a photo that cannot be read', async () => {
  const { diary, request, visits } = await createTree();
  await diary.files.writeBytes(`photos/${visits[0].photoId}.jpg`, new Uint8Array([1, 2, 3]));

  await expect(createTimelapse(diary, request)).rejects.toThrow('The photo from Jul 15, 2026');
});

it('counts the photos that cannot be downloaded', async () => {
  const { diary, request } = await createTree();
  await diary.database.write((tx) => tx.update(photos).set({ localPath: null }));

  await expect(createTimelapse(diary, request)).rejects.toThrow('4 photos couldn’t be downloaded');
});

it('leaves no file after a cancel', async () => {
  const { diary, request, platform } = await createTree();
  const controller = new AbortController();
  request.onProgress.mockImplementation(({ doneCount }) => doneCount === 2 && controller.abort());

  const video = await createTimelapse(diary, { ...request, signal: controller.signal });

  expect(video).toBeNull();
  expect(listCacheFiles(platform)).toEqual([]);
});

it.each([
  ['terminated', 'The video was interrupted'],
  ['unsupported', 'This phone can’t make videos'],
])('explains an encoder error of code %s and leaves no file', async (code, message) => {
  const { diary, request, platform } = await createTree();
  platform.videoEncoder.encode = () => Promise.reject(new MediaError(code, 'failed'));

  await expect(createTimelapse(diary, request)).rejects.toThrow(message);
  expect(listCacheFiles(platform)).toEqual([]);
});
