import { useTranslation } from 'react-i18next';

import type { Customer } from '@/shared/outbox';
import { useIsOwner } from '@/shared/session';
import { Banner } from '@/shared/ui';

import { useToggleArchived } from '../../hooks/useToggleArchived';

export function ArchivedBanner({ customer }: { customer: Customer }) {
  const { t } = useTranslation('ledger');
  const isOwner = useIsOwner();
  const toggleArchived = useToggleArchived(customer);

  return (
    <Banner
      tone="info"
      icon="archive-outline"
      message={t('archive.notice')}
      action={isOwner ? { label: t('archive.restore'), onPress: toggleArchived } : undefined}
    />
  );
}
