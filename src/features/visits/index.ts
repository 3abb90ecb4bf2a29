export * from './core';
export { GrowthRingsCard } from './components/GrowthRingsCard';
export { TimelineRow } from './components/TimelineRow';
export { type GetVisitMenuActions, useVisitMenu } from './hooks/useVisitMenu';
