export * from './services/cloneRecords';
export { insertTree, type NewTree } from './services/insertTree';
export { getTreeSummary, listTreeSummaries, type TreeSummary } from './services/treeSummaries';
export { getDueAt } from './utils/dueRule';
