import { formatColor, mixColors, mixRamps, type Ramp, sampleRamp } from './color';
import { createNoise, createRandom, smoothStep } from './random';
import {
  addLeafShape,
  HORIZON_Y,
  paintTexture,
  type Scene,
  SCENE_HALF_WIDTH,
  SCENE_MARGIN,
} from './scene';
import { SPRING_LEAVES } from './season';

const WOOD_SUMMER: Ramp = [0x14301f, 0x3c662f, 0x8db05a];
const WOOD_AUTUMN: Ramp = [0x45301a, 0xa06c2a, 0xdfb055];
const WOOD_BARE: Ramp = [0x45424a, 0x756b6b, 0xb0a398];
const DISTANT_HILL = 0x527a98;

/** The clouds differ from day to day. */
export function paintSky(scene: Scene): void {
  const { zenith, horizon, cloud } = scene.season.sky;
  const random = createRandom(scene.seed, scene.takenAtLocal, 'sky');
  const sampleNoise = createNoise(random, 6);
  const threshold = random.getUniform(0.5, 0.6);

  paintTexture(scene, -SCENE_MARGIN, HORIZON_Y + 10, (x, y) => {
    const depth = Math.max(0, y / HORIZON_Y);
    const clearSky = mixColors(zenith, horizon, 0.1 + depth ** 1.7 * 0.95 - x / 5000);
    const perspective = 1 / (1.5 - depth);
    const cloudX = (x / 260) * perspective;
    const cloudY = perspective * 5.5;
    const density = sampleNoise(cloudX, cloudY);
    if (density < threshold) {
      return clearSky;
    }
    const light = 0.75 + (density - sampleNoise(cloudX - 0.06, cloudY - 0.12)) * 4;
    const opacity = smoothStep(threshold, threshold + 0.17, density) * (1 - depth ** 5);
    return mixColors(clearSky, sampleRamp(cloud, light), opacity * 0.95);
  });
}

export function paintHills({ context, seed, season }: Scene): void {
  const random = createRandom(seed, 'hills');
  const maxHeight = random.getUniform(70, 260);
  for (const nearness of [0, 0.5, 1]) {
    const sampleNoise = createNoise(random, 5);
    const height = maxHeight * (1 - nearness * 0.6);
    const land = mixColors(DISTANT_HILL, season.ground[1], nearness * 0.6);
    const gradient = context.createLinearGradient(0, HORIZON_Y - height, 0, HORIZON_Y);
    gradient.addColorStop(
      0,
      formatColor(mixColors(land, season.sky.horizon, 0.5 - nearness * 0.35)),
    );
    gradient.addColorStop(
      1,
      formatColor(mixColors(land, season.sky.horizon, 0.8 - nearness * 0.4)),
    );
    context.fillStyle = gradient;
    context.beginPath();
    context.moveTo(-SCENE_HALF_WIDTH, HORIZON_Y + 10);
    for (let x = -SCENE_HALF_WIDTH; x <= SCENE_HALF_WIDTH; x += 5) {
      context.lineTo(x, HORIZON_Y - height * (0.15 + sampleNoise(x / 520, 0)));
    }
    context.lineTo(SCENE_HALF_WIDTH, HORIZON_Y + 10);
    context.fill();
  }
}

function getWoodRamp({ season }: Scene, phase: number): Ramp {
  const green = mixRamps(WOOD_SUMMER, SPRING_LEAVES, season.springAmount * phase);
  const inLeaf = mixRamps(green, WOOD_AUTUMN, season.autumnAmount * phase * 1.3);
  return mixRamps(
    WOOD_BARE,
    inLeaf,
    season.hasSnow ? 0 : Math.max(season.leafAmount, season.flowerAmount),
  );
}

/** Paints the line of woods along the horizon. */
export function paintWoods(scene: Scene): void {
  const { context, seed, season, visibleHalfWidth } = scene;
  const sampleHeight = createNoise(createRandom(seed, 'woods'), 2);
  for (let index = 0; index < 260; index += 1) {
    const random = createRandom(seed, 'wood', index);
    const centerX = random.getUniform(-SCENE_HALF_WIDTH, SCENE_HALF_WIDTH);
    const radius =
      (5 + 42 * smoothStep(0.35, 0.8, sampleHeight(centerX / 260, 0))) *
      random.getUniform(0.5, 1.1);
    if (Math.abs(centerX) > visibleHalfWidth + radius) {
      continue;
    }
    const nearness = index / 260;
    const centerY = HORIZON_Y + nearness * 12 - radius * 0.7;
    const ramp = getWoodRamp(scene, random.getUniform(0, 1));
    for (let clumpIndex = 0; clumpIndex < 6 + radius * 0.7; clumpIndex += 1) {
      const offsetX = random.getJitter(1.1);
      const offsetY = Math.min(0.6, random.getJitter(1.3));
      const color = sampleRamp(ramp, 0.4 - offsetX * 0.25 - offsetY * 0.4 + random.getJitter(0.15));
      context.fillStyle = formatColor(
        mixColors(color, season.sky.horizon, 0.36 - nearness * 0.2),
        0.9,
      );
      context.beginPath();
      for (let dabIndex = 0; dabIndex < 9; dabIndex += 1) {
        const x = centerX + (offsetX + random.getJitter(0.4)) * radius;
        const y = centerY + (offsetY + random.getJitter(0.3)) * radius;
        addLeafShape(context, x, y, 2 + radius * 0.07, 1.5 + radius * 0.05);
      }
      context.fill();
    }
  }
}
