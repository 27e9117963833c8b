import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { LEDGER_QUERY_KEY, unwrapRecord, unwrapResponse, useApi } from '@/shared/api';
import { useBusiness, useSessionActions, useToday } from '@/shared/session';

import type { BackupSchedule } from '../model/scheduleSchema';

const STATUS_QUERY_KEY = [LEDGER_QUERY_KEY, 'backupStatus'];
const DUE_POLL_INTERVAL_MS = 10_000;

/** Polls while a backup is due, since sending one does not change the ledger's revision. */
export function useBackupStatus() {
  const api = useApi();
  const today = useToday();
  return useQuery({
    queryKey: STATUS_QUERY_KEY,
    queryFn: () => unwrapResponse(api.GET('/backup/status')),
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => state.data?.nextBackupOn === today && DUE_POLL_INTERVAL_MS,
  });
}

export function useSaveBackupSchedule() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { id } = useBusiness();
  const { amendProfile } = useSessionActions();
  return async (body: BackupSchedule & { backupEmailCode?: string }): Promise<void> => {
    await amendProfile({ business: await unwrapRecord(api.PATCH('/business', { body }), id) });
    // The previous status may be that of another address.
    await queryClient.resetQueries({ queryKey: STATUS_QUERY_KEY });
  };
}
