import { useNotificationCleanup } from '@/features/notifications';
import { RemovalNoticeScreen } from '@/features/sync';
import { useSession } from '@/shared/session';

import { MemberNavigator } from './MemberNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';
import { SignInNavigator } from './SignInNavigator';

export function RootNavigator() {
  const { profile, endedMembership } = useSession();
  useNotificationCleanup();

  if (endedMembership) return <RemovalNoticeScreen membership={endedMembership} />;
  if (profile?.member) return <MemberNavigator key={profile.member.id} />;
  if (profile) return <OnboardingNavigator isInvited={profile.invitations.length > 0} />;
  return <SignInNavigator />;
}
