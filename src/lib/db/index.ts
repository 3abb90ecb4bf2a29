export * from './conditions';
export * from './database';
export * from './entities';
export { NewerDatabaseError } from './migrate';
export * from './recordWriter';
export * from './rows';
export * from './schema';
