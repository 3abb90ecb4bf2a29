import { launchImageLibraryAsync } from 'expo-image-picker';

import { photoLibrary } from './photoLibrary';

const mockExecuteQuery = jest.fn();

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-file-system', () => ({ Paths: jest.requireActual('node:path') }));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock('expo-media-library', () => ({
  AssetField: {},
  MediaType: {},
  Query: class {
    eq = () => this;
    orderBy = () => this;
    offset = () => this;
    limit = () => this;
    exeForMetadata = mockExecuteQuery;
  },
}));

it('dates an asset without a creation time by its modification time', async () => {
  const id = 'content://media/external/images/media/7';
  mockExecuteQuery.mockResolvedValue([
    { id, filename: 'IMG-WA0007.jpg', creationTime: null, modificationTime: 1_603_000_000_000 },
  ]);

  expect(await photoLibrary.listAssets(0, 10)).toEqual([
    { id, fileName: 'IMG-WA0007.jpg', previewUri: id, fileTimeMs: 1_603_000_000_000 },
  ]);
});

it('returns no photos when the picker is cancelled', async () => {
  expect(await photoLibrary.pickPhotos(10)).toEqual([]);
});

it('keeps the selection limit within what the Android picker accepts', async () => {
  await photoLibrary.pickPhotos(2_000);

  expect(jest.mocked(launchImageLibraryAsync).mock.lastCall[0].selectionLimit).toBe(100);
});
