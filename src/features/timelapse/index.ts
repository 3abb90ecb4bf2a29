export { TimelapseScreen } from './screens/TimelapseScreen';
export { timelapseAction } from './timelapseAction';
