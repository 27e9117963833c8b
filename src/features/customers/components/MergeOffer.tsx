import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ignoreError } from '@/shared/async';
import { updatePreferences, usePreferences } from '@/shared/preferences';
import { useWriteGuard } from '@/shared/session';
import { Banner } from '@/shared/ui';

import { useMergeOffer } from '../hooks/useMergeOffer';

/** Offers the owner to merge a duplicate of `customerId`, or without it any recently added one. */
export function MergeOffer({ customerId }: { customerId?: string }) {
  const { t } = useTranslation('ledger');
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const distinctIds = usePreferences((preferences) => preferences.distinctCustomerIds);
  const pair = useMergeOffer(customerId);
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
