import { createCanvas } from '@napi-rs/canvas';

import { RADIANS_PER_DEGREE } from '@/shared/constants/units';
import type { Size } from '@/shared/types/size';
import { IDENTITY, type Similarity } from '@/shared/utils/similarity';

const TWIG_COUNT = 900;
const LEAF_COUNT = 500;

export interface SceneOptions extends Partial<Size> {
  /** Photos with equal seeds show the same branches. */
  seed?: number;
  /** Maps this photo onto the photo without an offset, in short edges. */
  offset?: Partial<Similarity>;
  /** Summer has leaves; in winter, snow makes every second twig lighter than the sky. */
  season?: 'spring' | 'summer' | 'winter';
}

function createRandom(seed: number): () => number {
  let state = seed * 7919;
  return () => {
    state = (state * 1664525 + 1013904223) % 2 ** 32;
    return state / 2 ** 32;
  };
}

/** Returns a JPEG of a thicket around a red trunk, which stands upright through the origin. */
export function paintScene(options: SceneOptions = {}): Buffer {
  const { seed = 1, season = 'spring', width = 384, height = 512 } = options;
  const offset = { ...IDENTITY, ...options.offset };
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  const random = createRandom(seed);
  context.fillStyle = '#90a8b8';
  context.fillRect(0, 0, width, height);

  const scale = Math.min(width, height) / offset.scale;
  context.setTransform(scale, 0, 0, scale, width / 2, height / 2);
  context.rotate(-offset.rotationDeg * RADIANS_PER_DEGREE);
  context.translate(-offset.translateX, -offset.translateY);

  for (let index = 0; index < TWIG_COUNT; index++) {
    const [x, y] = [2 * random() - 1, 2 * random() - 1];
    context.strokeStyle = season === 'winter' && index % 2 === 0 ? '#ffffff' : '#384030';
    context.lineWidth = 0.002 + 0.008 * random();
    context.beginPath();
    context.moveTo(x, y);
    context.lineTo(x + 0.3 * (random() - 0.5), y + 0.3 * (random() - 0.5));
    context.stroke();
  }
  context.fillStyle = '#509050';
  for (let index = 0; season === 'summer' && index < LEAF_COUNT; index++) {
    context.beginPath();
    context.arc(2 * random() - 1, 2 * random() - 1, 0.04 * random(), 0, 2 * Math.PI);
    context.fill();
  }
  context.fillStyle = '#ff0000';
  context.fillRect(-0.02, -1, 0.04, 2);
  return canvas.toBuffer('image/jpeg', 90);
}
