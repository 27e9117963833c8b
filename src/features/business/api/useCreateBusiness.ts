import { useMutation } from '@tanstack/react-query';

import { hasErrorCode, unwrapResponse, useApi } from '@/shared/api';
import { updatePreferences } from '@/shared/preferences';
import { useSessionActions } from '@/shared/session';

import type { BusinessSetupValues } from '../model/businessForm';

export function useCreateBusiness() {
  const api = useApi();
  const { refreshProfile } = useSessionActions();

  return useMutation({
    async mutationFn(body: BusinessSetupValues) {
      try {
        await unwrapResponse(api.POST('/business', { body }));
      } catch (error) {
        // An earlier attempt created the business, and its response was lost.
        if (!hasErrorCode(error, 'already_member')) throw error;
      }
      await refreshProfile();
      // The language chosen on the sign-in screen would override the one chosen here.
      await updatePreferences({ language: null });
    },
  });
}
