import { RemovalNoticeScreen } from '@/features/sync';
import { useSession } from '@/shared/session';
import { Screen } from '@/shared/ui';

import { MemberNavigator } from './MemberNavigator';
import { SCREEN_OPTIONS, Stack } from './stack';

export function RootNavigator() {
  const { profile, endedMembership } = useSession();

  if (endedMembership) return <RemovalNoticeScreen membership={endedMembership} />;
  if (profile?.member) return <MemberNavigator key={profile.member.id} />;
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={Screen} />
    </Stack.Navigator>
  );
}
