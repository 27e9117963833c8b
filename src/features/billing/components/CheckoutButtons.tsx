import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/shared/outbox';
import { Banner, Button } from '@/shared/ui';

import type { Checkout } from '../hooks/useCheckout';

const FAILURE_TONES = {
  cancelled: 'info',
  nothingToRestore: 'info',
  storeFailed: 'error',
  refused: 'error',
  unconfirmed: 'error',
} as const;

interface CheckoutButtonsProps extends Checkout {
  /** Whether the store account already holds an active subscription. */
  hasReceipt: boolean;
}

export function CheckoutButtons({
  startAction,
  pendingAction,
  failure,
  hasReceipt,
}: CheckoutButtonsProps) {
  const { t } = useTranslation(['billing', 'common']);
  const isOnline = useIsOnline();
  const isDisabled = !isOnline || pendingAction !== null;
  const isPaid = hasReceipt || failure === 'unconfirmed';

  return (
    <>
      {failure && <Banner tone={FAILURE_TONES[failure]} message={t(`failures.${failure}`)} />}
      {!failure && !isOnline && (
        <Banner tone="info" icon="cloud-offline-outline" message={t('common:needsConnection')} />
      )}
      {!isPaid && (
        <Button
          label={t('subscribe')}
          isLoading={pendingAction === 'purchase'}
          isDisabled={isDisabled}
          onPress={() => startAction('purchase')}
        />
      )}
      <Button
        variant={isPaid ? 'filled' : 'plain'}
        size={isPaid ? 'large' : 'small'}
        label={t('restore')}
        isLoading={pendingAction === 'restore'}
        isDisabled={isDisabled}
        onPress={() => startAction('restore')}
      />
    </>
  );
}
