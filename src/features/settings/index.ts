export { DeleteAccountScreen } from './screens/DeleteAccountScreen';
export { RenameScreen } from './screens/RenameScreen';
export { SettingsScreen } from './screens/SettingsScreen';
