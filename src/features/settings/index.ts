export { DeleteAccountScreen } from './screens/DeleteAccountScreen';
export { PaymentInstructionsScreen } from './screens/PaymentInstructionsScreen';
export { RenameScreen } from './screens/RenameScreen';
export { SettingsScreen } from './screens/SettingsScreen';
