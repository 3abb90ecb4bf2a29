import { createCanvas } from '@napi-rs/canvas';

import { writePhotoMetadata } from '@/features/photos/core';
import type { Coordinates } from '@/shared/types/geo';

import { formatColor } from './color';
import { paintHills, paintSky, paintWoods } from './paintBackground';
import { paintGrass, paintLitter, paintMeadow } from './paintGround';
import { paintLandmark } from './paintLandmark';
import { paintShadow, paintTree } from './paintTree';
import { getTreeScale } from './projection';
import { clamp, createRandom } from './random';
import { FRAME_HEIGHT, type Scene, SCENE_HALF_WIDTH, SCENE_MARGIN } from './scene';
import { getSeason } from './season';
import { buildSkeleton } from './skeleton';
import { SPECIES_TRAITS, type TreeSpecies } from './species';

const JPEG_QUALITY = 86;

export interface TreePhotoOptions {
  /** Equal seeds give the same branches and landscape. */
  seed: number;
  species: TreeSpecies;
  /** `YYYY-MM-DDTHH:mm:ss`. It sets the season, the clouds, and golden light before 8:00 and from 17:00. */
  takenAtLocal: string;
  /** From 0 for a sapling to 1 for a full-grown tree. */
  growth: number;
  utcOffsetMinutes?: number | null;
  /** South of the equator the seasons are six months apart. */
  location?: Coordinates | null;
  width?: number;
  height?: number;
  /** Shifts, tilts and zooms the frame a little, differently for each date. */
  isHandHeld?: boolean;
  isTagged?: boolean;
}

function applyCameraShake({ context, seed, takenAtLocal }: Scene): void {
  const random = createRandom(seed, takenAtLocal, 'shake');
  const zoom = 1 + random.getJitter(0.035);
  context.translate(random.getJitter(26), FRAME_HEIGHT / 2 + random.getJitter(22));
  context.rotate(random.getJitter(0.025));
  context.scale(zoom, zoom);
  context.translate(0, -FRAME_HEIGHT / 2);
}

function paintSunlight({ context, season }: Scene): void {
  const { sunlight, sunlightAmount } = season.sky;
  const glow = context.createRadialGradient(-520, 420, 0, -520, 420, 1400);
  glow.addColorStop(0, formatColor(sunlight, sunlightAmount * 1.6));
  glow.addColorStop(1, formatColor(sunlight, sunlightAmount * 0.3));
  context.globalCompositeOperation = 'soft-light';
  context.fillStyle = glow;
  context.fillRect(
    -SCENE_HALF_WIDTH,
    -SCENE_MARGIN,
    SCENE_HALF_WIDTH * 2,
    FRAME_HEIGHT + SCENE_MARGIN * 2,
  );
}

function paintScene(scene: Scene): void {
  const skeleton = buildSkeleton(scene.seed, scene.traits);
  paintSky(scene);
  paintHills(scene);
  paintMeadow(scene);
  paintWoods(scene);
  paintGrass(scene);
  paintLandmark(scene);
  paintLitter(scene, getTreeScale(scene) * Math.max(...scene.traits.crownProfile));
  paintShadow(scene, skeleton);
  paintTree(scene, skeleton);
  paintSunlight(scene);
}

/** Paints a tree in a landscape and returns it as a JPEG. */
export async function paintTreePhoto(options: TreePhotoOptions): Promise<Uint8Array> {
  const { seed, takenAtLocal, utcOffsetMinutes = null, location = null } = options;
  const { width = 900, height = 1200, isHandHeld = false, isTagged = true } = options;
  const traits = SPECIES_TRAITS[options.species];
  const canvas = createCanvas(width, height);
  const scale = height / FRAME_HEIGHT;
  const scene: Scene = {
    context: canvas.getContext('2d'),
    seed,
    takenAtLocal,
    traits,
    season: getSeason(takenAtLocal, location !== null && location.lat < 0, traits),
    growth: clamp(options.growth),
    visibleHalfWidth: width / scale / 2 + SCENE_MARGIN,
  };

  scene.context.setTransform(scale, 0, 0, scale, width / 2, 0);
  if (isHandHeld) {
    applyCameraShake(scene);
  }
  paintScene(scene);

  const jpeg = await canvas.encode('jpeg', JPEG_QUALITY);
  const photoId = `sample-${seed}-${takenAtLocal}`;
  return isTagged
    ? writePhotoMetadata(jpeg, { takenAtLocal, utcOffsetMinutes, location, photoId })
    : jpeg;
}
