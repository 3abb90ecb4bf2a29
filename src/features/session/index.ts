export { UserAvatar } from './components/UserAvatar';
export * from './core';
export { useSession } from './hooks/useSession';
