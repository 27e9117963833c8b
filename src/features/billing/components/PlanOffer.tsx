import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { LegalLinks } from '@/features/auth';
import { useServices } from '@/shared/services';
import { useBusiness } from '@/shared/session';
import { radii } from '@/shared/theme';
import { Banner, ScreenHeader, ScrollScreen, Skeleton, Tag, Text } from '@/shared/ui';

import { CheckoutButtons } from './CheckoutButtons';
import { PlanBenefits } from './PlanBenefits';
import { PlanCard } from './PlanCard';
import { useCheckout } from '../hooks/useCheckout';
import { useStatusText } from '../hooks/useStatusText';

const STATUS_TONES = { setup: 'info', active: 'brand', expired: 'warning' } as const;

export function PlanOffer({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['billing', 'common']);
  const { billing, toast } = useServices();
  const { subscriptionStatus } = useBusiness();
  const statusText = useStatusText();
  // Not cached: a status from before a purchase would offer to subscribe again.
  const store = useQuery({
    queryKey: ['storeStatus'],
    queryFn: () => billing.getStatus(),
    gcTime: 0,
  });
  const hasNoStore = store.data?.state === 'unavailable';
  const plan = store.data && 'plan' in store.data ? store.data.plan : null;
  const checkout = useCheckout(() => {
    onClose();
    toast.show({ message: t('activated') });
  });

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('title')} onBack={onClose} />}
      footer={
        plan &&
        subscriptionStatus !== 'active' && (
          <CheckoutButtons {...checkout} hasReceipt={store.data?.state === 'active'} />
        )
      }
    >
      <Tag tone={STATUS_TONES[subscriptionStatus]} label={statusText} />
      <Text role="heading" variant="title">
        {t(`offer.${subscriptionStatus}.title`)}
      </Text>
      <Text color="textSecondary">{t(`offer.${subscriptionStatus}.message`)}</Text>
      {plan && <PlanCard plan={plan} />}
      {store.isPending && <Skeleton height={122} radius={radii.card} />}
      {hasNoStore && <Banner tone="info" message={t('noStore')} />}
      {store.isLoadingError && (
        <Banner
          tone="error"
          message={t('priceFailed')}
          action={{ label: t('common:retry'), onPress: () => store.refetch() }}
        />
      )}
      <PlanBenefits />
      <Text variant="secondary" color="textSecondary" align="center">
        {t('renewal')}
      </Text>
      <LegalLinks />
    </ScrollScreen>
  );
}
