import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  expectNoContent,
  hasErrorCode,
  LEDGER_QUERY_KEY,
  unwrapRecord,
  unwrapResponse,
  useApi,
  type Schemas,
} from '@/shared/api';
import { ignoreError } from '@/shared/async';
import { useLedgerList } from '@/shared/outbox';
import { useMember, useSession, useSessionActions } from '@/shared/session';

const MEMBERS_QUERY_KEY = 'members';

export function useMembers() {
  const api = useApi();
  return useLedgerList([MEMBERS_QUERY_KEY], (cursor) =>
    unwrapResponse(api.GET('/members', { params: { query: { cursor } } })),
  );
}

function useRefetchMembers() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [LEDGER_QUERY_KEY, MEMBERS_QUERY_KEY] });
}

export function useInviteMember() {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['InvitationCreate']) =>
      unwrapResponse(api.POST('/members', { body })),
    onSuccess: useRefetchMembers(),
  });
}

/** Removes a recorder or cancels an invitation. */
export function useRemoveMember() {
  const api = useApi();
  return useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(api.DELETE('/members/{id}', { params: { path: { id } } })),
    onSuccess: useRefetchMembers(),
  });
}

export function useRenameMember(): (id: string, displayName: string) => Promise<void> {
  const api = useApi();
  const member = useMember();
  const { amendProfile, syncNow } = useSessionActions();
  const refetchMembers = useRefetchMembers();

  return async (id, displayName) => {
    const request = { params: { path: { id } }, body: { displayName } };
    const renamed = await unwrapRecord(api.PATCH('/members/{id}', request), id);
    if (id === member.id)
      await amendProfile({ member: { ...member, displayName: renamed.displayName } });
    void refetchMembers();
    void syncNow();
  };
}

/** An owner who accepts gives up their own business, which the server allows only if it is empty. */
export function useAcceptInvitation() {
  const api = useApi();
  const { dismissEndedMembership, refreshProfile } = useSessionActions();
  const deleteEmptyBusiness = Boolean(useSession().profile?.member);

  return useMutation({
    async mutationFn(id: string) {
      const request = { params: { path: { id } }, body: { deleteEmptyBusiness } };
      await expectNoContent(api.POST('/invitations/{id}/accept', request));
      // The user has joined, even if this fails.
      await refreshProfile().catch(ignoreError);
      if (deleteEmptyBusiness) await dismissEndedMembership().catch(ignoreError);
    },
    async onError(error) {
      // The owner cancelled it, or the user joined a business on another phone.
      if (hasErrorCode(error, 'not_found') || hasErrorCode(error, 'already_member')) {
        await refreshProfile().catch(ignoreError);
      }
    },
  });
}

export function useRefreshInvitations() {
  const { refreshProfile } = useSessionActions();
  return useMutation({ mutationFn: refreshProfile });
}
