import { useTranslation } from 'react-i18next';

import { ApiError, useErrorMessage } from '@/shared/api';
import type { Refusal } from '@/shared/outbox';

export function useRefusalMessage(): (refusal: Refusal) => string {
  const { t } = useTranslation('sync');
  const getErrorMessage = useErrorMessage();
  return ({ status, code }) =>
    status >= 500 ? t('refused.unconfirmed') : getErrorMessage(new ApiError(status, code));
}
