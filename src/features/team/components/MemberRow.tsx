import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatContact } from '@/features/auth';
import { ActionMenu, Avatar, ListRow, Tag, type MenuAction } from '@/shared/ui';

import { useConfirmRemoval } from '../hooks/useConfirmRemoval';
import { useShareInvitation } from '../hooks/useShareInvitation';
import type { TeamMember } from '../model/members';

export function MemberRow({ member }: { member: TeamMember }) {
  const { displayName, invitedContact, role, status } = member;
  const { t } = useTranslation(['team', 'common']);
  const navigation = useNavigation();
  const shareInvitation = useShareInvitation();
  const { confirmRemoval, isRemoving } = useConfirmRemoval();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const summary = {
    title: displayName,
    subtitle: invitedContact ? formatContact(invitedContact) : t(`common:roles.${role}`),
    leading: <Avatar name={displayName} />,
  };

  function getActions(): MenuAction[] {
    const removal = { tone: 'error', onPress: () => confirmRemoval(member) } as const;
    if (status === 'invited' && invitedContact) {
      return [
        {
          icon: 'share-outline',
          label: t('share'),
          onPress: () => shareInvitation(displayName, invitedContact),
        },
        { ...removal, icon: 'close-circle-outline', label: t('cancellation.action') },
      ];
    }
    return [
      {
        icon: 'create-outline',
        label: t('rename'),
        onPress: () => navigation.navigate('Rename', { member }),
      },
      { ...removal, icon: 'person-remove-outline', label: t('removal.action') },
    ];
  }

  if (role === 'owner') {
    return <ListRow {...summary} trailing={<Tag tone="brand" label={t('you')} />} />;
  }
  return (
    <>
      <ListRow
        {...summary}
        hasChevron
        isDisabled={isRemoving}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionMenu
        {...summary}
        isVisible={isMenuOpen}
        actions={getActions()}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
