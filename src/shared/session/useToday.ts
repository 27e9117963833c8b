import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday, type CalendarDate } from '@/shared/lib/dates';

import { useBusiness } from './sessionHooks';

const CLOCK_POLL_INTERVAL_MS = 30_000;

function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, CLOCK_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns the date in the business's time zone, and renders again when it changes. */
export function useToday(): CalendarDate {
  const { timezone } = useBusiness();
  return useSyncExternalStore(subscribeToClock, () => getToday(timezone));
}
