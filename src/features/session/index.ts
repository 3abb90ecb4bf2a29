export * from './core';
export { useSession } from './hooks/useSession';
