export { BackupSettingsRow } from './components/BackupSettingsRow';
export { ExportCard } from './components/ExportCard';
export { BackupScreen } from './screens/BackupScreen';
