import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Session, SessionState } from './session';

export const SessionContext = createContext<Session | null>(null);

export function useSessionContext(): Session {
  const session = use(SessionContext);
  if (!session) {
    throw new Error('A session hook was called outside SessionProvider');
  }
  return session;
}

export function useSessionState<Selection>(select: (state: SessionState) => Selection): Selection {
  return useStore(useSessionContext().state, select);
}
