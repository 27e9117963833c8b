import { BusinessSetupScreen } from '@/features/business';
import { DeleteAccountScreen } from '@/features/settings';
import { JoinScreen } from '@/features/team';

import { SCREEN_OPTIONS, Stack } from './stack';

/** The screens of a user who is signed in but belongs to no business. */
export function OnboardingNavigator({ isInvited }: { isInvited: boolean }) {
  return (
    <Stack.Navigator
      initialRouteName={isInvited ? 'Join' : 'BusinessSetup'}
      screenOptions={SCREEN_OPTIONS}
    >
      <Stack.Screen name="Join" component={JoinScreen} />
      <Stack.Screen name="BusinessSetup" component={BusinessSetupScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
