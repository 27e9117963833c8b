import { createContext, use } from 'react';

import type { ApiClient } from './client';

export const ApiContext = createContext<ApiClient | null>(null);

/** Returns the client of the current session, or one without a token when signed out. */
export function useApi(): ApiClient {
  const api = use(ApiContext);
  if (!api) {
    throw new Error('useApi was called outside SessionProvider');
  }
  return api;
}
