import { useMutation } from '@tanstack/react-query';

import { expectNoContent, unwrapRecord, useApi, type Schemas } from '@/shared/api';
import { ignoreError } from '@/shared/async';
import { i18n } from '@/shared/i18n';
import { updatePreferences } from '@/shared/preferences';
import { useServices } from '@/shared/services';
import { useBusiness, useSessionActions } from '@/shared/session';

export function useUpdateBusiness() {
  const api = useApi();
  const { id } = useBusiness();
  const { amendProfile } = useSessionActions();

  return useMutation({
    async mutationFn(body: Schemas['BusinessUpdate']) {
      await amendProfile({ business: await unwrapRecord(api.PATCH('/business', { body }), id) });
      // A language that was chosen on this phone, as at sign-in, would hide the change.
      if (body.language) await updatePreferences({ language: null }).catch(ignoreError);
    },
  });
}

export function useDeleteAccount() {
  const api = useApi();
  const { toast } = useServices();
  const { eraseAccount } = useSessionActions();

  return useMutation({
    async mutationFn() {
      await expectNoContent(api.DELETE('/account'));
      await eraseAccount();
    },
    onSuccess: () => toast.show({ message: i18n.t('settings:deletion.done') }),
  });
}
