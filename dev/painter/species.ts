import type { Ramp } from './color';

export const TREE_SPECIES = [
  'oak',
  'cherry',
  'maple',
  'birch',
  'ginkgo',
  'willow',
  'pine',
  'poplar',
] as const;

export type TreeSpecies = (typeof TREE_SPECIES)[number];

/** Lengths are fractions of the tree's height. */
export interface SpeciesTraits {
  /** The crown's radius at evenly spaced heights, from `crownBase` to the top. */
  crownProfile: number[];
  crownBase: number;
  /** The heights of the lowest branch and of the trunk's last fork. */
  forkRange: [number, number];
  /** The rise of a main branch for each unit of its reach. */
  branchSlope: number;
  trunkWidth: number;
  crookedness: number;
  /** A lobe is a cluster of twigs. */
  lobeCount: number;
  lobeRadius: number;
  lobeFlatness: number;
  /** The length of the twigs that hang from each tip. */
  droop: number;
  bark: Ramp;
  summer: Ramp;
  /** `null` for an evergreen. */
  autumn: Ramp | null;
  blossom: Ramp | null;
}

const BROWN_BARK: Ramp = [0x1f1812, 0x45372a, 0x8a755a];
const GOLD_LEAVES: Ramp = [0x6e4a0c, 0xdca51c, 0xffe978];

const OAK: SpeciesTraits = {
  crownProfile: [0.4, 0.5, 0.48, 0.41, 0.3, 0.1],
  crownBase: 0.27,
  forkRange: [0.19, 0.4],
  branchSlope: 0.5,
  trunkWidth: 0.075,
  crookedness: 0.2,
  lobeCount: 84,
  lobeRadius: 0.082,
  lobeFlatness: 0.62,
  droop: 0,
  bark: BROWN_BARK,
  summer: [0x0c2113, 0x39661f, 0xa9c653],
  autumn: [0x3a1f0b, 0xa5601a, 0xf2bd55],
  blossom: null,
};

export const SPECIES_TRAITS: Record<TreeSpecies, SpeciesTraits> = {
  oak: OAK,
  cherry: {
    ...OAK,
    crownProfile: [0.36, 0.54, 0.53, 0.43, 0.3, 0.1],
    crownBase: 0.33,
    forkRange: [0.2, 0.28],
    trunkWidth: 0.058,
    lobeCount: 76,
    lobeFlatness: 0.5,
    bark: [0x1b1213, 0x3d2a27, 0x7d5f52],
    summer: [0x11291a, 0x45772c, 0xb2d068],
    autumn: [0x51190e, 0xcc5a24, 0xffbb62],
    blossom: [0x9c5f7c, 0xeeb1c6, 0xfff3f6],
  },
  maple: {
    ...OAK,
    crownProfile: [0.26, 0.39, 0.4, 0.35, 0.25, 0.07],
    crownBase: 0.21,
    forkRange: [0.17, 0.5],
    branchSlope: 0.9,
    trunkWidth: 0.046,
    crookedness: 0.1,
    lobeCount: 92,
    lobeRadius: 0.07,
    lobeFlatness: 0.75,
    summer: [0x0e2715, 0x3f7a26, 0xb4d65c],
    autumn: [0x480c0c, 0xc9301a, 0xff9e3d],
  },
  birch: {
    ...OAK,
    crownProfile: [0.2, 0.26, 0.24, 0.19, 0.12, 0.02],
    crownBase: 0.36,
    forkRange: [0.26, 0.88],
    branchSlope: 1.1,
    trunkWidth: 0.03,
    crookedness: 0.1,
    lobeCount: 44,
    lobeRadius: 0.058,
    lobeFlatness: 0.9,
    droop: 0.07,
    bark: [0x6f6c68, 0xcfcbc0, 0xfffdf4],
    summer: [0x1c3a18, 0x5d8f2e, 0xcbe070],
    autumn: GOLD_LEAVES,
  },
  ginkgo: {
    ...OAK,
    crownProfile: [0.3, 0.35, 0.29, 0.21, 0.13, 0.02],
    crownBase: 0.22,
    forkRange: [0.16, 0.85],
    branchSlope: 0.65,
    trunkWidth: 0.044,
    crookedness: 0.07,
    lobeCount: 96,
    lobeRadius: 0.058,
    summer: [0x16341a, 0x54892d, 0xc0dc68],
    autumn: [0x8a5c08, 0xf0bc14, 0xfff08a],
  },
  willow: {
    ...OAK,
    crownProfile: [0.46, 0.46, 0.4, 0.29, 0.1],
    crownBase: 0.48,
    forkRange: [0.2, 0.32],
    lobeCount: 44,
    droop: 0.34,
    summer: [0x19341b, 0x648c38, 0xd3e28a],
    autumn: [0x4d4a14, 0xb5a52e, 0xf7e784],
  },
  pine: {
    ...OAK,
    crownProfile: [0.3, 0.26, 0.19, 0.125, 0.06, 0],
    crownBase: 0.13,
    forkRange: [0.13, 0.99],
    branchSlope: -0.15,
    trunkWidth: 0.04,
    crookedness: 0.03,
    lobeCount: 170,
    lobeRadius: 0.05,
    lobeFlatness: 0.25,
    droop: 0.016,
    bark: [0x21140e, 0x4d3021, 0x94684a],
    summer: [0x061612, 0x1e4a30, 0x7aa65a],
    autumn: null,
  },
  poplar: {
    ...OAK,
    crownProfile: [0.08, 0.125, 0.13, 0.11, 0.075, 0.01],
    crownBase: 0.15,
    forkRange: [0.08, 0.85],
    branchSlope: 2.4,
    trunkWidth: 0.034,
    crookedness: 0.05,
    lobeCount: 70,
    lobeRadius: 0.038,
    lobeFlatness: 1.9,
    autumn: GOLD_LEAVES,
  },
};
