import { formatColor, mixRamps, type Ramp, sampleRamp } from './color';
import { createRandom, interpolate, type Random, smoothStep } from './random';
import { addLeafShape, type Scene, TRUNK_FOOT_Y } from './scene';
import { SNOW, SPRING_LEAVES } from './season';
import type { Branch, Point, Skeleton, Tip } from './skeleton';

const MAX_TREE_HEIGHT = 880;
const MAX_CROWN_RADIUS = 370;
const MIN_TAPERED_WIDTH = 6;
const TWIG_BARK: Ramp = [0x241a17, 0x46352d, 0x756052];

/** Returns the scene units in one tree height. */
export function getTreeScale({ traits, growth }: Scene): number {
  const fullScale = Math.min(MAX_TREE_HEIGHT, MAX_CROWN_RADIUS / Math.max(...traits.crownProfile));
  return fullScale * interpolate(0.55, 1, growth);
}

function projectPoint(scene: Scene, { x, y }: Point): [number, number] {
  const scale = getTreeScale(scene);
  return [x * scale * interpolate(0.75, 1, scene.growth), TRUNK_FOOT_Y - y * scale * 1.04];
}

function getBranchWidth(scene: Scene, load: number): number {
  const trunkWidth =
    scene.traits.trunkWidth * getTreeScale(scene) * interpolate(0.5, 1, scene.growth);
  return Math.max(0.6, trunkWidth * load ** 0.54);
}

/** Strokes a tapered copy of the branch, narrowed and shifted by fractions of its width. */
function strokeBranch(
  scene: Scene,
  branch: Branch,
  narrowing: number,
  shiftX: number,
  shiftY: number,
): void {
  const { context } = scene;
  const [startX, startY] = projectPoint(scene, branch.start);
  const [controlX, controlY] = projectPoint(scene, branch.control);
  const [endX, endY] = projectPoint(scene, branch.end);
  const startWidth = getBranchWidth(scene, branch.startLoad);
  const endWidth = getBranchWidth(scene, branch.endLoad);
  if (startWidth < MIN_TAPERED_WIDTH) {
    const [offsetX, offsetY] = [startWidth * shiftX, startWidth * shiftY];
    context.lineWidth = startWidth * narrowing;
    context.beginPath();
    context.moveTo(startX + offsetX, startY + offsetY);
    context.quadraticCurveTo(
      controlX + offsetX,
      controlY + offsetY,
      endX + offsetX,
      endY + offsetY,
    );
    context.stroke();
    return;
  }
  const stepCount = 8;
  let [x, y] = [startX, startY];
  for (let step = 1; step <= stepCount; step += 1) {
    const fraction = step / stepCount;
    const width = interpolate(startWidth, endWidth, Math.sqrt(fraction));
    context.lineWidth = width * narrowing;
    context.beginPath();
    context.moveTo(x + width * shiftX, y + width * shiftY);
    x = interpolate(
      interpolate(startX, controlX, fraction),
      interpolate(controlX, endX, fraction),
      fraction,
    );
    y = interpolate(
      interpolate(startY, controlY, fraction),
      interpolate(controlY, endY, fraction),
      fraction,
    );
    context.lineTo(x + width * shiftX, y + width * shiftY);
    context.stroke();
  }
}

function paintBarkMarks(scene: Scene, branch: Branch, random: Random): void {
  const { context, traits } = scene;
  const [startX, startY] = projectPoint(scene, branch.start);
  const [endX, endY] = projectPoint(scene, branch.end);
  const width = getBranchWidth(scene, branch.endLoad);
  // Pale bark has dark rings, and dark bark has furrows along the grain.
  const isPale = traits.bark[1] > 0x800000;
  const rotation = Math.atan2(endY - startY, endX - startX) + (isPale ? Math.PI / 2 : 0);
  for (let index = 0; index < width * (isPale ? 0.4 : 2); index += 1) {
    const fraction = random.getUniform(0, 1);
    const x = interpolate(startX, endX, fraction) + random.getUniform(-0.36, 0.36) * width;
    const color = isPale ? TWIG_BARK[0] : traits.bark[index % 2 === 0 ? 0 : 2];
    context.fillStyle = formatColor(color, isPale ? 0.8 : 0.3);
    context.beginPath();
    addLeafShape(
      context,
      x,
      interpolate(startY, endY, fraction),
      width * random.getUniform(0.08, 0.26),
      0.9,
      rotation,
    );
    context.fill();
  }
}

