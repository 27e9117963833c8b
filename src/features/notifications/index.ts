export { useNotificationPermission } from './api/useNotificationPermission';
export { ChequeNotifications } from './components/ChequeNotifications';
export { NotificationBanner } from './components/NotificationBanner';
export { useNotificationCleanup } from './hooks/useNotificationCleanup';
export { updateScheduleInBackground } from './updateScheduleInBackground';
