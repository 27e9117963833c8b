import { CodeEntryScreen, ContactEntryScreen, SignInScreen } from '@/features/auth';

import { SCREEN_OPTIONS, Stack } from './stack';

export function SignInNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ContactEntry" component={ContactEntryScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </Stack.Navigator>
  );
}
