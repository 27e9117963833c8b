import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { unwrapResponse, useApi } from '@/shared/api';
import { useLanguage } from '@/shared/i18n';
import { useSessionActions } from '@/shared/session';

export function useSendCode() {
  const api = useApi();
  const language = useLanguage();

  return useMutation({
    mutationFn: (contact: string) =>
      unwrapResponse(api.POST('/auth/code', { body: { contact, language } })),
  });
}

export function useCodeSignIn(contact: string) {
  const api = useApi();
  const { signIn } = useSessionActions();
  // A code works once, so a retry after `signIn` fails has to reuse its token.
  const verification = useRef<{ token: string }>(null);

  return useMutation({
    async mutationFn(code: string) {
      verification.current ??= await unwrapResponse(
        api.POST('/auth/verify', { body: { contact, code } }),
      );
      await signIn(verification.current.token);
    },
  });
}
