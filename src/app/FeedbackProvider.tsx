import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useMemo, type PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';

import { deferUntilUnlocked, useIsAppLocked } from '@/features/appLock';
import { ServicesContext, useServices } from '@/shared/services';
import { useSession } from '@/shared/session';
import { subscribeToControlMovement } from '@/shared/ui';

import { createToastController } from './toastController';

/**
 * Ends a toast with its screen or session, or when controls move, and keeps toasts and dialogs
 * off the lock screen. Place it inside the NavigationContainer.
 */
export function FeedbackProvider({ children }: PropsWithChildren) {
  const baseServices = useServices();
  const navigation = use(NavigationContainerRefContext);
  const memberId = useSession().profile?.member?.id;
  const isLocked = useIsAppLocked();
  const services = useMemo(
    () => ({
      ...baseServices,
      toast: createToastController(baseServices.toast),
      dialogs: deferUntilUnlocked(baseServices.dialogs),
    }),
    [baseServices],
  );
  const { dismissVisible } = services.toast;

  useEffect(() => dismissVisible(), [dismissVisible, memberId, isLocked]);

  useEffect(() => subscribeToControlMovement(dismissVisible), [dismissVisible]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', dismissVisible);
    return () => subscription.remove();
  }, [dismissVisible]);

  useEffect(() => {
    let routeKey = navigation?.getCurrentRoute()?.key;
    return navigation?.addListener('state', () => {
      const previousRouteKey = routeKey;
      routeKey = navigation.getCurrentRoute()?.key;
      if (routeKey !== previousRouteKey) dismissVisible();
    });
  }, [dismissVisible, navigation]);

  return <ServicesContext value={services}>{children}</ServicesContext>;
}
