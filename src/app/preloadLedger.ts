import { NavigationContainer } from '@react-navigation/native';
import { Animated, FlatList, TextInput } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedStyle } from 'react-native-reanimated';

import { LedgerScreen } from '@/features/ledger';
import { scheduleTimeout } from '@/shared/async';
import { getToday } from '@/shared/lib/dates';
import { Screen } from '@/shared/ui';

import { Stack } from './navigation/stack';
import { TabNavigator } from './navigation/TabNavigator';

// With inline requires, reading an import runs its module.
const MODULE_LOADERS = [
  () => [NavigationContainer, Stack, TabNavigator],
  () => getToday,
  () => [LedgerScreen, Screen, FlatList, TextInput, Animated],
  () => [GestureDetector, useAnimatedStyle],
];

/**
 * Runs the Ledger's largest modules while a launch waits for storage, each group in a task of its
 * own so that a reply is not held up. Returns a function that cancels the rest.
 */
export function preloadLedger(): () => void {
  let cancelTimeout: (() => void) | undefined;

  // Timers that are set together would fire together.
  function scheduleGroup(index: number): void {
    const loadModules = MODULE_LOADERS[index];
    if (!loadModules) return;
    cancelTimeout = scheduleTimeout(() => {
      loadModules();
      scheduleGroup(index + 1);
    }, 0);
  }

  scheduleGroup(0);
  return () => cancelTimeout?.();
}
