import { type DBSchema, openDB } from 'idb';

interface FileDatabase extends DBSchema {
  files: { key: string; value: Blob };
}

const URI_PREFIX = `${location.origin}/device-files/`;

/** The simulated phone's disk. Each file is stored under its URI, which the service worker serves. */
const database = openDB<FileDatabase>('device-files', 1, {
  upgrade: (newDatabase) => newDatabase.createObjectStore('files'),
});

function getDescendantRange(directoryUri: string): IDBKeyRange {
  return IDBKeyRange.bound(`${directoryUri}/`, `${directoryUri}/\uffff`);
}

export function getFileUri(path: string): string {
  const segments = path.split('/').filter((segment) => segment !== '');
  return URI_PREFIX + segments.map(encodeURIComponent).join('/');
}

export function isFileUri(uri: string): boolean {
  return uri.startsWith(URI_PREFIX);
}

export function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
}

export async function findFile(uri: string): Promise<Blob | undefined> {
  return (await database).get('files', uri);
}

/** Also reads the `data:`, `blob:` and `http:` URIs that browser libraries return. */
export async function readFile(uri: string): Promise<Blob> {
  if (!isFileUri(uri)) {
    const response = await fetch(uri);
    if (!response.ok) {
      throw new Error(`Cannot read ${uri}: status ${response.status}`);
    }
    return response.blob();
  }
  const file = await findFile(uri);
  if (file === undefined) {
    throw new Error(`No such file: ${uri}`);
  }
  return file;
}

export async function writeFile(uri: string, content: Blob): Promise<void> {
  await (await database).put('files', content, uri);
}

/** Writes `content` into a new subdirectory of `directory`, and returns its URI. */
export async function createFile(
  directory: string,
  fileName: string,
  content: Blob,
): Promise<string> {
  const uri = getFileUri(`${directory}/${crypto.randomUUID()}/${fileName}`);
  await writeFile(uri, content);
  return uri;
}

export async function deleteRecursively(uri: string): Promise<void> {
  await (await database).delete('files', uri);
  await (await database).delete('files', getDescendantRange(uri));
}

export async function listFileNames(directoryUri: string): Promise<string[]> {
  const uris = await (await database).getAllKeys('files', getDescendantRange(directoryUri));
  return uris.filter((uri) => uri.lastIndexOf('/') === directoryUri.length).map(getFileName);
}
