export { SettingsButton } from './components/SettingsButton';
export { CreditsScreen } from './screens/CreditsScreen';
export { LicensesScreen } from './screens/LicensesScreen';
export { SettingsScreen } from './screens/SettingsScreen';
