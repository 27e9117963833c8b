import { useQuery } from '@tanstack/react-query';

import { unwrapResponse, useApi } from '@/shared/api';
import { useLanguage } from '@/shared/i18n';
import { useServices } from '@/shared/services';

import { useNotificationMode } from '../hooks/useNotificationMode';

/**
 * Registers this device for pushes. As a query, the idempotent request repeats on reconnection
 * and on each return to the foreground, which also delivers a token that the platform replaced.
 */
export function useDeviceRegistration() {
  const api = useApi();
  const { push } = useServices();
  const language = useLanguage();

  return useQuery({
    queryKey: ['deviceRegistration', language],
    async queryFn() {
      const body = { ...(await push.register()), language };
      await unwrapResponse(api.PUT('/devices', { body }));
      return body;
    },
    enabled: useNotificationMode() === 'push',
  });
}
