import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSyncNow } from '@/shared/outbox';
import { useServices } from '@/shared/services';

import { useDeviceRegistration } from '../api/useDeviceRegistration';
import { useLocalSchedule } from '../hooks/useLocalSchedule';

/** Runs a member's notifications. As a hook, it would render its navigator on each ledger change. */
export function ChequeNotifications(): null {
  const navigation = useNavigation();
  const { push } = useServices();
  const syncNow = useSyncNow();
  useDeviceRegistration();
  useLocalSchedule();

  useEffect(() => push.onReceive(syncNow), [push, syncNow]);
  useEffect(
    () => push.onOpen((chequeId) => navigation.navigate('ChequeDetail', { chequeId })),
    [push, navigation],
  );

  return null;
}
