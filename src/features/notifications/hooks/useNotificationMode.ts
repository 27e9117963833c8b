import { useCapabilities } from '@/shared/api';

import { useNotificationPermission } from '../api/useNotificationPermission';
import { getNotificationMode, type NotificationMode } from '../model/mode';

export function useNotificationMode(): NotificationMode {
  const { permission } = useNotificationPermission();
  const { data: capabilities } = useCapabilities();
  return getNotificationMode(permission, capabilities);
}
