import { useCapabilities } from '@/shared/api';

import { useNotificationPermission } from '../api/useNotificationPermission';

/** Returns the one way in which this device is notified. `unknown` must change nothing. */
export function useNotificationMode(): 'push' | 'local' | 'off' | 'unknown' {
  const { permission } = useNotificationPermission();
  const { data: capabilities } = useCapabilities();

  if (!permission || !capabilities) return 'unknown';
  if (permission !== 'granted') return 'off';
  return capabilities.services.includes('push') ? 'push' : 'local';
}
