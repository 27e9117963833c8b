import { useHasCapability } from '@/shared/api';
import { countDaysBetween, getCalendarDate } from '@/shared/lib/dates';
import { useBusiness, useToday } from '@/shared/session';

/** Returns the days until the setup period ends, 0 on its last day, or null if none is ending. */
export function useSetupDayCount(): number | null {
  const { subscriptionStatus, setupEndsAt, timezone } = useBusiness();
  const today = useToday();
  const hasBilling = useHasCapability('billing');

  if (!hasBilling || subscriptionStatus !== 'setup') return null;
  // Offline, the last known status can outlast the period.
  return Math.max(0, countDaysBetween(today, getCalendarDate(setupEndsAt, timezone)));
}
