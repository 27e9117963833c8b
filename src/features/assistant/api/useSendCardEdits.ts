import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { Draft } from '@/features/drafts';
import { unwrapResponse, useApi, type Schemas } from '@/shared/api';
import { useIsOnline } from '@/shared/outbox';
import { useBusiness } from '@/shared/session';

import type { CardEdits } from '../model/cardEdits';
import { buildEditsRequest } from '../model/cardRequests';

/**
 * Sends every edit of a WhatsApp card to the server, which then refuses the chat's older Approve
 * button. There is no debounce, since a timer stops when the owner switches to WhatsApp.
 */
export function useSendCardEdits(draft: Draft, edits: CardEdits): { isChatOutdated: boolean } {
  const api = useApi();
  const { currency } = useBusiness();
  const isOnline = useIsOnline();
  const latestRequest = useRef<Schemas['CardEdits'] | null>(null);
  const { mutate, isError } = useMutation({
    // Requests run one at a time, and one that a later edit has replaced is skipped.
    scope: { id: `cardEdits/${draft.id}` },
    async mutationFn(body: Schemas['CardEdits']) {
      if (body !== latestRequest.current) return;
      const params = { path: { id: draft.id } };
      await unwrapResponse(api.PUT('/drafts/{id}/edits', { params, body }));
    },
  });

  // `isOnline` repeats a failed request when the connection returns.
  useEffect(() => {
    const wasEdited = Object.keys(edits).length > 0 || latestRequest.current !== null;
    if (draft.channel !== 'whatsapp' || !wasEdited) return;
    latestRequest.current = buildEditsRequest(edits, currency);
    mutate(latestRequest.current);
  }, [draft.channel, edits, currency, isOnline, mutate]);

  return { isChatOutdated: isError };
}
