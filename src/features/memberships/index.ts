export { FormerTreeGroup } from './components/FormerTreeGroup';
export { HandOverOffer } from './components/HandOverOffer';
export { SharedTreeGroup } from './components/SharedTreeGroup';
export { TreeKeepers } from './components/TreeKeepers';
export { inviteAction } from './inviteAction';
export { HandOverScreen } from './screens/HandOverScreen';
export { InviteScreen } from './screens/InviteScreen';
export { JoinScreen } from './screens/JoinScreen';
