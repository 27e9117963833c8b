import { useMutation } from '@tanstack/react-query';

import { unwrapRecord, useApi } from '@/shared/api';
import { useBusiness, useSessionActions } from '@/shared/session';

export function useSubmitReceipt() {
  const api = useApi();
  const { id } = useBusiness();
  const { amendProfile } = useSessionActions();

  return useMutation({
    async mutationFn(receipt: string) {
      const body = { receipt };
      const business = await unwrapRecord(api.POST('/subscription/receipts', { body }), id);
      await amendProfile({ business });
      return business;
    },
  });
}
