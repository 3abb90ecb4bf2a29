interface Point {
  x: number;
  y: number;
}

interface Branch {
  start: Point;
  end: Point;
  depth: number;
}

const MAX_DEPTH = 5;
const TRUNK_BASE: Point = { x: 50, y: 104 };

/** Returns a repeatable value in [-1, 1]. */
function getJitter(seed: number): number {
  return Math.sin(seed * 12.9898) * Math.cos(seed * 4.1414);
}

function growBranch(
  start: Point,
  angleRad: number,
  length: number,
  depth: number,
  seed: number,
): Branch[] {
  const end = {
    x: start.x + length * Math.sin(angleRad),
    y: start.y - length * Math.cos(angleRad),
  };
  const branch = { start, end, depth };
  if (depth === MAX_DEPTH) {
    return [branch];
  }
  const turnsRad = depth < 2 ? [-0.62, 0.04, 0.6] : [-0.42, 0.42];
  const children = turnsRad.flatMap((turnRad, index) => {
    const childSeed = seed * 3 + index + 1;
    const childAngleRad = angleRad * 0.92 + turnRad + 0.2 * getJitter(childSeed);
    const childLength = length * (0.71 + 0.1 * getJitter(childSeed + 0.5));
    return growBranch(end, childAngleRad, childLength, depth + 1, childSeed);
  });
  return [branch, ...children];
}

/** Returns the branches of one tree in a 100×120 box. */
export function buildBranches(): Branch[] {
  return growBranch(TRUNK_BASE, 0, 27, 0, 1);
}

/** Returns one SVG path of all branches at `depth`. */
export function buildBranchPath(branches: Branch[], depth: number): string {
  return branches
    .filter((branch) => branch.depth === depth)
    .map(({ start, end }) => `M${start.x} ${start.y}L${end.x} ${end.y}`)
    .join('');
}

/** Returns one SVG path of leaf clusters. Each later layer is smaller and nearer the light. */
export function buildFoliagePath(branches: Branch[], layerIndex: number): string {
  return branches
    .filter(({ depth }, index) => depth >= 2 && index % (layerIndex + 2) === 0)
    .map(({ end }, index) => {
      const seed = index + layerIndex * 100;
      const radius = 6.2 - layerIndex * 2 + getJitter(seed);
      const left = end.x + layerIndex + 4 * getJitter(seed + 0.3) - radius;
      const top = end.y + 2 - layerIndex * 2 + 5 * getJitter(seed + 0.7);
      const arc = `a${radius} ${radius} 0 1 0`;
      return `M${left} ${top}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
    })
    .join('');
}
