import { useState } from 'react';

import { hasErrorCode, unwrapResponse, useApi, type Schemas } from '@/shared/api';
import { useSyncNow } from '@/shared/outbox';
import { useServices } from '@/shared/services';

import { usePendingDraftsCache } from './draftQueries';

export type DraftApproval = Omit<Schemas['DraftApproval'], 'clientId'>;

/** Recording 10,000 lines takes longer than an ordinary request. */
const APPROVAL_TIMEOUT_MS = 120_000;

/** Whether `error` means that an earlier request has approved or rejected the draft. */
export function isAlreadySettledError(error: unknown): boolean {
  return hasErrorCode(error, 'draft_not_pending') || hasErrorCode(error, 'client_id_reused');
}

/** Both functions are safe to retry, and resolve once this phone's ledger shows the result. */
export function useDraftDecision(draftId: string, onSettled?: () => void) {
  const api = useApi();
  const syncNow = useSyncNow();
  const { createId } = useServices();
  const { removeDraft } = usePendingDraftsCache();
  // One id for every attempt: a retry after a lost response gets the first result. After a
  // restart the id differs, and the server refuses the retry with `draft_not_pending`.
  const [clientId] = useState(() => createId());
  const params = { path: { id: draftId } };

  async function removeSettledDraft() {
    await removeDraft(draftId);
    onSettled?.();
  }

  async function settleDraft(request: Promise<Schemas['WriteResult']>) {
    const result = await request.catch(async (error: unknown) => {
      if (isAlreadySettledError(error)) await removeSettledDraft();
      throw error;
    });
    await removeSettledDraft();
    await syncNow();
    return result;
  }

  return {
    async approveDraft(approval: DraftApproval) {
      // Queued writes go first: one can create the customer, or reduce the balance below the limit.
      await syncNow();
      const body = { ...approval, clientId };
      const client = api.withTimeout(APPROVAL_TIMEOUT_MS);
      return settleDraft(unwrapResponse(client.POST('/drafts/{id}/approve', { params, body })));
    },

    rejectDraft: () =>
      settleDraft(unwrapResponse(api.POST('/drafts/{id}/reject', { params, body: { clientId } }))),
  };
}
