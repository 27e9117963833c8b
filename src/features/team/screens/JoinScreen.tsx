import { useTranslation } from 'react-i18next';

import { SignedInAs, StepHeading } from '@/features/auth';
import { hasErrorCode, useErrorMessage } from '@/shared/api';
import type { StackScreenProps } from '@/shared/navigation';
import { useSession } from '@/shared/session';
import { Banner, Button, ScreenHeader, ScrollScreen } from '@/shared/ui';

import { useAcceptInvitation } from '../api/memberQueries';
import { InvitationCard } from '../components/InvitationCard';
import { NoInvitation } from '../components/NoInvitation';
import { RecorderPermissions } from '../components/RecorderPermissions';

export function JoinScreen({ navigation }: StackScreenProps<'Join'>) {
  const { t } = useTranslation('team');
  const invitations = useSession().profile?.invitations ?? [];
  const getErrorMessage = useErrorMessage();
  const accept = useAcceptInvitation();
  const errorBanner = accept.isError && (
    <Banner
      tone="error"
      message={
        hasErrorCode(accept.error, 'not_found')
          ? t('join.cancelled')
          : getErrorMessage(accept.error)
      }
    />
  );

  return (
    <ScrollScreen header={navigation.canGoBack() && <ScreenHeader onBack={navigation.goBack} />}>
      {invitations.length > 0 ? (
        <>
          <StepHeading icon="people-outline" title={t('join.title')} message={t('join.message')} />
          {errorBanner}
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
          {errorBanner}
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
