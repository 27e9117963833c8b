import { useMutation } from '@tanstack/react-query';

import { unwrapResponse, useApi, type Schemas } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { useSessionActions } from '@/shared/session';

export function useUpdateBusiness() {
  const api = useApi();
  const { refreshProfile } = useSessionActions();

  return useMutation({
    async mutationFn(body: Schemas['BusinessUpdate']) {
      await unwrapResponse(api.PATCH('/business', { body }));
      await refreshProfile();
    },
  });
}

export function useRenameMember() {
  const api = useApi();
  const { refreshProfile } = useSessionActions();

  return useMutation({
    async mutationFn({ name }: { name: string }) {
      await unwrapResponse(api.PATCH('/me', { body: { displayName: name } }));
      await refreshProfile();
    },
  });
}

export function useDeleteAccount() {
  const api = useApi();
  const { toast } = useServices();
  const { eraseAccount } = useSessionActions();

  return useMutation({
    async mutationFn() {
      await unwrapResponse(api.DELETE('/account'));
      await eraseAccount();
    },
    onSuccess: () => toast.show({ message: i18n.t('settings:deletion.done') }),
  });
}
