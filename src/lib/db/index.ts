export * from './conditions';
export * from './database';
export * from './entities';
export * from './recordWriter';
export * from './rows';
export * from './schema';
