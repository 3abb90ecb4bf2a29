export * from './core';
export { useAutomaticSync } from './hooks/useAutomaticSync';
