import { useTranslation } from 'react-i18next';

import { PagedSectionList } from '@/shared/lists';
import type { StackScreenProps } from '@/shared/navigation';
import { useWriteGuard } from '@/shared/session';
import { Button, Screen, ScreenFooter, ScreenHeader, SkeletonRows, Text } from '@/shared/ui';

import { useMembers } from '../api/memberQueries';
import { MemberRow } from '../components/MemberRow';
import { sortMembers } from '../model/members';

export function TeamScreen({ navigation }: StackScreenProps<'Team'>) {
  const { t } = useTranslation('team');
  const guardWrite = useWriteGuard();
  const { items, query } = useMembers();

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={navigation.goBack} />
      <PagedSectionList
        query={query}
        items={sortMembers(items)}
        getGroup={(member) => member.status}
        formatGroupTitle={(status) => t(status === 'invited' ? 'invitations' : 'members')}
        renderRow={(member) => <MemberRow member={member} />}
        header={<Text color="textSecondary">{t('introduction')}</Text>}
        // A loaded list always holds the owner.
        emptyState={<SkeletonRows />}
        offlineMessage={t('offline')}
      />
      <ScreenFooter>
        <Button
          icon="person-add-outline"
          label={t('invite')}
          onPress={() => guardWrite(() => navigation.navigate('InvitationForm'))}
        />
      </ScreenFooter>
    </Screen>
  );
}
