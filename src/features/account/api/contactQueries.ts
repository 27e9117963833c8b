import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { Provider } from '@/features/auth';
import { unwrapResponse, useApi, type Schemas } from '@/shared/api';
import { useServices } from '@/shared/services';
import { useSession, useSessionActions } from '@/shared/session';

export type SignInContact = Schemas['ContactRead'];

function useContactsKey() {
  return ['contacts', useSession().profile?.userId];
}

export function useContacts() {
  const api = useApi();
  return useQuery({
    queryKey: useContactsKey(),
    queryFn: async () => (await unwrapResponse(api.GET('/me/contacts'))).items,
  });
}

/** Refetches the contacts after a failure too, since only the response may have been lost. */
function useContactMutation<Variables>(mutationFn: (variables: Variables) => Promise<unknown>) {
  const queryClient = useQueryClient();
  const queryKey = useContactsKey();
  return useMutation({ mutationFn, onSettled: () => queryClient.invalidateQueries({ queryKey }) });
}

export function useAddContact() {
  const api = useApi();
  return useContactMutation((body: Schemas['ContactCode']) =>
    unwrapResponse(api.POST('/me/contacts', { body })),
  );
}

export function useRemoveContact(id: string) {
  const api = useApi();
  return useContactMutation((body: Schemas['ContactCode']) =>
    unwrapResponse(api.POST('/me/contacts/{id}/remove', { params: { path: { id } }, body })),
  );
}

/** Opens a provider's sheet and links its account. Closing the sheet is not an error. */
export function useLinkProvider() {
  const api = useApi();
  const { appleSignIn, googleSignIn } = useServices();

  return useContactMutation(async (provider: Provider) => {
    if (provider === 'apple') {
      const body = await appleSignIn.requestCredential();
      return body && unwrapResponse(api.POST('/me/contacts/apple', { body }));
    }
    const body = await googleSignIn.requestCredential();
    return body && unwrapResponse(api.POST('/me/contacts/google', { body }));
  });
}

export function useDismissContactChanges() {
  const api = useApi();
  const { amendProfile } = useSessionActions();

  return useMutation({
    async mutationFn() {
      // If the request fails, the next refresh of the profile shows the changes again.
      await amendProfile({ contactChanges: [] });
      await unwrapResponse(api.DELETE('/me/contact-changes'));
    },
  });
}
