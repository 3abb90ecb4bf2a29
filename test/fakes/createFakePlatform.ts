import { createHash, randomUUID } from 'node:crypto';
import path from 'node:path';

import type { DevicePosition, OrientationSample, Platform } from '@/lib/platform';

import { createTemporaryDirectory } from '../temporaryDirectory';
import { createFakeNetwork, createFakeNotifier, createFakeSensor } from './fakeEventSources';
import { createStubVideoEncoder, sharpPhotoAligner } from './fakeMedia';
import {
  createFakeClock,
  createFakeKeyValueStore,
  createFakePermissions,
  createFakePhotoLibrary,
  createFakeShareSheet,
} from './fakeSystemServices';
import { createFetchFileTransfer } from './fetchFileTransfer';
import { createNodeFileSystem } from './nodeFileSystem';
import { createNodeSqlDriver } from './nodeSqlDriver';
import { createSharpImageProcessor } from './sharpImageProcessor';

function createDefaultPlatform(directory: string) {
  const fileSystem = createNodeFileSystem(directory);
  const reportedErrors: unknown[] = [];
  const platform = {
    // Port 0 can't be connected to, so a test reaches no server unless it names one.
    apiUrl: 'http://127.0.0.1:0',
    appearance: { setColorScheme() {} },
    backgroundTask: { register: async () => {} },
    clock: createFakeClock('2027-01-10T12:00:00Z'),
    crashReporter: { setEnabled() {}, reportError: (error) => void reportedErrors.push(error) },
    crypto: {
      createUuid: (): string => randomUUID(),
      computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    },
    documentPicker: { pickDocument: async () => null },
    fileSystem,
    fileTransfer: createFetchFileTransfer(),
    imageProcessor: createSharpImageProcessor(fileSystem.cacheStore),
    location: createFakeSensor<DevicePosition>(),
    network: createFakeNetwork(),
    notifier: createFakeNotifier(),
    orientationSensor: createFakeSensor<OrientationSample>(),
    permissions: createFakePermissions(),
    photoAligner: sharpPhotoAligner,
    photoLibrary: createFakePhotoLibrary(path.join(directory, 'gallery')),
    preferenceStore: createFakeKeyValueStore(),
    secureStore: createFakeKeyValueStore(),
    shareSheet: createFakeShareSheet(path.join(directory, 'shared')),
    speciesSource: { suggest: async () => [] },
    sqlDriver: createNodeSqlDriver(directory),
    viewCapturer: { captureJpeg: () => Promise.reject(new Error('Jest cannot draw a view')) },
    videoEncoder: createStubVideoEncoder(),
    MediaWorkerHost: () => null,
    CameraView: () => null,
    DatePicker: () => null,
    GoogleMap: null,
  } satisfies Platform;
  return { ...platform, directory, reportedErrors };
}

export type FakePlatform = ReturnType<typeof createDefaultPlatform> & Platform;

/** One phone with real SQLite, files and image decoding in `directory`, and fakes for the rest. */
export function createFakePlatform(
  overrides: Partial<Platform> = {},
  directory = createTemporaryDirectory(),
): FakePlatform {
  return Object.assign(createDefaultPlatform(directory), overrides);
}
