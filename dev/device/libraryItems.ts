import { deviceStore } from './deviceStore';
import { createFile } from './fileStorage';

export async function addLibraryItem(file: File, isSavedByApp = false): Promise<void> {
  const item = {
    id: crypto.randomUUID(),
    fileName: file.name,
    uri: await createFile('library', file.name, file),
    fileTimeMs: file.lastModified,
    isSavedByApp,
  };
  deviceStore.setState(({ libraryItems }) => ({ libraryItems: [...libraryItems, item] }));
}
