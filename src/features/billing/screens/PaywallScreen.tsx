import { useEffect } from 'react';

import { ignoreError } from '@/shared/async';
import type { StackScreenProps } from '@/shared/navigation';
import { useIsOwner, useIsSubscriptionExpired, useSessionActions } from '@/shared/session';

import { PlanOffer } from '../components/PlanOffer';
import { ReadOnlyNotice } from '../components/ReadOnlyNotice';

export function PaywallScreen({ navigation }: StackScreenProps<'Paywall'>) {
  const { refreshProfile } = useSessionActions();
  const isOwner = useIsOwner();
  const isExpired = useIsSubscriptionExpired();

  // The owner may just have subscribed on another phone.
  useEffect(() => {
    refreshProfile().catch(ignoreError);
  }, [refreshProfile]);

  useEffect(() => {
    if (!isOwner && !isExpired) navigation.goBack();
  }, [isExpired, isOwner, navigation]);

  if (isOwner) return <PlanOffer onClose={navigation.goBack} />;
  return <ReadOnlyNotice onClose={navigation.goBack} />;
}
