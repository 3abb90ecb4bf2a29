import { PHOTO_VARIANTS, type PhotoVariant } from './schemas.ts';

/** The prefix of a photo's objects. The id's first two digits spread files over 256 directories. */
export function formatRemoteKey(photoId: string): string {
  return `photos/${photoId.slice(0, 2)}/${photoId}`;
}

export function formatObjectKey(photoId: string, variant: PhotoVariant): string {
  return `${formatRemoteKey(photoId)}-${variant}.jpg`;
}

export function listObjectKeys(photoId: string): string[] {
  return PHOTO_VARIANTS.map((variant) => formatObjectKey(photoId, variant));
}

/** Returns a URL relative to the server's address. */
export function formatPhotoUrl(photoId: string, variant: PhotoVariant): string {
  return `/photos/${photoId}/${variant}`;
}
