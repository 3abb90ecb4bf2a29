export * from './core';
export { DraftBanner } from './components/DraftBanner';
export { DueBadge } from './components/DueBadge';
export { MissingTreeView } from './components/MissingTreeView';
export type { TreeAction } from './components/treePageSlots';
export { useTreeSummary } from './hooks/useTreeSummary';
export { TreeListScreen } from './screens/TreeListScreen';
export { TreeScreen } from './screens/TreeScreen';
