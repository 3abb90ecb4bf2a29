import type { Unsubscribe } from './subscription';

export interface LibraryAsset {
  id: string;
  fileName: string;
  /** For display only: it may not be readable as a file. */
  previewUri: string;
  /** Creation time, or modification time if there is none, in epoch milliseconds. */
  fileTimeMs: number;
}

export interface PickedPhoto {
  uri: string;
  fileName: string;
  /** `null` if the picker does not report it. */
  fileTimeMs: number | null;
}

export interface PhotoLibrary {
  /** Returns one page of the library's photos, newest first. */
  listAssets(offset: number, limit: number): Promise<LibraryAsset[]>;
  /** Returns a readable URI of the unmodified file, and downloads it from the cloud if needed. */
  getOriginalUri(assetId: string): Promise<string>;
  /** Lets the user change a `limited` selection. On iOS it resolves as soon as the picker opens. */
  changeLimitedSelection(): Promise<void>;
  /** Calls `listener` when the photos that the app can read change. */
  subscribe(listener: () => void): Unsubscribe;
  /** Opens the system picker, which needs no permission. Returns temporary copies, or `[]`. */
  pickPhotos(selectionLimit: number): Promise<PickedPhoto[]>;
  /** Copies a photo or video into the gallery, byte for byte. */
  saveToGallery(fileUri: string): Promise<void>;
}
