export { AccountBanner } from './components/AccountBanner';
export { AccountCard } from './components/AccountCard';
export { useDiaryHandover } from './hooks/useDiaryHandover';
export { AccountScreen } from './screens/AccountScreen';
export { DeleteAccountScreen } from './screens/DeleteAccountScreen';
export { SignInScreen } from './screens/SignInScreen';
