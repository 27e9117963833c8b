import { useTranslation } from 'react-i18next';

import type { Language } from '@/shared/i18n';
import { useLedger } from '@/shared/outbox';

/** An example names one of the business's customers, so that it works as it is. */
export function useExampleName(language: Language): string {
  const { t } = useTranslation('assistant', { lng: language });
  const { customers } = useLedger();
  return customers.find((customer) => !customer.archived)?.name ?? t('empty.exampleName');
}
