export type { MapPin } from './utils/pinIndex';
export { fitCamera, WORLD_CAMERA } from './utils/viewport';
