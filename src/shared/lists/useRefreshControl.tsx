import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useSyncNow } from '@/shared/outbox';
import { useTheme } from '@/shared/theme';

/** Returns a list's `refreshControl`. A pull syncs the ledger, then calls `refetch`. */
export function useRefreshControl(refetch?: () => Promise<unknown>) {
  const { colors } = useTheme();
  const syncNow = useSyncNow();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await syncNow();
      await refetch?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.card}
    />
  );
}
