import { useNavigation } from '@react-navigation/native';

import { waitWithTimeout } from '@/shared/async';

import { usePrefetchHistory } from '../api/historyQueries';

/** A download or a search can occupy the replica for longer than a tap may wait. */
const PREFETCH_TIMEOUT_MS = 100;

/**
 * Returns the handlers of a control that opens a customer. The history is read while the finger is
 * down, so that the screen renders once, with its rows and no skeleton.
 */
export function useOpenCustomer(customerId: string) {
  const navigation = useNavigation();
  const prefetchHistory = usePrefetchHistory();

  return {
    onTouchStart: () => void prefetchHistory(customerId),
    async onPress() {
      await waitWithTimeout(prefetchHistory(customerId), PREFETCH_TIMEOUT_MS);
      // Another tap may have opened a screen meanwhile.
      if (navigation.isFocused()) navigation.navigate('CustomerDetail', { customerId });
    },
  };
}
