export { ReminderBell } from './components/ReminderBell';
export { RemindTile } from './components/RemindTile';
export { SendReceiptButton } from './components/SendReceiptButton';
export { StatementTile } from './components/StatementTile';
export { ReminderQueueScreen } from './screens/ReminderQueueScreen';
export { ReminderScreen } from './screens/ReminderScreen';
