import type { ExpandedTags } from 'exifreader';

import type { PhotoMetadata } from '../schema';
import { getTaggedLocation } from './getTaggedLocation';
import { getTaggedTime } from './getTaggedTime';
import { loadTags } from './loadTags';

function getMetadata(tags: ExpandedTags): PhotoMetadata {
  return { ...getTaggedTime(tags), location: getTaggedLocation(tags) };
}

/** Reads EXIF and XMP from a JPEG, HEIC, PNG or WebP file. A missing or invalid value is `null`. */
export function readPhotoMetadata(bytes: Uint8Array): PhotoMetadata {
  return getMetadata(loadTags(bytes));
}

export interface PhotoHeader extends PhotoMetadata {
  /** The id that `writePhotoMetadata` wrote. Some cameras put a value of their own here. */
  photoId: string | null;
  /** 0 if the header does not state the size. */
  pixelCount: number;
}

/** Reads everything that is known about a photo without decoding it. */
export function readPhotoHeader(bytes: Uint8Array): PhotoHeader {
  const tags = loadTags(bytes);
  const { file, png, gif, riff } = tags;
  const width = (
    file?.['Image Width'] ??
    png?.['Image Width'] ??
    gif?.['Image Width'] ??
    riff?.ImageWidth
  )?.value;
  const height = (
    file?.['Image Height'] ??
    png?.['Image Height'] ??
    gif?.['Image Height'] ??
    riff?.ImageHeight
  )?.value;
  return {
    ...getMetadata(tags),
    photoId: tags.exif?.ImageUniqueID?.description ?? null,
    pixelCount: Number(width ?? 0) * Number(height ?? 0),
  };
}
