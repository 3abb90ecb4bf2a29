import { interpolate } from './random';
import { type Scene, TRUNK_FOOT_Y } from './scene';
import type { Point } from './skeleton';

export const MAX_TREE_HEIGHT = 880;
const MAX_CROWN_RADIUS = 370;

/** Returns the scene units in one tree height. */
export function getTreeScale({ traits, growth }: Scene): number {
  const fullScale = Math.min(MAX_TREE_HEIGHT, MAX_CROWN_RADIUS / Math.max(...traits.crownProfile));
  return fullScale * interpolate(0.55, 1, growth);
}

export function projectPoint(scene: Scene, { x, y }: Point): [number, number] {
  const scale = getTreeScale(scene);
  return [x * scale * interpolate(0.75, 1, scene.growth), TRUNK_FOOT_Y - y * scale * 1.04];
}

export function getBranchWidth(scene: Scene, load: number): number {
  const trunkWidth =
    scene.traits.trunkWidth * getTreeScale(scene) * interpolate(0.5, 1, scene.growth);
  return Math.max(0.6, trunkWidth * load ** 0.54);
}
