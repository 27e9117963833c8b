import { useTranslation } from 'react-i18next';

import { QueryErrorBanner } from '@/shared/lists';
import type { StackScreenProps } from '@/shared/navigation';
import { useIsOwner, useMember, useSession } from '@/shared/session';
import {
  Avatar,
  ListRow,
  ScreenHeader,
  ScrollScreen,
  SettingsGroup,
  SettingsRow,
  SkeletonRows,
} from '@/shared/ui';

import { useContacts } from '../api/contactQueries';
import { useSessions } from '../api/sessionQueries';
import { ContactsGroup } from '../components/ContactsGroup';
import { LeaveGroup } from '../components/LeaveGroup';
import { SessionRow } from '../components/SessionRow';

export function ProfileScreen({ navigation }: StackScreenProps<'Profile'>) {
  const { t } = useTranslation('account');
  const member = useMember();
  const isOwner = useIsOwner();
  const invitations = useSession().profile?.invitations ?? [];
  const contacts = useContacts();
  const sessions = useSessions();
  const error = contacts.error ?? sessions.error;

  return (
    <ScrollScreen header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}>
      <SettingsGroup>
        <ListRow
          leading={<Avatar name={member.displayName} />}
          title={member.displayName}
          subtitle={t(isOwner ? 'changeName' : 'ownerChangesName')}
          hasChevron={isOwner}
          onPress={isOwner ? () => navigation.navigate('Rename', { member }) : undefined}
        />
        {invitations.map(({ id, businessName }) => (
          <SettingsRow
            key={id}
            icon="people-outline"
            tone="info"
            label={t('invitation', { business: businessName })}
            onPress={() => navigation.navigate('Invitations')}
          />
        ))}
      </SettingsGroup>
      {error && (
        <QueryErrorBanner
          error={error}
          offlineMessage={t('offline')}
          onRetry={() => void Promise.all([contacts.refetch(), sessions.refetch()])}
        />
      )}
      {contacts.data && <ContactsGroup methods={contacts.data} />}
      {sessions.isPending && <SkeletonRows rowCount={2} />}
      {sessions.data && (
        <SettingsGroup title={t('phones.title')}>
          {sessions.data.map((session) => (
            <SessionRow key={session.id} session={session} />
          ))}
        </SettingsGroup>
      )}
      {!isOwner && <LeaveGroup />}
    </ScrollScreen>
  );
}