function paintBranches(scene: Scene, branches: Branch[]): void {
  const { context, traits, season } = scene;
  const thickBranches = branches.filter((branch) => getBranchWidth(scene, branch.startLoad) > 2.2);
  context.lineCap = 'round';
  if (season.hasSnow) {
    context.strokeStyle = formatColor(SNOW[2]);
    thickBranches.forEach((branch) => strokeBranch(scene, branch, 0.85, 0, -0.5));
  }
  context.strokeStyle = formatColor(TWIG_BARK[1], 0.9);
  branches.forEach((branch) => strokeBranch(scene, branch, 1, 0, 0));
  // Narrower and brighter copies towards the sun make each limb look round.
  for (const light of [0.1, 0.3, 0.5, 0.68, 0.85]) {
    context.strokeStyle = formatColor(
      sampleRamp(traits.bark, light * (1 - season.leafAmount * 0.25)),
    );
    thickBranches.forEach((branch) =>
      strokeBranch(scene, branch, 1.1 - light, (0.1 - light) * 0.4, 0),
    );
  }
  const random = createRandom(scene.seed, 'bark');
  thickBranches
    .filter((branch) => branch.endLoad > 0.15)
    .forEach((branch) => paintBarkMarks(scene, branch, random));
}

/** Returns `null` for a bare tip. `threshold` decides how early the tip gains or loses its leaves. */
function getFoliageRamp({ traits, season }: Scene, tip: Tip, threshold: number): Ramp | null {
  if (traits.blossom !== null && threshold < season.blossomAmount) {
    return traits.blossom;
  }
  if (threshold >= season.leafAmount) {
    return null;
  }
  if (season.hasSnow && threshold < tip.light - 0.12) {
    return SNOW;
  }
  const green = mixRamps(
    traits.summer,
    SPRING_LEAVES,
    season.springAmount * 0.8 + tip.lobePhase * 0.12,
  );
  const turn = smoothStep(
    0,
    0.6,
    season.autumnAmount * 1.5 - tip.lobePhase * 0.6 - threshold * 0.3,
  );
  return mixRamps(green, traits.autumn ?? green, turn);
}

function paintTip(scene: Scene, tip: Tip, random: Random): void {
  const { context, traits, season } = scene;
  const scale = getTreeScale(scene);
  const [tipX, tipY] = projectPoint(scene, tip);
  const droop = Math.min(traits.droop * random.getUniform(0.3, 1.5), tip.y - 0.08) * scale;
  const sway = (tip.x * 0.3 + random.getJitter(0.08)) * droop;
  const spread = scale * Math.min(0.026, traits.lobeRadius * 0.4) * (traits.droop > 0.1 ? 0.3 : 1);
  const ramp = getFoliageRamp(scene, tip, random.getUniform(0, 1));

  if (ramp === null) {
    context.strokeStyle = formatColor(
      season.hasSnow && tip.light > 0.55 ? SNOW[2] : TWIG_BARK[1],
      0.55,
    );
    context.lineWidth = 0.6;
    context.beginPath();
    for (let index = 0; index < (droop > 0 ? 1 : 3); index += 1) {
      const x = tipX + sway + (tip.x * 2 + random.getJitter(1)) * spread * 0.7;
      context.moveTo(tipX, tipY);
      context.quadraticCurveTo(
        x,
        tipY,
        x,
        tipY + droop + (random.getJitter(1) - 0.4) * spread * 0.7,
      );
    }
    context.stroke();
    return;
  }

  const leafLength = interpolate(2.7, 4, scene.growth) * (droop > 0 ? 1.1 : 1);
  const leafCount = interpolate(2, 6, scene.growth) + droop / 32;
  for (const lightOffset of [-0.13, 0.02, 0.17]) {
    context.fillStyle = formatColor(
      sampleRamp(ramp, tip.light + Math.min(0, tip.z * 0.4) + lightOffset + random.getJitter(0.08)),
    );
    context.beginPath();
    for (let index = 0; index < leafCount; index += 1) {
      const fraction = random.getUniform(0, 1);
      const x = tipX + sway * Math.sqrt(fraction) + random.getJitter(spread) - lightOffset * spread;
      const y =
        tipY + droop * fraction + random.getJitter(spread * 0.75) - lightOffset * spread * 1.5;
      const length = leafLength * random.getUniform(0.65, 1.25);
      const rotation =
        droop > 0 ? Math.PI / 2 - tip.x * 2 + random.getJitter(0.7) : random.getJitter(1.8);
      addLeafShape(context, x, y, length, length * (droop > 0 ? 0.36 : 0.58), rotation);
    }
    context.fill();
  }
}

