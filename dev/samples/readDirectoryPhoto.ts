import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';

import { writePhotoMetadata } from '@/features/photos/core';

import { getNameSeed, SAMPLE_TIME_OF_DAY, type SamplePhotoRequest } from './sampleTree';
import { SAMPLE_TREES } from './sampleTrees';

const MAX_SIDE_PX = 1200;
const SERIES_FILE_PATTERN = /^(series-.+)-\d{4}-(\d{2})-\d{2}/;

/** A group is one `series-<name>-<date>` series or one other file. */
function groupFileNames(fileNames: string[]): Map<string, string[]> {
  const groups = new Map<string, string[]>();
  for (const fileName of fileNames) {
    const key = SERIES_FILE_PATTERN.exec(fileName)?.[1] ?? fileName;
    groups.set(key, [...(groups.get(key) ?? []), fileName]);
  }
  return groups;
}

/** A tree gets the file that is named after its species. The others share out the series. */
function selectGroup(groups: Map<string, string[]>, request: SamplePhotoRequest): string[] {
  const keys = [...groups.keys()];
  function findSpeciesKey(species: string | null | undefined): string | undefined {
    return keys.find((key) => species && key.includes(species.toLowerCase().replaceAll(' ', '-')));
  }
  const seriesKeys = keys.filter((key) => key.startsWith('series-'));
  const otherKeys = [...seriesKeys, ...keys.filter((key) => !seriesKeys.includes(key))];
  const unmatchedNames = SAMPLE_TREES.filter((tree) => !findSpeciesKey(tree.species)).map(
    (tree) => tree.name,
  );
  const index = unmatchedNames.includes(request.name)
    ? unmatchedNames.indexOf(request.name)
    : getNameSeed(request.name);
  const key = findSpeciesKey(request.species) ?? otherKeys[index % otherKeys.length];
  return groups.get(key ?? '') ?? [];
}

function getMonthDistance(fileName: string, date: string): number {
  return Math.abs(Number(SERIES_FILE_PATTERN.exec(fileName)?.[2]) - Number(date.slice(5, 7)));
}

/** Returns a photo from `directory`, scaled down and tagged with the request's date and position. */
export async function readDirectoryPhoto(
  directory: string,
  request: SamplePhotoRequest,
): Promise<Uint8Array> {
  const fileNames = (await readdir(directory)).filter((name) => /\.jpe?g$/i.test(name)).sort();
  const [fileName] = selectGroup(groupFileNames(fileNames), request).sort(
    (first, second) =>
      getMonthDistance(first, request.date) - getMonthDistance(second, request.date),
  );
  if (fileName === undefined) {
    throw new Error(`DEV_PHOTO_DIRECTORY ${directory} contains no JPEG file`);
  }
  const jpeg = await sharp(join(directory, fileName))
    .rotate()
    .resize(MAX_SIDE_PX, MAX_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
  return writePhotoMetadata(jpeg, {
    takenAtLocal: `${request.date}T${SAMPLE_TIME_OF_DAY}`,
    utcOffsetMinutes: 0,
    location: { lat: request.lat, lng: request.lng },
    photoId: crypto.randomUUID(),
  });
}
