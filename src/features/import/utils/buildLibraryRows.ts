import { millisecondsInMinute } from 'date-fns/constants';

import type { LibraryAsset } from '@/lib/platform';
import { splitIntoChunks } from '@/shared/utils/splitIntoChunks';

import type { ImportSource } from '../types';

export interface LibraryPhoto extends ImportSource {
  /** `YYYY-MM-DD` in the device's time zone. */
  day: string;
}

export interface LibraryRow {
  kind: 'month' | 'photos';
  key: string;
  /** `YYYY-MM`. */
  month: string;
  /** For a month heading, every photo of the month. */
  photos: LibraryPhoto[];
}

export function toLibraryPhoto(asset: LibraryAsset): LibraryPhoto {
  const offsetMs = new Date(asset.fileTimeMs).getTimezoneOffset() * millisecondsInMinute;
  const day = new Date(asset.fileTimeMs - offsetMs).toISOString().slice(0, 10);
  return { ...asset, origin: 'library', day };
}

/** Returns a heading and rows of `columnCount` photos for each month, newest month first. */
export function buildLibraryRows(photos: LibraryPhoto[], columnCount: number): LibraryRow[] {
  const photosByMonth = new Map<string, LibraryPhoto[]>();
  for (const photo of photos) {
    const month = photo.day.slice(0, 7);
    const monthPhotos = photosByMonth.get(month) ?? [];
    monthPhotos.push(photo);
    photosByMonth.set(month, monthPhotos);
  }
  return [...photosByMonth]
    .sort(([first], [second]) => (first < second ? 1 : -1))
    .flatMap(([month, monthPhotos]): LibraryRow[] => [
      { kind: 'month', key: month, month, photos: monthPhotos },
      ...splitIntoChunks(monthPhotos, columnCount).map((rowPhotos, index): LibraryRow => ({
        kind: 'photos',
        key: `${month}/${index}`,
        month,
        photos: rowPhotos,
      })),
    ]);
}
