import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Customer } from '@/shared/outbox';
import { Avatar, Icon, ListRow, Section, SettingsGroup } from '@/shared/ui';

import { useDescribeCustomer } from '../hooks/useDescribeCustomer';

interface KeptCustomerChoiceProps {
  customers: Customer[];
  keptId: string;
  onChange: (keptId: string) => void;
}

export function KeptCustomerChoice({ customers, keptId, onChange }: KeptCustomerChoiceProps) {
  const { t } = useTranslation('ledger');
  const describeCustomer = useDescribeCustomer();

  return (
    <Section title={t('merge.keep')}>
      <View role="radiogroup" accessibilityLabel={t('merge.keep')}>
        <SettingsGroup>
          {customers.map((customer) => (
            <ListRow
              key={customer.id}
              role="radio"
              aria-checked={customer.id === keptId}
              title={customer.name}
              subtitle={describeCustomer(customer)}
              leading={<Avatar name={customer.name} />}
              accessory={
                customer.id === keptId ? (
                  <Icon name="checkmark-circle" color="brand" />
                ) : (
                  <Icon name="ellipse-outline" color="textSecondary" />
                )
              }
              onPress={() => onChange(customer.id)}
            />
          ))}
        </SettingsGroup>
      </View>
    </Section>
  );
}
