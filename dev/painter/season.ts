import { type Color, mixRamps, type Ramp } from './color';
import { smoothStep } from './random';
import type { SpeciesTraits } from './species';

/** Each amount runs from 0 to 1. */
export interface Season {
  leafAmount: number;
  /** How much the leaves still have their pale spring colour. */
  springAmount: number;
  autumnAmount: number;
  blossomAmount: number;
  flowerAmount: number;
  fallenLeafAmount: number;
  hasSnow: boolean;
  ground: Ramp;
  sky: { zenith: Color; horizon: Color; cloud: Ramp; sunlight: Color; sunlightAmount: number };
}

export const SPRING_LEAVES: Ramp = [0x2c4d17, 0x7aab2e, 0xdcec7c];
export const SNOW: Ramp = [0xa9bdd9, 0xe3ebf5, 0xffffff];
const DORMANT_GRASS: Ramp = [0x3d4426, 0x7a7d45, 0xc2b87c];
const SPRING_GRASS: Ramp = [0x27501c, 0x5f9a30, 0xb9d862];
const SUMMER_GRASS: Ramp = [0x2c4c1b, 0x6b9132, 0xd0cf6c];

const WHITE_CLOUD: Ramp = [0xaebfd6, 0xe9eff6, 0xffffff];
const DAY_SKY = {
  zenith: 0x2f74c8,
  horizon: 0xd3e7f2,
  cloud: WHITE_CLOUD,
  sunlight: 0xfff3cf,
  sunlightAmount: 0.25,
};
const WINTER_SKY = { ...DAY_SKY, zenith: 0x5c8cc4, horizon: 0xf3e9e0 };
const GOLDEN_SKY: Season['sky'] = {
  zenith: 0x4a6fae,
  horizon: 0xffd39a,
  cloud: [0x9a8bab, 0xf2bfa6, 0xffecd0],
  sunlight: 0xffb25c,
  sunlightAmount: 0.5,
};

/** `takenAtLocal` is `YYYY-MM-DDTHH:mm:ss`. */
export function getSeason(
  takenAtLocal: string,
  isSouthern: boolean,
  traits: SpeciesTraits,
): Season {
  const date = new Date(`${takenAtLocal}Z`);
  // 1.0 is 1 January and 12.99 is 31 December, as seen north of the equator.
  const month =
    ((date.getUTCMonth() + (isSouthern ? 6 : 0)) % 12) + 1 + (date.getUTCDate() - 1) / 31;
  const hour = date.getUTCHours();
  const hasSnow = month < 2.6 || month > 12.5;
  const leafOutMonth = traits.blossom === null ? 3.5 : 4.6;
  const leafAmount = smoothStep(leafOutMonth, 5.3, month) - smoothStep(10.9, 12, month);
  const greenGrass = mixRamps(SPRING_GRASS, SUMMER_GRASS, smoothStep(5.5, 8, month));
  const dormancy = 1 - smoothStep(2.5, 4, month) + smoothStep(9, 12, month);
  const daySky = hasSnow ? WINTER_SKY : DAY_SKY;

  return {
    leafAmount: traits.autumn === null ? 1 : leafAmount,
    springAmount: traits.autumn === null ? 0 : 1 - smoothStep(4.8, 6.6, month),
    autumnAmount: smoothStep(9.1, 10.7, month),
    blossomAmount:
      traits.blossom === null ? 0 : smoothStep(3.2, 3.8, month) - smoothStep(4.9, 5.4, month),
    flowerAmount: smoothStep(3.2, 5, month) - smoothStep(7.5, 9.3, month),
    fallenLeafAmount: traits.autumn === null || hasSnow ? 0 : smoothStep(9.7, 11.4, month),
    hasSnow,
    ground: hasSnow ? SNOW : mixRamps(greenGrass, DORMANT_GRASS, dormancy),
    sky: hour < 8 || hour >= 17 ? GOLDEN_SKY : daySky,
  };
}
