export { ReminderBell } from './components/ReminderBell';
export { ReminderRow } from './components/ReminderRow';
export { RemindTile } from './components/RemindTile';
export { SendReceiptButton } from './components/SendReceiptButton';
export { StatementTile } from './components/StatementTile';
export { REMINDER_TONES } from './model/tones';
export { ReminderQueueScreen } from './screens/ReminderQueueScreen';
export { ReminderScreen } from './screens/ReminderScreen';
