export { listPendingCovers } from './services/pendingCovers';
export { canAlignVisit } from './utils/canAlignVisit';
export { type CropLayout, getCropLayout, getPlacement } from './utils/cropLayout';
