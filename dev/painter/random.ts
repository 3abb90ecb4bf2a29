export interface Random {
  /** Returns a uniform value in [min, max). */
  getUniform(min: number, max: number): number;
  /** Returns a bell-shaped value in (-spread, spread). */
  getJitter(spread: number): number;
}

/** A Mulberry32 sequence, seeded with the FNV-1a hash of `keys`. */
export function createRandom(...keys: (string | number)[]): Random {
  let state = 2166136261;
  for (const character of keys.join('/')) {
    state = Math.imul(state ^ character.charCodeAt(0), 16777619);
  }

  function getNext(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  return {
    getUniform: (min, max) => min + getNext() * (max - min),
    getJitter: (spread) => (getNext() - getNext()) * spread,
  };
}

export function clamp(value: number, min = 0, max = 1): number {
  return Math.min(max, Math.max(min, value));
}

export function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function smoothStep(from: number, to: number, value: number): number {
  const fraction = clamp((value - from) / (to - from));
  return fraction * fraction * (3 - 2 * fraction);
}

const LATTICE_SIZE = 64;

/** Returns fractal value noise in [0, 1]. */
export function createNoise(random: Random, octaveCount: number): (x: number, y: number) => number {
  const lattice = Float32Array.from({ length: LATTICE_SIZE ** 2 }, () => random.getUniform(0, 1));

  function getValue(column: number, row: number): number {
    return lattice[(row & (LATTICE_SIZE - 1)) * LATTICE_SIZE + (column & (LATTICE_SIZE - 1))] ?? 0;
  }

  function sampleOctave(x: number, y: number): number {
    const column = Math.floor(x);
    const row = Math.floor(y);
    const fractionX = smoothStep(0, 1, x - column);
    return interpolate(
      interpolate(getValue(column, row), getValue(column + 1, row), fractionX),
      interpolate(getValue(column, row + 1), getValue(column + 1, row + 1), fractionX),
      smoothStep(0, 1, y - row),
    );
  }

  return (x, y) => {
    let sum = 0;
    for (let frequency = 1; frequency < 1 << octaveCount; frequency *= 2) {
      sum += sampleOctave((x + 7.3) * frequency, (y + 3.1) * frequency) / frequency;
    }
    return sum / (2 - 2 / (1 << octaveCount));
  };
}
