import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/shared/navigation';
import { useLedger } from '@/shared/outbox';
import { useBusiness, useIsOwner, useSession } from '@/shared/session';
import { Banner, ScreenHeader, ScrollScreen } from '@/shared/ui';

import { useAcceptInvitation } from '../api/memberQueries';
import { AcceptanceBanner } from '../components/AcceptanceBanner';
import { InvitationCard } from '../components/InvitationCard';
import { RecorderPermissions } from '../components/RecorderPermissions';

/** The invitations of a user who already belongs to a business. */
export function InvitationsScreen({ navigation }: StackScreenProps<'Invitations'>) {
  const { t } = useTranslation(['team', 'account']);
  const invitations = useSession().profile?.invitations ?? [];
  const business = useBusiness().name;
  const isOwner = useIsOwner();
  const { isLoaded, customers } = useLedger();
  const accept = useAcceptInvitation();
  const canJoin = isOwner && isLoaded && customers.length === 0;

  return (
    <ScrollScreen header={<ScreenHeader title={t('join.title')} onBack={navigation.goBack} />}>
      {isOwner && isLoaded && (
        <Banner
          tone="info"
          message={t(canJoin ? 'join.deletesEmpty' : 'join.ownsBusiness', { business })}
        />
      )}
      {!isOwner && (
        <Banner
          tone="info"
          message={t('join.leaveFirst', { business })}
          action={{
            label: t('account:title'),
            onPress: () => navigation.navigate('Profile', undefined, { pop: true }),
          }}
        />
      )}
      <AcceptanceBanner accept={accept} />
      {invitations.map(({ id, businessName }) => (
        <InvitationCard
          key={id}
          businessName={businessName}
          isJoining={accept.isPending && accept.variables === id}
          isDisabled={!canJoin}
          onJoin={() => accept.mutate(id)}
        />
      ))}
      <RecorderPermissions />
    </ScrollScreen>
  );
}
