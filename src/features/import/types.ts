import type { Capture, Tree } from '@/lib/db';
import type { Coordinates } from '@/shared/types/geo';

/** A photo that the user chose, in the library grid or in the system picker. */
export interface ImportSource {
  /** The asset id, or the URI of a picked file. */
  id: string;
  origin: 'library' | 'picker';
  fileName: string;
  previewUri: string;
  fileTimeMs: number | null;
}

/** A readable photo that is not in the diary yet. */
export interface ImportPhoto extends ImportSource {
  capture: Capture;
}

export type ExistingTree = Pick<Tree, 'id' | 'name' | 'lat' | 'lng'>;

/** The photos of one tree. */
export interface ImportGroup {
  id: string;
  /** Oldest first, and never empty. */
  photos: ImportPhoto[];
  /** `null` for a new tree. */
  tree: ExistingTree | null;
  /** The name that the user gave to a new tree, or `''`. */
  name: string;
  /** `null` until the user drops a pin, if no photo has a location. */
  location: Coordinates | null;
  isLeftOut: boolean;
  /** The group that these photos were left out of. */
  originGroupId?: string;
}

export interface ImportFailure {
  source: ImportSource;
  /** The reason, in words for the user. */
  message: string;
}

export interface SkippedPhotos {
  duplicateCount: number;
  failures: ImportFailure[];
}

export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (doneCount: number) => void;
}
