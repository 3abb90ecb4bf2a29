export { SettingsButton } from './components/SettingsButton';
export { CreditsScreen } from './screens/CreditsScreen';
export { SettingsScreen } from './screens/SettingsScreen';
