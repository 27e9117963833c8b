import type { ResponseBody } from '@/shared/api';
import type { NotificationPermission } from '@/shared/services';

/** How this device is notified. While it is `unknown`, nothing is scheduled or cancelled. */
export type NotificationMode = 'push' | 'local' | 'off' | 'unknown';

export function getNotificationMode(
  permission: NotificationPermission | undefined,
  capabilities: ResponseBody<'/capabilities'> | undefined,
): NotificationMode {
  if (!permission || !capabilities) return 'unknown';
  if (permission !== 'granted') return 'off';
  return capabilities.services.includes('push') ? 'push' : 'local';
}
