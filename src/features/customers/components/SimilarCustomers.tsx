import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails } from '@/shared/i18n';
import { useLedger, type Customer } from '@/shared/outbox';
import { createStyles, sizes } from '@/shared/theme';
import { Avatar, ListRow, Text } from '@/shared/ui';

import { useDescribeCustomer } from '../hooks/useDescribeCustomer';
import { findSimilarCustomers, type CustomerIdentity } from '../model/similarCustomers';

interface SimilarCustomersProps extends CustomerIdentity {
  /** The customer who is being created or edited. */
  excludedId?: string;
  onSelect: (customer: Customer) => void;
}

const MAX_ROW_COUNT = 3;

/** Lists the customers that a new one may duplicate. It renders nothing if there are none. */
export function SimilarCustomers({ name, phoneE164, excludedId, onSelect }: SimilarCustomersProps) {
  const { t } = useTranslation('ledger');
  const styles = useStyles();
  const { customers } = useLedger();
  const describeCustomer = useDescribeCustomer();
  const deferredName = useDeferredValue(name);
  const matches = useMemo(
    () =>
      findSimilarCustomers(customers, { name: deferredName, phoneE164 })
        .filter(({ customer }) => customer.id !== excludedId)
        .slice(0, MAX_ROW_COUNT),
    [customers, deferredName, phoneE164, excludedId],
  );

  if (matches.length === 0) return null;
  return (
    <View style={styles.list}>
      <Text role="status" variant="label" color="warning" style={styles.title}>
        {t('similarCustomers.title')}
      </Text>
      {matches.map(({ customer, similarity }) => (
        <ListRow
          key={customer.id}
          isCompact
          hasChevron
          title={customer.name}
          subtitle={joinDetails([
            t(`similarCustomers.${similarity === 'partialName' ? 'similarName' : similarity}`),
            describeCustomer(customer),
          ])}
          leading={<Avatar name={customer.name} size={sizes.iconBadge} />}
          onPress={() => onSelect(customer)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  list: { overflow: 'hidden', borderRadius: radii.button, backgroundColor: colors.warningTint },
  title: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
}));
