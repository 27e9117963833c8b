export { useExportWorkbook } from './api/useExportWorkbook';
export { BackupScreen } from './screens/BackupScreen';
