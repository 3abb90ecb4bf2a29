import type { ComponentType } from 'react';

import type { SystemAppearance } from './appearance';
import type { BackgroundTask } from './backgroundTask';
import type { CameraViewProps } from './camera';
import type { Clock } from './clock';
import type { CrashReporter } from './crashReporter';
import type { Crypto } from './crypto';
import type { DatePickerProps } from './datePicker';
import type { DocumentPicker } from './documentPicker';
import type { FileSystem } from './fileSystem';
import type { FileTransfer } from './fileTransfer';
import type { ImageProcessor } from './imageProcessor';
import type { KeyValueStore } from './keyValueStore';
import type { LocationSource } from './location';
import type { GoogleMapProps } from './map';
import type { PhotoAligner, VideoEncoder } from './media';
import type { Network } from './network';
import type { Notifier } from './notifier';
import type { OrientationSensor } from './orientationSensor';
import type { Permissions } from './permissions';
import type { PhotoLibrary } from './photoLibrary';
import type { ShareSheet } from './shareSheet';
import type { SpeciesSource } from './speciesSource';
import type { SqlDriver } from './sqlDriver';
import type { ViewCapturer } from './viewCapturer';

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Platform {
  /** The origin of the Leafback server, without a trailing slash. */
  apiUrl: string;
  appearance: SystemAppearance;
  backgroundTask: BackgroundTask;
  clock: Clock;
  crashReporter: CrashReporter;
  crypto: Crypto;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  fileTransfer: FileTransfer;
  imageProcessor: ImageProcessor;
  location: LocationSource;
  network: Network;
  notifier: Notifier;
  orientationSensor: OrientationSensor;
  permissions: Permissions;
  photoAligner: PhotoAligner;
  photoLibrary: PhotoLibrary;
  preferenceStore: KeyValueStore;
  secureStore: KeyValueStore;
  shareSheet: ShareSheet;
  speciesSource: SpeciesSource;
  sqlDriver: SqlDriver;
  viewCapturer: ViewCapturer;
  videoEncoder: VideoEncoder;
  /** Must be mounted for `photoAligner` and `videoEncoder` to work. */
  MediaWorkerHost: ComponentType;
  CameraView: ComponentType<CameraViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** `null` in a build without a Google Maps key. */
  GoogleMap: ComponentType<GoogleMapProps> | null;
}
