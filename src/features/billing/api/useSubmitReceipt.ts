import { useMutation } from '@tanstack/react-query';

import { unwrapResponse, useApi } from '@/shared/api';
import { useSessionActions } from '@/shared/session';

export function useSubmitReceipt() {
  const api = useApi();
  const { amendProfile } = useSessionActions();

  return useMutation({
    async mutationFn(receipt: string) {
      const body = { receipt };
      const business = await unwrapResponse(api.POST('/subscription/receipts', { body }));
      await amendProfile({ business });
      return business;
    },
  });
}
