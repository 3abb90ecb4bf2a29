export * from './core';
export { PhotoImage } from './components/PhotoImage';
