import { useTranslation } from 'react-i18next';

import type { Cheque } from '@/shared/outbox';
import { EmptyState, type ButtonAction } from '@/shared/ui';

const ICONS = {
  pending: 'card-outline',
  cleared: 'checkmark-done-outline',
  bounced: 'shield-checkmark-outline',
} as const;

interface EmptyListProps {
  status: Cheque['status'];
  search: string;
  action: ButtonAction;
}

export function EmptyList({ status, search, action }: EmptyListProps) {
  const { t } = useTranslation('cheques');

  if (search !== '') {
    return (
      <EmptyState
        icon="search-outline"
        title={t('search.noResults', { query: search })}
        message={t('search.hint')}
      />
    );
  }
  return (
    <EmptyState
      icon={ICONS[status]}
      tone="cheque"
      title={t(`empty.${status}.title`)}
      message={t(`empty.${status}.message`)}
      action={action}
    />
  );
}
