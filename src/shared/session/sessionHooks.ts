import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useLanguage } from '@/shared/i18n';
import { formatMoney, type MinorUnits } from '@/shared/lib/money';

import { getKeyPrefix } from './memberships';
import type { Business, Member } from './profile';
import type { SessionActions, SessionState } from './session';
import { useSessionContext, useSessionState } from './SessionContext';

export function useSession(): Pick<SessionState, 'profile' | 'hasExpired' | 'endedMembership'> {
  return useSessionState(
    useShallow(({ profile, hasExpired, endedMembership }) => ({
      profile,
      hasExpired,
      endedMembership,
    })),
  );
}

export function useSessionActions(): SessionActions {
  return useSessionContext();
}

export function useBusiness(): Business {
  const business = useSessionState((state) => state.profile?.business);
  if (!business) {
    throw new Error('useBusiness was called without a signed-in member');
  }
  return business;
}

export function useMember(): Member {
  const member = useSessionState((state) => state.profile?.member);
  if (!member) {
    throw new Error('useMember was called without a signed-in member');
  }
  return member;
}

/** What is stored under this prefix survives a sign-out, and is erased with the membership. */
export function useMemberKeyPrefix(): string {
  const keyPrefix = useSessionState((state) => getKeyPrefix(state.profile));
  if (!keyPrefix) {
    throw new Error('useMemberKeyPrefix was called without a signed-in member');
  }
  return keyPrefix;
}

export function useIsOwner(): boolean {
  return useMember().role === 'owner';
}

export function useIsSubscriptionExpired(): boolean {
  return useBusiness().subscriptionStatus === 'expired';
}

/** Returns a formatter for amounts in the business's currency. */
export function useFormatAmount(): (amount: MinorUnits) => string {
  const { currency } = useBusiness();
  const language = useLanguage();
  return useCallback((amount) => formatMoney(amount, currency, language), [currency, language]);
}
