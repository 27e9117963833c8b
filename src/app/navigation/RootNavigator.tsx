import { memo } from 'react';

import { AppLock } from '@/features/appLock';
import { useNotificationCleanup } from '@/features/notifications';
import { RemovalNoticeScreen } from '@/features/sync';
import { useSession, type Profile } from '@/shared/session';

import { MemberNavigator } from './MemberNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';
import { SignInNavigator } from './SignInNavigator';
import { useEraseCachedFiles } from '../useEraseCachedFiles';

/** Memoised, because its parent renders whenever the first screen is covered or uncovered. */
export const RootNavigator = memo(function RootNavigator() {
  const { profile, endedMembership } = useSession();
  useNotificationCleanup();
  useEraseCachedFiles();

  function renderScreens({ member, invitations }: Profile) {
    if (endedMembership) return <RemovalNoticeScreen membership={endedMembership} />;
    if (member) return <MemberNavigator key={member.id} />;
    return <OnboardingNavigator isInvited={invitations.length > 0} />;
  }

  return profile ? <AppLock>{renderScreens(profile)}</AppLock> : <SignInNavigator />;
});
