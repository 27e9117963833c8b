import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ApiContext } from '@/shared/api';
import { LedgerContext } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { UploadQueueContext } from '@/shared/uploads';

import { SessionContext } from './SessionContext';
import { getSharedSession } from './sharedSession';
import { subscribeToDeviceEvents } from './subscribeToDeviceEvents';

/** Renders `children` once the session and its ledger are restored from storage. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [{ session, queryClient, acquire, release }] = useState(() => getSharedSession(services));
  const [isAcquired, setIsAcquired] = useState(false);
  const { api, ledger, uploads } = useStore(session.state);

  useEffect(() => {
    void acquire().then(() => setIsAcquired(true));
    const unsubscribe = subscribeToDeviceEvents(session);
    return () => {
      unsubscribe();
      void release();
    };
  }, [session, acquire, release]);

  if (!isAcquired) return null;
  return (
    <SessionContext value={session}>
      <ApiContext value={api}>
        <LedgerContext value={ledger}>
          <UploadQueueContext value={uploads}>
            <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
          </UploadQueueContext>
        </LedgerContext>
      </ApiContext>
    </SessionContext>
  );
}
