import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useIsSubscriptionExpired } from './sessionHooks';

/**
 * Returns a function that runs `action`, or opens the paywall instead when the subscription has
 * expired. Call it before opening a form, so that nobody types an entry that cannot be saved.
 */
export function useWriteGuard(): <Result>(action: () => Result) => Result | undefined {
  const navigation = useNavigation();
  const isExpired = useIsSubscriptionExpired();
  return useCallback(
    (action) => {
      if (!isExpired) return action();
      navigation.navigate('Paywall');
      return undefined;
    },
    [isExpired, navigation],
  );
}
