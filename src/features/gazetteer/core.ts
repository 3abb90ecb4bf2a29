export { findNearestTown, listTowns } from './services/towns';
export type { Town } from './utils/townCells';
