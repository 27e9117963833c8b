import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { StackParamList } from '@/shared/navigation';

export const Stack = createNativeStackNavigator<StackParamList>();

/** Screens draw their own header. */
export const SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};
