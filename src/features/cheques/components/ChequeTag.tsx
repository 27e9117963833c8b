import { useTranslation } from 'react-i18next';

import { getChequeState, type Cheque } from '@/shared/outbox';
import { Tag } from '@/shared/ui';

import { isPostponed } from '../model/dueDates';

/** The one fact that a cheque's row adds to its status, if there is one. */
export function ChequeTag({ cheque }: { cheque: Cheque }) {
  const { t } = useTranslation('cheques');
  const state = getChequeState(cheque);

  if (state === 'bounced') return <Tag tone="debt" label={t('tags.notReplaced')} />;
  if (state === 'replaced') return <Tag label={t('tags.replaced')} />;
  if (state !== 'pending') return null;
  if (cheque.location === 'deposited')
    return <Tag tone="cheque" label={t('locations.deposited')} />;
  if (cheque.location === 'endorsed') return <Tag label={t('locations.endorsed')} />;
  return isPostponed(cheque) ? <Tag tone="warning" label={t('tags.postponed')} /> : null;
}
