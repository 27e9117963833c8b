export { useNotificationPermission } from './api/useNotificationPermission';
export { ChequeNotifications } from './components/ChequeNotifications';
export { NotificationBanner } from './components/NotificationBanner';
export { NotificationSettingsRow } from './components/NotificationSettingsRow';
export { useNotificationCleanup } from './hooks/useNotificationCleanup';
export { updateScheduleInBackground } from './updateScheduleInBackground';
