import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { unwrapResponse, useApi } from '@/shared/api';

const STATUS_QUERY_KEY = ['whatsAppStatus'];
const LINK_POLL_INTERVAL_MS = 2_000;

/** Polls while nothing is linked, since the link is made outside the app. */
export function useWhatsAppStatus() {
  const api = useApi();
  return useQuery({
    queryKey: STATUS_QUERY_KEY,
    queryFn: () => unwrapResponse(api.GET('/whatsapp/link')),
    refetchInterval: ({ state }) => state.data?.link === null && LINK_POLL_INTERVAL_MS,
  });
}

export function useCreateLinkCode() {
  const api = useApi();
  return useMutation({ mutationFn: () => unwrapResponse(api.POST('/whatsapp/link-code')) });
}

export function useDeleteLink() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/whatsapp/link')),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: STATUS_QUERY_KEY }),
  });
}
