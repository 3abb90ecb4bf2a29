export { FeedScreen } from './screens/FeedScreen';
export { FollowsScreen } from './screens/FollowsScreen';
export { PersonScreen } from './screens/PersonScreen';
export { ShareScreen } from './screens/ShareScreen';
export { StoryCompareScreen } from './screens/StoryCompareScreen';
export { StoryPhotoScreen } from './screens/StoryPhotoScreen';
export { StoryScreen } from './screens/StoryScreen';
export { getPrivacyMenuAction, shareAction } from './treeActions';
