import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { unwrapResponse, useApi } from '@/shared/api';

const SESSIONS_KEY = ['sessions'];

export function useSessions() {
  const api = useApi();
  return useQuery({
    queryKey: SESSIONS_KEY,
    queryFn: async () => (await unwrapResponse(api.GET('/sessions'))).items,
    gcTime: 0,
  });
}

export function useRevokeSession() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      unwrapResponse(api.DELETE('/sessions/{id}', { params: { path: { id } } })),
    onSettled: () => queryClient.invalidateQueries({ queryKey: SESSIONS_KEY }),
  });
}
