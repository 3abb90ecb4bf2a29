import { createMediaWorker } from '@/lib/mediaWorker/createMediaWorker';
import type { Platform } from '@/lib/platform';
import { crypto } from '@/native/crypto';
import { sqlDriver } from '@/native/sqlDriver';

import { API_PATH } from './constants';
import { getDeviceTime } from './device/deviceStore';
import { canvasImageProcessor } from './fakes/canvasImageProcessor';
import { canvasViewCapturer } from './fakes/canvasViewCapturer';
import { FakeCameraView } from './fakes/FakeCameraView';
import { FakeDatePicker } from './fakes/FakeDatePicker';
import { fakeFileSystem } from './fakes/fakeFileSystem';
import { fakeNotifier } from './fakes/fakeNotifier';
import { fakeDocumentPicker, fakePhotoLibrary } from './fakes/fakePhotoLibrary';
import { fakeLocation, fakeNetwork, fakeOrientationSensor } from './fakes/fakeSensors';
import { fakeSpeciesSource } from './fakes/fakeSpeciesSource';
import {
  consoleCrashReporter,
  createLocalStorageStore,
  fakeBackgroundTask,
  fakePermissions,
  fakeShareSheet,
} from './fakes/fakeSystemServices';
import { fetchFileTransfer } from './fakes/fetchFileTransfer';
import { IframeHiddenPage } from './mediaWorker/IframeHiddenPage';

export function createDevPlatform(): Platform {
  return {
    apiUrl: `${location.origin}${API_PATH}`,
    appearance: { setColorScheme() {} },
    backgroundTask: fakeBackgroundTask,
    clock: { getNow: getDeviceTime },
    crashReporter: consoleCrashReporter,
    crypto,
    documentPicker: fakeDocumentPicker,
    fileSystem: fakeFileSystem,
    fileTransfer: fetchFileTransfer,
    imageProcessor: canvasImageProcessor,
    location: fakeLocation,
    network: fakeNetwork,
    notifier: fakeNotifier,
    orientationSensor: fakeOrientationSensor,
    permissions: fakePermissions,
    photoLibrary: fakePhotoLibrary,
    preferenceStore: createLocalStorageStore('preference'),
    secureStore: createLocalStorageStore('secure'),
    shareSheet: fakeShareSheet,
    speciesSource: fakeSpeciesSource,
    sqlDriver,
    viewCapturer: canvasViewCapturer,
    CameraView: FakeCameraView,
    DatePicker: FakeDatePicker,
    GoogleMap: null,
    ...createMediaWorker(IframeHiddenPage),
  };
}
