import { useTranslation } from 'react-i18next';

import { SignedInAs, StepHeading } from '@/features/auth';
import type { StackScreenProps } from '@/shared/navigation';
import { useSession } from '@/shared/session';
import { Button, ScreenHeader, ScrollScreen, useIsFirstScreen } from '@/shared/ui';

import { useAcceptInvitation } from '../api/memberQueries';
import { AcceptanceBanner } from '../components/AcceptanceBanner';
import { InvitationCard } from '../components/InvitationCard';
import { NoInvitation } from '../components/NoInvitation';
import { RecorderPermissions } from '../components/RecorderPermissions';

export function JoinScreen({ navigation }: StackScreenProps<'Join'>) {
  const { t } = useTranslation('team');
  const invitations = useSession().profile?.invitations ?? [];
  const accept = useAcceptInvitation();
  const isFirstScreen = useIsFirstScreen();

  return (
    <ScrollScreen header={!isFirstScreen && <ScreenHeader onBack={navigation.goBack} />}>
      {invitations.length > 0 ? (
        <>
          <StepHeading icon="people-outline" title={t('join.title')} message={t('join.message')} />
          <AcceptanceBanner accept={accept} />
          {invitations.map(({ id, businessName }) => (
            <InvitationCard
              key={id}
              businessName={businessName}
              isJoining={accept.isPending && accept.variables === id}
              onJoin={() => accept.mutate(id)}
            />
          ))}
          <RecorderPermissions />
        </>
      ) : (
        <>
          <AcceptanceBanner accept={accept} />
          <NoInvitation />
        </>
      )}
      <Button
        variant="plain"
        label={t('join.setUpInstead')}
        onPress={() => navigation.navigate('BusinessSetup', undefined, { pop: true })}
      />
      <SignedInAs />
    </ScrollScreen>
  );
}
