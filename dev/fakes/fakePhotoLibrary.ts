import type { DocumentPicker, PhotoLibrary, PickedPhoto } from '@/lib/platform';

import { deviceStore, getDeviceTime } from '../device/deviceStore';
import { createFile, getFileName, readFile } from '../device/fileStorage';
import { addLibraryItem } from '../device/libraryItems';

/** Opens the browser's file chooser. Returns `[]` on cancel. */
function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function copyChosenFile(file: File): Promise<PickedPhoto> {
  const uri = await createFile('temporary', file.name, file);
  return { uri, fileName: file.name, fileTimeMs: file.lastModified };
}

export const fakePhotoLibrary: PhotoLibrary = {
  async listAssets(offset, limit) {
    return deviceStore
      .getState()
      .libraryItems.filter(({ fileName }) => !fileName.endsWith('.mp4'))
      .sort((first, second) => second.fileTimeMs - first.fileTimeMs)
      .slice(offset, offset + limit)
      .map(({ id, fileName, uri, fileTimeMs }) => ({ id, fileName, previewUri: uri, fileTimeMs }));
  },
  async getOriginalUri(assetId) {
    const item = deviceStore.getState().libraryItems.find(({ id }) => id === assetId);
    if (item === undefined) {
      throw new Error(`The photo library has no asset ${assetId}`);
    }
    return item.uri;
  },
  async changeLimitedSelection() {
    for (const file of await chooseFiles('image/*', true)) {
      await addLibraryItem(file);
    }
  },
  subscribe: (listener) =>
    deviceStore.subscribe((device, previous) => {
      if (device.libraryItems !== previous.libraryItems) {
        listener();
      }
    }),
  async pickPhotos(selectionLimit) {
    const files = await chooseFiles('image/*', selectionLimit > 1);
    return Promise.all(files.slice(0, selectionLimit).map(copyChosenFile));
  },
  async saveToGallery(fileUri) {
    const lastModified = getDeviceTime().getTime();
    const file = new File([await readFile(fileUri)], getFileName(fileUri), { lastModified });
    await addLibraryItem(file, true);
  },
};

export const fakeDocumentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const [file] = await chooseFiles(mimeTypes.join(','), false);
    return file === undefined ? null : copyChosenFile(file);
  },
};
