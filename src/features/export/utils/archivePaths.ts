import { getLocalDay } from '@/shared/utils/localTime';

import { PHOTO_DIRECTORY } from '../schema';

/** File systems allow 255 bytes in a name, and a code point takes up to 4. */
const MAX_DIRECTORY_NAME_LENGTH = 50;
/** Separators, dots, control characters and what Windows forbids in a name. */
const UNSAFE_CHARACTERS = /[\s\0-\x1f<>:"/\\|?*.]+/g;

/** The number keeps trees with equal names apart, and rules out reserved names such as `CON`. */
export function buildTreeDirectory(treeIndex: number, treeName: string): string {
  const safeName = [...treeName.replace(UNSAFE_CHARACTERS, ' ').trim()]
    .slice(0, MAX_DIRECTORY_NAME_LENGTH)
    .join('');
  return `${PHOTO_DIRECTORY}/${String(treeIndex + 1).padStart(3, '0')} ${safeName}`.trim();
}

/** The name is ASCII, so that it needs no escaping in a file URI. */
export function buildPhotoFileName(takenAtLocal: string, photoId: string): string {
  return `${getLocalDay(takenAtLocal)}_${photoId}.jpg`;
}

/** False for an absolute path, and for one that contains a `..` segment. */
export function isContainedPath(path: string): boolean {
  return !/^([/\\]|[a-z]:)/i.test(path) && !path.split(/[/\\]/).includes('..');
}
