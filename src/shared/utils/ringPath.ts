const POINT_COUNT = 120;

/** Returns the radius of an uneven growth ring at `angleRad`. Neighbouring rings never cross. */
export function getRingRadius(meanRadius: number, ringIndex: number, angleRad: number): number {
  const deviation =
    0.03 * Math.sin(3 * angleRad + 0.6 + ringIndex * 0.35) +
    0.018 * Math.sin(2 * angleRad + 2.1 - ringIndex * 0.5) +
    0.008 * Math.sin(5 * angleRad + ringIndex);
  return meanRadius * (1 + deviation);
}

/** Returns the SVG path of an uneven growth ring around the origin. */
export function buildRingPath(meanRadius: number, ringIndex: number): string {
  const points = Array.from({ length: POINT_COUNT }, (_, pointIndex) => {
    const angleRad = (2 * Math.PI * pointIndex) / POINT_COUNT;
    const radius = getRingRadius(meanRadius, ringIndex, angleRad);
    return `${(radius * Math.cos(angleRad)).toFixed(2)} ${(radius * Math.sin(angleRad)).toFixed(2)}`;
  });
  return `M${points.join('L')}Z`;
}