/** Casts the crown's dappled shadow away from the sun. */
export function paintShadow(scene: Scene, { tips }: Skeleton): void {
  const { context, season } = scene;
  const scale = getTreeScale(scene);
  const density = Math.max(season.leafAmount, season.blossomAmount, 0.22);
  const color = season.hasSnow ? 0x41609c : 0x0a1f14;
  // Overlaps within one path do not add up, which bounds the shadow's darkness.
  const layerCount = 6;
  context.fillStyle = formatColor(color, 0.12 * density);
  for (let layer = 0; layer < layerCount; layer += 1) {
    context.beginPath();
    for (const tip of tips.filter((_, index) => index % (layerCount * 2) === layer)) {
      const x = projectPoint(scene, tip)[0] + tip.y * scale * 0.18;
      addLeafShape(context, x, TRUNK_FOOT_Y + tip.z * scale * 0.11, scale * 0.05, scale * 0.008);
    }
    context.fill();
  }
  const trunkWidth = getBranchWidth(scene, 1);
  context.fillStyle = formatColor(color, 0.12);
  for (const reach of [1.2, 2, 3.2]) {
    context.beginPath();
    addLeafShape(
      context,
      trunkWidth * (reach - 1),
      TRUNK_FOOT_Y,
      trunkWidth * reach,
      3 + trunkWidth * 0.1,
    );
    context.fill();
  }
}

/** Hides the edge between trunk and ground with grass or drifted snow. */
function paintTrunkFoot(scene: Scene): void {
  const { context, seed, season } = scene;
  const random = createRandom(seed, 'foot');
  const trunkWidth = getBranchWidth(scene, 1);
  for (let index = 0; index < 40 + trunkWidth * 3; index += 1) {
    const light = season.hasSnow ? random.getUniform(0.1, 0.4) : random.getUniform(-0.1, 0.3);
    const rotation = season.hasSnow ? 0 : Math.PI / 2 + random.getJitter(0.7);
    context.fillStyle = formatColor(sampleRamp(season.ground, light));
    context.beginPath();
    addLeafShape(
      context,
      random.getJitter(trunkWidth * 1.3 + 8),
      TRUNK_FOOT_Y + 1 + random.getJitter(4),
      random.getUniform(3, 8),
      season.hasSnow ? 2 : 0.9,
      rotation,
    );
    context.fill();
  }
}

export function paintTree(scene: Scene, { branches, tips }: Skeleton): void {
  const { context, seed } = scene;
  const tipsFromBack = [...tips].sort((first, second) => first.z - second.z);
  const frontIndex = Math.round(tips.length * 0.42);

  context.save();
  // The ground cuts off the rounded foot of the trunk.
  context.beginPath();
  context.rect(
    -MAX_TREE_HEIGHT,
    -MAX_TREE_HEIGHT,
    MAX_TREE_HEIGHT * 2,
    MAX_TREE_HEIGHT + TRUNK_FOOT_Y + 2,
  );
  context.clip();
  tipsFromBack.forEach((tip, index) => {
    if (index === frontIndex) {
      paintBranches(scene, branches);
    }
    paintTip(scene, tip, createRandom(seed, index));
  });
  context.restore();
  paintTrunkFoot(scene);
}
