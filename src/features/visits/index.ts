export * from './core';
export { GrowthRingsCard } from './components/GrowthRingsCard';
export { TimelineRow } from './components/TimelineRow';
export { type GetVisitMenuActions, useVisitMenu } from './hooks/useVisitMenu';
export { LocalTimePicker } from './components/LocalTimePicker';
export { OwnVisitBoundary } from './components/OwnVisitBoundary';
export { EditVisitScreen } from './screens/EditVisitScreen';
export { PhotoViewerScreen } from './screens/PhotoViewerScreen';
