export { rebuildSchedule } from './services/rebuildSchedule';
