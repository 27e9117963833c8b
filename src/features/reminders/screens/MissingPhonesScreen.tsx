import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useDescribeCustomer } from '@/features/customers';
import type { StackScreenProps } from '@/shared/navigation';
import { useLedger } from '@/shared/outbox';
import { useWriteGuard } from '@/shared/session';
import {
  Avatar,
  CardRow,
  EmptyState,
  IconBadge,
  ListRow,
  Screen,
  ScreenHeader,
  useListContentStyle,
} from '@/shared/ui';

import { listDebtorsWithoutPhone } from '../model/collection';

export function MissingPhonesScreen({ navigation }: StackScreenProps<'MissingPhones'>) {
  const { t } = useTranslation(['reminders', 'common']);
  const customers = listDebtorsWithoutPhone(useLedger().customers);
  const describeCustomer = useDescribeCustomer();
  const guardWrite = useWriteGuard();
  const listContentStyle = useListContentStyle();

  function openPhoneSheet(customerId: string) {
    guardWrite(() => navigation.navigate('CustomerPhone', { customerId }));
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('missingPhones.title')}
        subtitle={customers.length > 0 ? t('missingPhones.hint') : undefined}
        onBack={navigation.goBack}
      />
      <FlatList
        data={customers}
        contentContainerStyle={listContentStyle}
        ListEmptyComponent={
          <EmptyState
            icon="call-outline"
            title={t('missingPhones.emptyTitle')}
            message={t('missingPhones.emptyMessage')}
            action={{ label: t('common:done'), onPress: navigation.goBack }}
          />
        }
        renderItem={({ item: customer, index }) => (
          <CardRow index={index} rowCount={customers.length}>
            <ListRow
              leading={<Avatar name={customer.name} />}
              title={customer.name}
              subtitle={describeCustomer(customer)}
              accessory={<IconBadge icon="add" />}
              accessibilityHint={t('missingPhones.add')}
              onPress={() => openPhoneSheet(customer.id)}
            />
          </CardRow>
        )}
      />
    </Screen>
  );
}
