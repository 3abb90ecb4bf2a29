export type SharedMimeType =
  'image/jpeg' | 'image/png' | 'video/mp4' | 'application/zip' | 'text/calendar';

/** Both methods resolve when the sheet closes, whether or not the user shared. */
export interface ShareSheet {
  /** Keep the file afterwards: on Android the receiving app may read it later. */
  shareFile(fileUri: string, mimeType: SharedMimeType): Promise<void>;
  shareLink(url: string, title: string): Promise<void>;
}
