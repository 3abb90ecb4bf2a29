import { formatColor, mixColors } from './color';
import { createNoise, createRandom } from './random';
import { HORIZON_Y, type Scene, SCENE_HALF_WIDTH } from './scene';

function paintFence({ context, seed }: Scene): void {
  const random = createRandom(seed, 'fence');
  const slope = random.getUniform(-0.03, 0.03);
  let previous: { x: number; y: number; height: number } | null = null;
  for (let x = -SCENE_HALF_WIDTH; x < SCENE_HALF_WIDTH; x += random.getUniform(66, 82)) {
    const y = HORIZON_Y + 76 + x * slope + random.getJitter(2);
    const height = (y - HORIZON_Y) * 0.5 + 8;
    if (previous !== null) {
      context.strokeStyle = formatColor(0x8d7b64);
      context.lineWidth = height * 0.07;
      context.beginPath();
      for (const level of [0.4, 0.8]) {
        context.moveTo(previous.x + previous.height * 0.1, previous.y - previous.height * level);
        context.lineTo(x, y - height * level + random.getJitter(1.5));
      }
      context.stroke();
    }
    context.fillStyle = formatColor(0x54463a);
    context.fillRect(x, y - height, height * 0.12, height);
    context.fillStyle = formatColor(0xb5a285);
    context.fillRect(x, y - height, height * 0.045, height);
    previous = { x, y, height };
  }
}

function paintLake({ context, seed, season }: Scene): void {
  const random = createRandom(seed, 'lake');
  const sampleShore = createNoise(random, 5);
  const { zenith, horizon } = season.sky;
  const top = HORIZON_Y + 12;
  const water = context.createLinearGradient(0, top, 0, top + 90);
  water.addColorStop(0, formatColor(mixColors(season.ground[0], zenith, 0.35)));
  water.addColorStop(0.25, formatColor(mixColors(horizon, zenith, 0.2)));
  water.addColorStop(1, formatColor(mixColors(horizon, zenith, season.hasSnow ? 0.4 : 0.75)));

  context.save();
  context.beginPath();
  context.moveTo(-SCENE_HALF_WIDTH, top);
  for (let x = -SCENE_HALF_WIDTH; x <= SCENE_HALF_WIDTH; x += 5) {
    context.lineTo(x, top + 45 + sampleShore(x / 400, 0) * 60);
  }
  context.lineTo(SCENE_HALF_WIDTH, top);
  context.fillStyle = water;
  context.fill();
  context.clip();
  for (let index = 0; index < 900; index += 1) {
    const depth = random.getUniform(0, 100);
    const x = random.getUniform(-SCENE_HALF_WIDTH, SCENE_HALF_WIDTH);
    context.fillStyle = formatColor(index % 3 === 0 ? zenith : 0xffffff, 0.22);
    context.fillRect(x, top + depth, random.getUniform(8, 30 + depth), 0.6 + depth / 90);
  }
  context.restore();
}

/** Gives two seeds in three a feature behind the tree, so that places look different. */
export function paintLandmark(scene: Scene): void {
  [paintLake, paintFence][scene.seed % 3]?.(scene);
}
