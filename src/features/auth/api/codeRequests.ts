import { useMutation, useQueryClient } from '@tanstack/react-query';

import { hasErrorCode, unwrapResponse, useApi, type Schemas } from '@/shared/api';
import { useLanguage } from '@/shared/i18n';

export type CodePurpose = Schemas['CodePurpose'];

/** A code works for 10 minutes. This leaves time to type it. */
const REUSE_PERIOD_MS = 8 * 60_000;

function getSentAtKey(purpose: CodePurpose, contact: string) {
  return ['codeSentAt', purpose, contact];
}

export function useSendCode(purpose: CodePurpose) {
  const api = useApi();
  const language = useLanguage();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn(contact: string) {
      await unwrapResponse(api.POST('/auth/code', { body: { contact, language, purpose } }));
      queryClient.setQueryData(getSentAtKey(purpose, contact), Date.now());
    },
  });
}

/** Sends a code unless an earlier one still works, since each counts towards an hourly limit. */
export function useEnsureCode(purpose: CodePurpose) {
  const queryClient = useQueryClient();
  const sendCode = useSendCode(purpose);

  return useMutation({
    async mutationFn(contact: string) {
      const sentAtMs = queryClient.getQueryData<number>(getSentAtKey(purpose, contact)) ?? 0;
      if (Date.now() - sentAtMs > REUSE_PERIOD_MS) await sendCode.mutateAsync(contact);
    },
  });
}

/** Runs `redeemCode`. Unless the code was only mistyped, the next request sends a new one. */
export function useRedeemCode(
  purpose: CodePurpose,
  contact: string,
  redeemCode: (code: string) => Promise<unknown>,
) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (code: string) => redeemCode(code),
    onSettled(_data, error) {
      if (hasErrorCode(error, 'code_invalid')) return;
      queryClient.removeQueries({ queryKey: getSentAtKey(purpose, contact) });
    },
  });
}
