import type {
  DevicePosition,
  NetworkStatus,
  NotificationPayload,
  PermissionKind,
  PermissionStatus,
} from '@/lib/platform';

import { getSamplePhotoUrl, type SampleTree } from '../samples/sampleTree';
import { SAMPLE_TREES } from '../samples/sampleTrees';

export interface ScheduledNotification extends NotificationPayload {
  id: string;
  fireAt: string;
}

export interface LibraryItem {
  id: string;
  fileName: string;
  uri: string;
  fileTimeMs: number;
  isSavedByApp: boolean;
}

export interface SharedFile {
  fileName: string;
  uri: string;
  mimeType: string;
}

/** Everything about the simulated phone that the preview's controls and the tests can set. */
export interface DeviceState {
  hasOrientationSensor: boolean;
  headingDeg: number;
  pitchDeg: number;
  rollDeg: number;
  /** `null` means that there is no fix. */
  position: DevicePosition | null;
  network: NetworkStatus;
  permissions: Record<PermissionKind, PermissionStatus>;
  /** What the user answers when the app requests a `requestable` permission. */
  promptAnswer: 'granted' | 'denied';
  settingsOpenCount: number;
  freeByteCount: number;
  clockOffsetMs: number;
  /** The system's text size, where 2 is 200%. Read at launch. */
  fontScale: number;
  /** What the camera sees at `SAMPLE_HEADING_DEG` and a pitch of 0. */
  cameraSceneUrl: string;
  notifications: ScheduledNotification[];
  /** The path of a notification tap that the app has not received yet. */
  pendingTapPath: string | null;
  libraryItems: LibraryItem[];
  sharedFiles: SharedFile[];
  sharedLinks: string[];
  /** Inserted into the diary at the next launch. */
  pendingTrees: SampleTree[];
}

export const SAMPLE_HEADING_DEG = 90;

export function createPermissions(status: PermissionStatus): DeviceState['permissions'] {
  return {
    camera: status,
    location: status,
    notifications: status,
    photoLibrary: status,
    gallerySave: status,
  };
}

/** Puts the phone in front of `tree`, facing the scene of its last visit. */
export function getStateAtTree(
  tree: SampleTree,
): Pick<DeviceState, 'position' | 'cameraSceneUrl' | 'headingDeg' | 'pitchDeg'> {
  const lastVisit = tree.visits.at(-1) ?? tree.visits[0];
  return {
    position: { lat: tree.lat, lng: tree.lng, accuracyMeters: 5 },
    cameraSceneUrl: getSamplePhotoUrl(tree, lastVisit),
    headingDeg: SAMPLE_HEADING_DEG,
    pitchDeg: 0,
  };
}

export const INITIAL_DEVICE_STATE: DeviceState = {
  ...getStateAtTree(SAMPLE_TREES[0]),
  hasOrientationSensor: true,
  rollDeg: 0,
  network: 'wifi',
  permissions: createPermissions('requestable'),
  promptAnswer: 'granted',
  settingsOpenCount: 0,
  freeByteCount: 32_000_000_000,
  clockOffsetMs: 0,
  fontScale: 1,
  notifications: [],
  pendingTapPath: null,
  libraryItems: [],
  sharedFiles: [],
  sharedLinks: [],
  pendingTrees: [],
};
