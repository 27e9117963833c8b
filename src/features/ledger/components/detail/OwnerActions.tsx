import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Customer } from '@/shared/outbox';
import { useWriteGuard } from '@/shared/session';
import { ActionMenu, IconButton, type MenuAction } from '@/shared/ui';

import { useLedgerNavigation } from '../../hooks/useLedgerNavigation';
import { useToggleArchived } from '../../hooks/useToggleArchived';

/** The header buttons that only the owner has. */
export function OwnerActions({ customer }: { customer: Customer }) {
  const { t } = useTranslation('ledger');
  const { openCustomerForm } = useLedgerNavigation();
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const toggleArchived = useToggleArchived(customer);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const mergeAction: MenuAction = {
    icon: 'git-merge-outline',
    label: t('merge.open'),
    description: t('merge.purpose'),
    onPress: () =>
      guardWrite(() => navigation.navigate('MergeCustomers', { customerId: customer.id })),
  };
  const archiveAction: MenuAction = customer.archived
    ? { icon: 'refresh', label: t('archive.restore'), onPress: toggleArchived }
    : {
        icon: 'archive-outline',
        label: t('archive.archive'),
        description: t('archive.effect'),
        onPress: toggleArchived,
      };

  return (
    <>
      <IconButton
        icon="create-outline"
        accessibilityLabel={t('customerForm.editTitle')}
        onPress={() => openCustomerForm({ customerId: customer.id })}
      />
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('customer.moreActions')}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionMenu
        title={customer.name}
        actions={[mergeAction, archiveAction]}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
