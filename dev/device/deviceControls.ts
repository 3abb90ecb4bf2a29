import { fromByteArray, toByteArray } from 'base64-js';
import { eq } from 'drizzle-orm';
import { type Href, router } from 'expo-router';

import { runDiaryHandover } from '@/features/account/services/diaryHandover';
import { getSessionUserId, sessionStore } from '@/features/session/core';
import { syncDiary } from '@/features/sync/core';
import { photos, trees } from '@/lib/db';
import { type Diary, openDiary } from '@/lib/diary';
import type { Platform } from '@/lib/platform';

import { runBackgroundTask } from '../fakes/fakeSystemServices';
import type { DeviceState } from './deviceState';
import { deviceStore, setDeviceTime, tapNotification } from './deviceStore';
import { readFile } from './fileStorage';
import { addLibraryItem } from './libraryItems';
import { signInAsTestUser, type TestUser } from './signInAsTestUser';

/** What end-to-end tests call in the app's window. Arguments and results are serialisable. */
export interface DeviceControls {
  getState(): DeviceState;
  setState(patch: Partial<DeviceState>): void;
  setTime(time: Date): void;
  tapNotification(id: string): void;
  runBackgroundTask(): Promise<void>;
  addLibraryPhoto(fileName: string, base64: string, fileTimeMs: number): Promise<void>;
  readFileAsBase64(uri: string): Promise<string>;
  navigate(path: string): void;
  signIn(user: TestUser): Promise<void>;
  /** Syncs now, and resolves when no row or file is left to transfer. */
  syncNow(): Promise<void>;
  getTreeId(name: string): Promise<string>;
  /** Deletes the full-size file of one photo, and keeps its row. */
  deleteOneOriginal(): Promise<void>;
}

declare global {
  interface Window {
    device: DeviceControls;
  }
}

export function exposeDeviceControls(platform: Platform): void {
  const openSessionDiary = (): Promise<Diary> =>
    openDiary(platform, getSessionUserId(sessionStore.getState()));

  window.device = {
    getState: deviceStore.getState,
    setState: (patch) => void deviceStore.setState(patch),
    setTime: setDeviceTime,
    tapNotification,
    runBackgroundTask,
    addLibraryPhoto(fileName, base64, fileTimeMs) {
      const bytes = new Uint8Array(toByteArray(base64));
      return addLibraryItem(new File([bytes], fileName, { lastModified: fileTimeMs }));
    },
    async readFileAsBase64(uri) {
      const file = await readFile(uri);
      return fromByteArray(new Uint8Array(await file.arrayBuffer()));
    },
    navigate: (path) => router.push(path as Href),
    signIn: (user) => signInAsTestUser(platform, user),
    async syncNow() {
      const diary = await openSessionDiary();
      await runDiaryHandover(diary);
      await syncDiary(diary);
    },
    async getTreeId(name) {
      const { database } = await openSessionDiary();
      const tree = await database.read.select().from(trees).where(eq(trees.name, name)).get();
      if (tree === undefined) {
        throw new Error(`The diary has no tree named ${name}`);
      }
      return tree.id;
    },
    async deleteOneOriginal() {
      const { database, files } = await openSessionDiary();
      const photo = await database.read.select().from(photos).get();
      if (!photo?.localPath) {
        throw new Error('The diary has no photo with a localPath');
      }
      await files.delete(photo.localPath);
    },
  };
}
