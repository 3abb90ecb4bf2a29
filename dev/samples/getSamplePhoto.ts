import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';

import { differenceInDays } from 'date-fns/differenceInDays';

import { paintTreePhoto, TREE_SPECIES, type TreeSpecies } from '../painter';
import { readDirectoryPhoto } from './readDirectoryPhoto';
import {
  getNameSeed,
  getSamplePhotoRequest,
  SAMPLE_TIME_OF_DAY,
  type SamplePhotoRequest,
} from './sampleTree';
import { SAMPLE_TREES } from './sampleTrees';

const CACHE_DIRECTORY = '.cache/sample-photos';
const DEV_PHOTO_DIRECTORY = process.env.DEV_PHOTO_DIRECTORY;

const INITIAL_GROWTH = 0.8;
/** Small enough for automatic alignment to match one year with the next. */
const GROWTH_PER_DAY = 0.03 / 365;

/** The painter's closest look for the sample species that it does not know. */
const LOOKALIKES: [string, TreeSpecies][] = [
  ['cedar', 'pine'],
  ['apple', 'cherry'],
  ['beech', 'birch'],
  ['locust', 'ginkgo'],
  ['sycamore', 'poplar'],
];

function getPaintedSpecies(species: string): TreeSpecies {
  const name = species.toLowerCase();
  const lookalike = LOOKALIKES.find(([keyword]) => name.includes(keyword))?.[1];
  return lookalike ?? TREE_SPECIES.find((keyword) => name.includes(keyword)) ?? 'oak';
}

function paintPhoto(request: SamplePhotoRequest): Promise<Uint8Array> {
  const { name, species, lat, lng, firstDate, date } = request;
  return paintTreePhoto({
    seed: getNameSeed(name),
    species: getPaintedSpecies(species),
    takenAtLocal: `${date}T${SAMPLE_TIME_OF_DAY}`,
    utcOffsetMinutes: 0,
    location: { lat, lng },
    growth: Math.min(1, INITIAL_GROWTH + differenceInDays(date, firstDate) * GROWTH_PER_DAY),
    isHandHeld: true,
  });
}

function createPhoto(request: SamplePhotoRequest): Promise<Uint8Array> {
  return DEV_PHOTO_DIRECTORY
    ? readDirectoryPhoto(DEV_PHOTO_DIRECTORY, request)
    : paintPhoto(request);
}

/** Returns the same tagged JPEG for the same request. */
export async function getSamplePhoto(request: SamplePhotoRequest): Promise<Uint8Array> {
  const key = createHash('sha256').update(JSON.stringify([request, DEV_PHOTO_DIRECTORY]));
  const path = `${CACHE_DIRECTORY}/${key.digest('hex')}.jpg`;
  if (!existsSync(path)) {
    // The rename keeps a concurrent request from reading half a file.
    const temporaryPath = `${path}.${crypto.randomUUID()}`;
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await writeFile(temporaryPath, await createPhoto(request));
    await rename(temporaryPath, path);
  }
  return readFile(path);
}

/** Painting takes about a second a photo, so the sample diary's are made before they are needed. */
export async function cacheSampleDiaryPhotos(): Promise<void> {
  for (const tree of SAMPLE_TREES) {
    for (const visit of tree.visits) {
      await getSamplePhoto(getSamplePhotoRequest(tree, visit));
    }
  }
}
