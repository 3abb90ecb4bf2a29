export { TreeMapScreen } from './screens/TreeMapScreen';
