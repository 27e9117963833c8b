import { useTranslation } from 'react-i18next';

import { Tag } from './Tag';

export function PendingSyncTag() {
  const { t } = useTranslation('common');
  return <Tag icon="time-outline" label={t('pendingSync')} />;
}
