import { useQuery } from '@tanstack/react-query';

import { unwrapResponse, useApi, type ApiClient, type Schemas } from '@/shared/api';
import type { Customer } from '@/shared/outbox';

export type CustomerMessage = Schemas['CustomerMessage'];
export type ReminderTone = Customer['tone'];

export function fetchReminder(
  api: ApiClient,
  customerId: string,
  tone: ReminderTone,
): Promise<Schemas['ReminderMessage']> {
  const params = { path: { id: customerId }, query: { tone } };
  return unwrapResponse(api.GET('/customers/{id}/reminder', { params }));
}

export function fetchReceipt(api: ApiClient, entryId: string): Promise<CustomerMessage> {
  return unwrapResponse(api.GET('/entries/{id}/receipt', { params: { path: { id: entryId } } }));
}

/** For display only: `useSendMessage` fetches the text that is sent. */
export function useReminderPreview(
  { id, name, language, balance, termDays, termStart }: Customer,
  tone: ReminderTone,
) {
  const api = useApi();
  return useQuery({
    // The key holds what the text quotes, so that a synced change discards the text.
    queryKey: ['reminderPreview', { id, name, language, balance, termDays, termStart, tone }],
    queryFn: () => fetchReminder(api, id, tone),
    gcTime: 0,
  });
}
