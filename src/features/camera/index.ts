export { NewTreeCameraScreen } from './screens/NewTreeCameraScreen';
export { RevisitScreen } from './screens/RevisitScreen';
