// Text lengths count Unicode code points.
export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2_000;
export const MAX_DEDICATION_LENGTH = 500;

export const MAX_PHOTO_BYTES = 50_000_000;
export const MAX_PHOTO_PIXELS = 250_000_000;
export const MAX_IMPORT_PHOTOS = 2_000;
export const MAX_TIMELAPSE_VISITS = 500;

/** Timelapse and export are refused below this much free space. */
export const MIN_FREE_BYTES = 200_000_000;
export const DELETION_RETENTION_DAYS = 30;

/** Rows that a list reads from the database at a time. */
export const PAGE_SIZE = 30;

/** Typed text reaches its draft at least this often. */
export const AUTOSAVE_INTERVAL_MS = 500;
