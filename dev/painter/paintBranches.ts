import { formatColor, type Ramp, sampleRamp } from './color';
import { getBranchWidth, projectPoint } from './projection';
import { createRandom, interpolate, type Random } from './random';
import { addLeafShape, type Scene } from './scene';
import { SNOW } from './season';
import type { Branch } from './skeleton';

const MIN_TAPERED_WIDTH = 6;
export const TWIG_BARK: Ramp = [0x241a17, 0x46352d, 0x756052];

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

export function paintBranches(scene: Scene, branches: Branch[]): void {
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
