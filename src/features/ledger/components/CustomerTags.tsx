import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CalendarDate } from '@/shared/lib/dates';
import type { Customer } from '@/shared/outbox';
import { PendingSyncTag, Row, Tag } from '@/shared/ui';

import { getLimitStatus, isStale } from '../model/customerStatus';

interface CustomerTagsProps {
  customer: Customer;
  today: CalendarDate;
  isPendingSync: boolean;
  isWrapping?: boolean;
}

export function CustomerTags({ customer, today, isPendingSync, isWrapping }: CustomerTagsProps) {
  const { t } = useTranslation(['ledger', 'common']);
  const limitStatus = getLimitStatus(customer);
  // One line has no room for three tags, and its row already shows the last payment.
  const hasRoomForStale = isWrapping || !limitStatus || !isPendingSync;

  return (
    <Row gap="xxs" isWrapping={isWrapping} style={styles.tags}>
      {customer.archived && <Tag label={t('tags.archived')} />}
      {customer.balance < 0 && <Tag tone="payment" label={t('common:credit')} />}
      {hasRoomForStale && isStale(customer, today) && (
        <Tag tone="warning" label={t('tags.stale')} />
      )}
      {limitStatus && (
        <Tag
          tone={limitStatus === 'near' ? 'neutral' : 'debt'}
          label={t(`limitStatuses.${limitStatus}`)}
        />
      )}
      {isPendingSync && <PendingSyncTag />}
    </Row>
  );
}

const styles = StyleSheet.create({
  tags: { flexShrink: 1 },
});
