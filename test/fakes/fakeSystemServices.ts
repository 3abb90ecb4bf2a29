import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type {
  KeyValueStore,
  LibraryAsset,
  PermissionKind,
  PermissionStatus,
  PickedPhoto,
} from '@/lib/platform';

export function createFakeClock(isoTime: string) {
  let nowMs = Date.parse(isoTime);
  return {
    getNow: () => new Date(nowMs),
    setNow: (time: string | Date) => void (nowMs = new Date(time).getTime()),
    advance: (durationMs: number) => void (nowMs += durationMs),
  };
}

export function createFakeKeyValueStore(): KeyValueStore {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** Everything is granted at first. A request for a `requestable` kind gets `promptAnswer`. */
export function createFakePermissions() {
  const permissions = {
    statuses: {} as Partial<Record<PermissionKind, PermissionStatus>>,
    promptAnswer: 'granted' as PermissionStatus,
    openSettingsCount: 0,
    getStatus: async (kind: PermissionKind): Promise<PermissionStatus> =>
      permissions.statuses[kind] ?? 'granted',
    async request(kind: PermissionKind): Promise<PermissionStatus> {
      if (permissions.statuses[kind] === 'requestable') {
        permissions.statuses[kind] = permissions.promptAnswer;
      }
      return permissions.getStatus(kind);
    },
    async openSettings() {
      permissions.openSettingsCount += 1;
    },
  };
  return permissions;
}

/** Keeps a copy of `fileUri` in `directory`, because the app deletes its own file afterwards. */
function keepCopy(fileUri: string, directory: string, index: number): string {
  const copyPath = path.join(directory, `${index}-${path.basename(fileURLToPath(fileUri))}`);
  fs.mkdirSync(directory, { recursive: true });
  fs.copyFileSync(fileURLToPath(fileUri), copyPath);
  return copyPath;
}

export function createFakePhotoLibrary(directory: string) {
  const assets: LibraryAsset[] = [];
  const savedPaths: string[] = [];
  const pickerResult: PickedPhoto[] = [];
  const pickedCopyPaths: string[] = [];
  const listeners = new Set<() => void>();
  return {
    savedPaths,
    pickerResult,
    pickedCopyPaths,
    addAsset(filePath: string, fileTimeMs = Date.parse('2026-06-01T12:00:00Z')): LibraryAsset {
      const uri = pathToFileURL(filePath).href;
      const asset = { id: uri, fileName: path.basename(filePath), previewUri: uri, fileTimeMs };
      assets.push(asset);
      assets.sort((first, second) => second.fileTimeMs - first.fileTimeMs);
      listeners.forEach((listener) => listener());
      return asset;
    },
    listAssets: async (offset: number, limit: number) => assets.slice(offset, offset + limit),
    getOriginalUri: async (assetId: string) => assetId,
    changeLimitedSelection: async () => {},
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    pickPhotos: async () =>
      pickerResult.map((photo) => {
        const copyPath = keepCopy(photo.uri, `${directory}-picker`, pickedCopyPaths.length);
        pickedCopyPaths.push(copyPath);
        return { ...photo, uri: pathToFileURL(copyPath).href };
      }),
    async saveToGallery(fileUri: string) {
      savedPaths.push(keepCopy(fileUri, directory, savedPaths.length));
    },
  };
}

export function createFakeShareSheet(directory: string) {
  const sharedFiles: { path: string; mimeType: string }[] = [];
  const sharedLinks: string[] = [];
  return {
    sharedFiles,
    sharedLinks,
    async shareFile(fileUri: string, mimeType: string) {
      sharedFiles.push({ path: keepCopy(fileUri, directory, sharedFiles.length), mimeType });
    },
    shareLink: async (url: string) => void sharedLinks.push(url),
  };
}
