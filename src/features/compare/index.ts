export { CompareScreen } from './screens/CompareScreen';
export { ThenAndNowScreen } from './screens/ThenAndNowScreen';
export { COMPARE_ACTIONS } from './treeActions';
