import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { ignoreError } from '@/shared/async';
import { addDays } from '@/shared/lib/dates';
import { useLedger } from '@/shared/outbox';
import { updatePreferences, usePreferences } from '@/shared/preferences';
import { useToday, useWriteGuard } from '@/shared/session';
import { Banner } from '@/shared/ui';

import { findDuplicatePairs, type DuplicatePair } from '../model/namesakes';

const RECENT_DAY_COUNT = 14;

/** Offers the owner to merge a duplicate of `customerId`, or without it any recently added one. */
export function MergeOffer({ customerId }: { customerId?: string }) {
  const { t } = useTranslation('ledger');
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  // Deferred, so that a saved entry is painted before every customer is compared again.
  const customers = useDeferredValue(useLedger().customers);
  const recentDate = addDays(useToday(), -RECENT_DAY_COUNT);
  const distinctIds = usePreferences((preferences) => preferences.distinctCustomerIds);

  function isOffered({ older, newer }: DuplicatePair): boolean {
    if (distinctIds.includes(newer.id)) return false;
    return customerId ? [older.id, newer.id].includes(customerId) : newer.createdAt >= recentDate;
  }

  const pair = findDuplicatePairs(customers).find(isOffered);
  if (!pair) return null;

  const params = { customerId: pair.older.id, otherCustomerId: pair.newer.id };
  return (
    <Banner
      tone="warning"
      icon="git-merge-outline"
      message={t('merge.offer', { name: pair.newer.name })}
      action={{
        label: t('merge.review'),
        onPress: () => guardWrite(() => navigation.navigate('MergeCustomers', params)),
      }}
      onDismiss={() =>
        updatePreferences({ distinctCustomerIds: [...distinctIds, pair.newer.id] }).catch(
          ignoreError,
        )
      }
    />
  );
}
