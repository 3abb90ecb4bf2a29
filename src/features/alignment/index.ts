export * from './core';
export { AlignedPhoto } from './components/AlignedPhoto';
export { useAlignmentMenuActions } from './hooks/useAlignmentMenuActions';
export { useBackgroundAlignment } from './hooks/useBackgroundAlignment';
export { AlignScreen } from './screens/AlignScreen';
