import type { ResponseBody } from '@/shared/api';
import type { NotificationPermission } from '@/shared/services';

/** The one way in which this device is notified. `unknown` must change nothing. */
export type NotificationMode = 'push' | 'local' | 'off' | 'unknown';

export function getNotificationMode(
  permission: NotificationPermission | undefined,
  capabilities: ResponseBody<'/capabilities'> | undefined,
): NotificationMode {
  if (!permission || !capabilities) return 'unknown';
  if (permission !== 'granted') return 'off';
  return capabilities.services.includes('push') ? 'push' : 'local';
}
