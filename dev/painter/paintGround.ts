import { formatColor, mixColors, sampleRamp } from './color';
import { createNoise, createRandom, interpolate } from './random';
import {
  addLeafShape,
  FRAME_HEIGHT,
  HORIZON_Y,
  paintTexture,
  type Scene,
  SCENE_HALF_WIDTH,
  SCENE_MARGIN,
  TRUNK_FOOT_Y,
} from './scene';

const GROUND_BOTTOM_Y = FRAME_HEIGHT + SCENE_MARGIN;
const FLOWER_COLORS = [0xfffdf2, 0xffd93b, 0xe2452f, 0xb9a2ec];
const DRY_STALK = 0x9a8560;

/** Runs from 0 at the horizon to 1 at the bottom of the frame. */
function getNearness(y: number): number {
  return (y - HORIZON_Y) / (FRAME_HEIGHT - HORIZON_Y);
}

function createGroundLight({ seed }: Scene): (x: number, y: number) => number {
  const sampleNoise = createNoise(createRandom(seed, 'ground'), 4);
  return (x, y) => {
    const distance = 1 / (getNearness(y) + 0.3);
    return 0.3 + sampleNoise((x / 260) * distance, distance * 6) * 0.85 - getNearness(y) * 0.32;
  };
}

export function paintMeadow(scene: Scene): void {
  const { ground, sky, hasSnow } = scene.season;
  const getLight = createGroundLight(scene);
  paintTexture(scene, HORIZON_Y, GROUND_BOTTOM_Y, (x, y) => {
    const color = sampleRamp(ground, getLight(x, y) + (hasSnow ? 0.1 : 0));
    return mixColors(color, sky.horizon, 0.25 - getNearness(y) * 0.8);
  });
}

export function paintGrass(scene: Scene): void {
  const { context, seed, season, visibleHalfWidth } = scene;
  const random = createRandom(seed, 'grass');
  const getLight = createGroundLight(scene);
  const tuftCount = season.hasSnow ? 110 : 10_000;
  const flowerColor = FLOWER_COLORS[seed % FLOWER_COLORS.length] ?? 0xffffff;

  for (let index = 0; index < tuftCount; index += 1) {
    const x = random.getUniform(-SCENE_HALF_WIDTH, SCENE_HALF_WIDTH);
    const y = interpolate(HORIZON_Y + 50, GROUND_BOTTOM_Y, index / tuftCount);
    const lightOffset = random.getJitter(0.3);
    const height = (2 + getNearness(y) ** 1.6 * 24) * random.getUniform(0.5, 1.4);
    const lean = random.getJitter(0.7);
    const hasFlower = random.getUniform(0, 1) < season.flowerAmount * 0.09;
    if (Math.abs(x) > visibleHalfWidth) {
      continue;
    }
    const light = getLight(x, y) + lightOffset;
    context.fillStyle = formatColor(
      season.hasSnow ? DRY_STALK : sampleRamp(season.ground, light),
      0.85,
    );
    context.beginPath();
    for (const side of [-1, 0, 1]) {
      const rootX = x + side * height * 0.18;
      context.moveTo(rootX, y);
      context.quadraticCurveTo(
        rootX,
        y - height * 0.6,
        rootX + (lean + side * 0.3) * height,
        y - height,
      );
      context.lineTo(rootX + 0.7 + height * 0.07, y);
    }
    context.fill();
    if (hasFlower) {
      context.fillStyle = formatColor(index % 3 === 0 ? 0xfffdf2 : flowerColor);
      context.beginPath();
      addLeafShape(
        context,
        x + lean * height,
        y - height,
        0.6 + height * 0.12,
        0.5 + height * 0.08,
        lean,
      );
      context.fill();
    }
  }
}

/** Scatters fallen leaves or petals around the trunk. */
export function paintLitter({ context, seed, season, traits }: Scene, crownRadius: number): void {
  const random = createRandom(seed, 'litter');
  const ramp = season.blossomAmount > 0 ? traits.blossom : traits.autumn;
  if (ramp === null) {
    return;
  }
  const pieceCount = 3200 * Math.max(season.fallenLeafAmount, season.blossomAmount * 0.3);
  for (let index = 0; index < pieceCount; index += 1) {
    const y = TRUNK_FOOT_Y + 25 + random.getJitter(95);
    const size = 1.2 + getNearness(y) * 4;
    context.fillStyle = formatColor(sampleRamp(ramp, random.getUniform(0.25, 0.95)));
    context.beginPath();
    addLeafShape(
      context,
      random.getJitter(crownRadius * 1.5 + 60),
      y,
      size,
      size * 0.45,
      random.getJitter(0.8),
    );
    context.fill();
  }
}
