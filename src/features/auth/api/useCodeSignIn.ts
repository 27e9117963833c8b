import { useRef } from 'react';

import { unwrapResponse, useApi } from '@/shared/api';
import { useSessionActions } from '@/shared/session';

import { getDeviceName } from './deviceName';

export function useCodeSignIn(contact: string): (code: string) => Promise<void> {
  const api = useApi();
  const { signIn } = useSessionActions();
  // A code works once, so a retry after `signIn` fails has to reuse its token.
  const verification = useRef<{ token: string }>(null);

  return async (code) => {
    verification.current ??= await unwrapResponse(
      api.POST('/auth/verify', { body: { contact, code, deviceName: getDeviceName() } }),
    );
    await signIn(verification.current.token);
  };
}
