import { formatColor, mixRamps, type Ramp, sampleRamp } from './color';
import { paintBranches, TWIG_BARK } from './paintBranches';
import { getBranchWidth, getTreeScale, MAX_TREE_HEIGHT, projectPoint } from './projection';
import { createRandom, interpolate, type Random, smoothStep } from './random';
import { addLeafShape, type Scene, TRUNK_FOOT_Y } from './scene';
import { SNOW, SPRING_LEAVES } from './season';
import type { Skeleton, Tip } from './skeleton';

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
