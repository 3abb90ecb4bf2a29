import type {
  BackgroundTask,
  CrashReporter,
  KeyValueStore,
  Permissions,
  ShareSheet,
} from '@/lib/platform';

import { deviceStore } from '../device/deviceStore';
import { createFile, getFileName, isFileUri, readFile } from '../device/fileStorage';

let registeredTask: (() => Promise<void>) | undefined;

export const fakeBackgroundTask: BackgroundTask = {
  async register(runTask) {
    registeredTask = runTask;
  },
};

export async function runBackgroundTask(): Promise<void> {
  if (registeredTask === undefined) {
    throw new Error('The app has registered no background task');
  }
  await registeredTask();
}

export const consoleCrashReporter: CrashReporter = {
  setEnabled: (isEnabled) => console.debug(`Crash reporting is ${isEnabled ? 'on' : 'off'}`),
  reportError: (error) => console.warn('Reported error:', error),
};

export function createLocalStorageStore(namespace: string): KeyValueStore {
  return {
    getItem: async (key) => localStorage.getItem(`${namespace}:${key}`),
    setItem: async (key, value) => localStorage.setItem(`${namespace}:${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${namespace}:${key}`),
  };
}

export const fakePermissions: Permissions = {
  getStatus: async (kind) => deviceStore.getState().permissions[kind],
  async request(kind) {
    const { permissions, promptAnswer } = deviceStore.getState();
    const status = permissions[kind] === 'requestable' ? promptAnswer : permissions[kind];
    deviceStore.setState({ permissions: { ...permissions, [kind]: status } });
    return status;
  },
  async openSettings() {
    deviceStore.setState((state) => ({ settingsOpenCount: state.settingsOpenCount + 1 }));
  },
};

export const fakeShareSheet: ShareSheet = {
  async shareFile(fileUri, mimeType) {
    const fileName = isFileUri(fileUri) ? getFileName(fileUri) : mimeType.replace('/', '.');
    const content = new Blob([await readFile(fileUri)], { type: mimeType });
    const file = { fileName, mimeType, uri: await createFile('shared', fileName, content) };
    deviceStore.setState(({ sharedFiles }) => ({ sharedFiles: [...sharedFiles, file] }));
  },
  async shareLink(url) {
    deviceStore.setState(({ sharedLinks }) => ({ sharedLinks: [...sharedLinks, url] }));
  },
};
