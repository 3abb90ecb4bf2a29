import type { Platform, SharedMimeType } from '@/lib/platform';

export interface SharedFile {
  /** The name that the recipient sees. */
  fileName: string;
  mimeType: SharedMimeType;
  bytes: Uint8Array;
}

/** The file stays in the cache, because Android apps read it after the share sheet has closed. */
export async function shareBytes(
  { fileSystem: { cacheStore }, shareSheet }: Platform,
  { fileName, mimeType, bytes }: SharedFile,
): Promise<void> {
  const path = `shared/${fileName}`;
  await cacheStore.writeBytes(path, bytes);
  await shareSheet.shareFile(cacheStore.getUri(path), mimeType);
}
