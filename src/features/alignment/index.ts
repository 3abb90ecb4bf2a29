export * from './core';
export { AlignedPhoto } from './components/AlignedPhoto';
