import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline, type Customer } from '@/shared/outbox';
import { useIsOwner } from '@/shared/session';
import { ActionMenu, ActionTile, type MenuAction } from '@/shared/ui';

import { useStatementLink } from '../hooks/useStatementLink';
import { useSyncBlocker } from '../hooks/useSyncBlocker';

export function StatementTile({ customer }: { customer: Customer }) {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { shareLink, openLink, replaceLink, isPending } = useStatementLink(customer.id);
  const blocker = useSyncBlocker(customer.id);
  const isOnline = useIsOnline();
  const isOwner = useIsOwner();

  const pdfAction: MenuAction = {
    icon: 'document-text-outline',
    label: t('statement.pdf'),
    description: t('statement.pdfHint'),
    isDisabled: blocker !== null,
    onPress: () => navigation.navigate('StatementPdf', { customerId: customer.id }),
  };
  const shareAction: MenuAction = {
    icon: 'link-outline',
    label: t('statement.share'),
    description: t(blocker ? `blockers.${blocker}.message` : 'statement.shareHint'),
    isDisabled: blocker !== null,
    onPress: shareLink,
  };
  const openAction: MenuAction = {
    icon: 'open-outline',
    label: t('statement.open'),
    description: t('statement.openHint'),
    isDisabled: !isOnline,
    onPress: openLink,
  };
  const replaceAction: MenuAction = {
    icon: 'refresh-outline',
    tone: 'error',
    label: t('statement.replace'),
    description: t('statement.replaceHint'),
    isDisabled: !isOnline,
    onPress: replaceLink,
  };

  return (
    <>
      <ActionTile
        icon="document-text-outline"
        label={t('statement.title')}
        isDisabled={isPending}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionMenu
        isVisible={isMenuVisible}
        title={t('statement.title')}
        subtitle={blocker ? t(`blockers.${blocker}.title`) : customer.name}
        actions={[pdfAction, shareAction, openAction, ...(isOwner ? [replaceAction] : [])]}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
