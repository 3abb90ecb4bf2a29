export * from './core';
export { PhotoImage } from './components/PhotoImage';
export { OrphanedFileCleanup } from './components/OrphanedFileCleanup';
