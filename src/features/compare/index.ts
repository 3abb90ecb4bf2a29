export { CompareScreen } from './screens/CompareScreen';
export { ThenAndNowScreen } from './screens/ThenAndNowScreen';
export { COMPARE_ACTIONS } from './treeActions';
export { PairComparison } from './components/PairComparison';
export { type PairIds, resolveVisitPair } from './utils/visitPair';
