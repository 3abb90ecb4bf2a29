import { getLocales } from 'expo-localization';
import { Appearance } from 'react-native';

import { createMediaWorker } from '@/lib/mediaWorker/createMediaWorker';
import type { Platform } from '@/lib/platform';

import { readAppSettings } from './appSettings';
import { createBackgroundTask } from './backgroundTask';
import { createCrashReporter } from './crashReporter';
import { crypto } from './crypto';
import { documentPicker } from './documentPicker';
import { createFileSystem } from './fileSystem';
import { fileTransfer } from './fileTransfer';
import { GoogleMap } from './GoogleMap';
import { imageProcessor } from './imageProcessor';
import { preferenceStore, secureStore } from './keyValueStores';
import { createLocationSource } from './location';
import { NativeCameraView } from './NativeCameraView';
import { NativeDatePicker } from './NativeDatePicker';
import { network } from './network';
import { createNotifier } from './notifier';
import { orientationSensor } from './orientationSensor';
import { permissions } from './permissions';
import { photoLibrary } from './photoLibrary';
import { shareSheet } from './shareSheet';
import { createSpeciesSource } from './speciesSource';
import { sqlDriver } from './sqlDriver';
import { viewCapturer } from './viewCapturer';
import { WebViewHiddenPage } from './WebViewHiddenPage';

const SPECIES_API_URL = 'https://api.inaturalist.org';

export function createNativePlatform(): Platform {
  const settings = readAppSettings();
  const crashReporter = createCrashReporter(settings.sentryDsn);
  return {
    ...createMediaWorker(WebViewHiddenPage),
    apiUrl: settings.apiUrl,
    appearance: Appearance,
    backgroundTask: createBackgroundTask(crashReporter),
    clock: { getNow: () => new Date() },
    crashReporter,
    crypto,
    documentPicker,
    fileSystem: createFileSystem(),
    fileTransfer,
    imageProcessor,
    location: createLocationSource(crashReporter),
    network,
    notifier: createNotifier(),
    orientationSensor,
    permissions,
    photoLibrary,
    preferenceStore,
    secureStore,
    shareSheet,
    speciesSource: createSpeciesSource(SPECIES_API_URL, getLocales()[0].languageTag),
    sqlDriver,
    viewCapturer,
    CameraView: NativeCameraView,
    DatePicker: NativeDatePicker,
    GoogleMap: settings.hasGoogleMapsKey ? GoogleMap : null,
  };
}
