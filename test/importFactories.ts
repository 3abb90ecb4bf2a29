import path from 'node:path';

import type { ImportPhoto, ImportSource } from '@/features/import/types';
import type { Coordinates } from '@/shared/types/geo';

import { buildCapture } from './factories';
import { toFileUri } from './photoFixtures';

const METERS_PER_DEGREE = 111_195;

/** Returns the position `meters` north of a spot in Bath. */
export function getPositionNorth(meters: number): Coordinates {
  return { lat: 51.38 + meters / METERS_PER_DEGREE, lng: -2.36 };
}

export function buildImportSource(filePath: string): ImportSource {
  const uri = toFileUri(filePath);
  return {
    id: uri,
    origin: 'library',
    fileName: path.basename(filePath),
    previewUri: uri,
    fileTimeMs: 0,
  };
}

export function buildImportPhoto(id: string, location: Coordinates | null): ImportPhoto {
  return { ...buildImportSource(id), id, capture: buildCapture({ ...location }) };
}
