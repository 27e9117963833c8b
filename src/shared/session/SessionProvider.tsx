import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ApiContext, createQueryClient } from '@/shared/api';
import { scheduleTimeout } from '@/shared/async';
import { LedgerContext } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { createRecordStorage } from '@/shared/storage';

import { createSession } from './session';
import { SessionContext } from './SessionContext';
import { isForeground, subscribeToDeviceEvents } from './subscribeToDeviceEvents';

/** Renders `children` once the session, the outbox and the snapshot are restored from storage. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { apiUrl, fetch, secureStorage } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [session] = useState(() =>
    createSession({
      apiUrl,
      fetch,
      secureStorage,
      storage: createRecordStorage(AsyncStorage),
      queryClient,
      scheduleTimeout,
      isForeground,
      now: () => new Date(),
      random: Math.random,
    }),
  );
  const { isRestored, api, ledger } = useStore(session.state);

  useEffect(() => {
    const restoration = session.restore();
    const unsubscribe = subscribeToDeviceEvents(session);
    return () => {
      unsubscribe();
      void restoration.then(session.close);
    };
  }, [session]);

  if (!isRestored) return null;
  return (
    <SessionContext value={session}>
      <ApiContext value={api}>
        <LedgerContext value={ledger}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </LedgerContext>
      </ApiContext>
    </SessionContext>
  );
}
