export type { MapPin } from './utils/pinIndex';
export { fitCamera, REGION_ZOOM, WORLD_CAMERA } from './utils/viewport';
