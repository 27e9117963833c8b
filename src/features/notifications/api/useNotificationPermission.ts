import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import { useServices } from '@/shared/services';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** The permission is read again on each return to the foreground, as from the system's settings. */
export function useNotificationPermission() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
  });

  /** Does nothing once the user has decided. After a failed prompt, the banner still offers it. */
  const requestPermission = useSingleFlight(async () => {
    if (permission !== 'requestable') return;
    const answer = await push.requestPermission().catch(() => permission);
    queryClient.setQueryData(PERMISSION_QUERY_KEY, answer);
  });

  return { permission, requestPermission };
}
