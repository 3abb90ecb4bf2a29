export * from './services/cloneRecords';
export { insertTree, type NewTree } from './services/insertTree';
export { getTreeSummary, listTreeSummaries, type TreeSummary } from './services/treeSummaries';
export { getDueAt } from './utils/dueRule';
export { treeNameSchema } from './schema';
export { countTrees, listSortedTrees } from './services/treeList';
export {
  deleteTree,
  revokeTreeInvites,
  setReminderInterval,
  setTreePrivacy,
} from './services/treeMutations';
export { canEditTree } from './utils/treePermissions';
export { getTreeOverview } from './services/treeOverview';
