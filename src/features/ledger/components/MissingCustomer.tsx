import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLedger } from '@/shared/outbox';
import { EmptyState, ScreenHeader, ScrollScreen, SkeletonRows } from '@/shared/ui';

/** Replaces a screen whose customer is not loaded yet, or was refused by the server. */
export function MissingCustomer() {
  const { t } = useTranslation('ledger');
  const navigation = useNavigation();
  const { isLoaded } = useLedger();

  return (
    <ScrollScreen header={<ScreenHeader onBack={navigation.goBack} />}>
      {isLoaded ? (
        <EmptyState
          icon="person-outline"
          tone="warning"
          title={t('missingCustomer.title')}
          message={t('missingCustomer.message')}
          action={{
            label: t('missingCustomer.action'),
            onPress: () => navigation.navigate('Sync', undefined, { pop: true }),
          }}
        />
      ) : (
        <SkeletonRows />
      )}
    </ScrollScreen>
  );
}
