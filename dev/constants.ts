/** The preview server forwards this path to the Leafback server. */
export const API_PATH = '/api';
const BUNDLE_PATH =
  '/dev/index.bundle?platform=web&lazy=true&transform.routerRoot=src/app&transform.reactCompiler=true';
/** Metro's bundle of the dev entry, with React's warnings and Fast Refresh. */
export const DEBUG_BUNDLE_PATH = `${BUNDLE_PATH}&dev=true`;
/** The same entry without them, as in a release. It starts and renders faster. */
export const RELEASE_BUNDLE_PATH = `${BUNDLE_PATH}&dev=false`;
export const EMAILS_PATH = '/preview/emails';
/** Its response makes the browser delete everything that the preview has stored. */
export const ERASE_PATH = '/preview/erase';
export const SAMPLE_PHOTO_PATH = '/preview/photo.jpg';
/** At the root, because a service worker controls only the paths below its own. */
export const SERVICE_WORKER_PATH = '/fileServiceWorker.js';

/** While this cookie is `1`, the preview server drops the browser's API connections. */
export const OFFLINE_COOKIE = 'leafback-offline';
/** While this cookie is `1`, the preview server serves the app without frame and controls. */
export const FRAMELESS_COOKIE = 'leafback-frameless';

export const DEVICE_STORAGE_KEY = 'device';
