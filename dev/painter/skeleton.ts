import { clamp, createRandom, interpolate, type Random } from './random';
import type { SpeciesTraits } from './species';

/** In tree heights from the foot of the trunk; y is up and z points at the camera. */
export interface Point {
  x: number;
  y: number;
  z: number;
}

export interface Tip extends Point {
  /** From 0 in deep shade to 1 in full sun. */
  light: number;
  /** Shared by the tips of one lobe, in [0, 1), so that lobes turn colour one by one. */
  lobePhase: number;
}

export interface Branch {
  start: Point;
  control: Point;
  end: Point;
  /** The share of all tips that the branch carries at its start and at its end. */
  startLoad: number;
  endLoad: number;
}

export interface Skeleton {
  branches: Branch[];
  tips: Tip[];
}

const TIPS_PER_LOBE = 30;
const TRUNK_NODE_SPACING = 0.045;
const SUN_DIRECTION: Point = { x: -0.6, y: 0.7, z: 0.38 };
const GOLDEN_ANGLE = 2.39996;

function mixPoints(from: Point, to: Point, fraction: number): Point {
  return {
    x: interpolate(from.x, to.x, fraction),
    y: interpolate(from.y, to.y, fraction),
    z: interpolate(from.z, to.z, fraction),
  };
}

function jitterPoint({ x, y, z }: Point, spread: number, random: Random): Point {
  return {
    x: x + random.getJitter(spread),
    y: y + random.getJitter(spread),
    z: z + random.getJitter(spread),
  };
}

function getDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

function getCentroid(points: Point[]): Point {
  return points.reduce((mean, point, index) => mixPoints(mean, point, 1 / (index + 1)));
}

function createLobe(traits: SpeciesTraits, lobeIndex: number, random: Random): Tip[] {
  const { crownProfile, crownBase, lobeCount, lobeRadius, lobeFlatness } = traits;
  const level = ((lobeIndex + 0.5) / lobeCount) ** 1.3;
  const position = level * (crownProfile.length - 1);
  const [lower = 0, upper = 0] = crownProfile.slice(Math.floor(position));
  const crownRadius = interpolate(lower, upper, position % 1);
  const reach = random.getUniform(0.05, 1.1) ** 0.35;
  const angle = lobeIndex * GOLDEN_ANGLE + random.getJitter(0.7);
  const outward = { x: Math.cos(angle) * reach, y: level * 1.5 - 0.6, z: Math.sin(angle) * reach };
  const radius = Math.min(lobeRadius * random.getUniform(0.75, 1.3), crownRadius * 0.5 + 0.008);
  const centerY = interpolate(crownBase, 0.97, level) + random.getJitter(0.02);
  const crownLight = 0.36 + 0.25 * getDotProduct(outward, SUN_DIRECTION) + random.getJitter(0.08);
  const lobePhase = random.getUniform(0, 1);

  return Array.from({ length: TIPS_PER_LOBE }, () => {
    const offset = jitterPoint({ x: 0, y: 0, z: 0 }, 1, random);
    const scale = random.getUniform(0.55, 1.1) / Math.hypot(offset.x, offset.y, offset.z);
    return {
      x: outward.x * crownRadius + offset.x * scale * radius,
      y: centerY + offset.y * scale * radius * lobeFlatness,
      z: outward.z * crownRadius + offset.z * scale * radius,
      light: clamp(crownLight + 0.4 * scale * getDotProduct(offset, SUN_DIRECTION)),
      lobePhase,
    };
  });
}

/** Splits `tips` in two across the direction in which they are widest apart, seen from `origin`. */
function splitTips(tips: Tip[], origin: Point, random: Random): [Tip[], Tip[]] {
  const candidates = Array.from({ length: 4 }, () => {
    const angle = random.getUniform(0, Math.PI);
    const axis = { x: Math.cos(angle), y: random.getJitter(1), z: Math.sin(angle) };
    const entries = tips.map((tip) => {
      const offset = { x: tip.x - origin.x, y: tip.y - origin.y, z: tip.z - origin.z };
      return { tip, key: getDotProduct(offset, axis) / Math.hypot(offset.x, offset.y, offset.z) };
    });
    entries.sort((first, second) => first.key - second.key);
    return { entries, spread: (entries.at(-1)?.key ?? 0) - (entries[0]?.key ?? 0) };
  });
  const widest = candidates.reduce((best, next) => (next.spread > best.spread ? next : best));
  const sortedTips = widest.entries.map(({ tip }) => tip);
  const splitIndex = clamp(
    Math.round(tips.length * random.getUniform(0.25, 0.75)),
    1,
    tips.length - 1,
  );
  return [sortedTips.slice(0, splitIndex), sortedTips.slice(splitIndex)];
}

/** Scatters tips through the crown, then joins them to the trunk by forking towards them. */
export function buildSkeleton(seed: number, traits: SpeciesTraits): Skeleton {
  const random = createRandom(seed, 'skeleton');
  const lobes = Array.from({ length: traits.lobeCount }, (_, index) =>
    createLobe(traits, index, random),
  );
  const tips = lobes.flat();
  const branches: Branch[] = [];

  function growBranch(start: Point, parentStart: Point, targets: Tip[]): void {
    const centroid = getCentroid(targets);
    const fraction = targets.length === 1 ? 1 : random.getUniform(0.26, 0.42);
    const length =
      fraction * Math.hypot(centroid.x - start.x, centroid.y - start.y, centroid.z - start.z);
    const spread = length * traits.crookedness * 1.5;
    const end = jitterPoint(mixPoints(start, centroid, fraction), spread, random);
    const midpoint = mixPoints(
      mixPoints(start, end, 0.55),
      mixPoints(parentStart, start, 1.5),
      0.25,
    );
    const load = targets.length / tips.length;
    branches.push({
      start,
      control: jitterPoint(midpoint, spread, random),
      end,
      startLoad: load,
      endLoad: load * 0.72,
    });
    if (targets.length > 1) {
      splitTips(targets, end, random).forEach((half) => growBranch(end, start, half));
    }
  }

  const [lowestFork, highestFork] = traits.forkRange;
  const nodeCount = Math.ceil(highestFork / TRUNK_NODE_SPACING);
  const tipsByNode = Array.from({ length: nodeCount }, (): Tip[] => []);
  for (const lobe of lobes) {
    const { x, y, z } = getCentroid(lobe);
    const forkHeight = clamp(y - traits.branchSlope * Math.hypot(x, z), lowestFork, highestFork);
    tipsByNode[Math.ceil((forkHeight / highestFork) * nodeCount) - 1]?.push(...lobe);
  }

  let start: Point = { x: 0, y: 0, z: 0 };
  let load = 1;
  // The foot of the trunk flares into the roots.
  let startLoad = 2.4;
  for (const [index, targets] of tipsByNode.entries()) {
    const x = start.x + random.getJitter(traits.crookedness * 0.05);
    const end = { x, y: (highestFork * (index + 1)) / nodeCount, z: 0 };
    const endLoad = load * (1 + 0.3 / (index + 1) ** 2) - (0.5 * targets.length) / tips.length;
    branches.push({ start, control: mixPoints(start, end, 0.5), end, startLoad, endLoad });
    if (targets.length > 0) {
      splitTips(targets, end, random).forEach((half) => growBranch(end, start, half));
    }
    load -= targets.length / tips.length;
    start = end;
    startLoad = endLoad;
  }
  return { branches, tips };
}
