import { useMutation, useQuery } from '@tanstack/react-query';

import { unwrapResponse, useApi, useCapabilities } from '@/shared/api';
import { useServices } from '@/shared/services';
import { useSessionActions } from '@/shared/session';

import { getDeviceName } from './deviceName';

const PROVIDERS = ['apple', 'google'] as const;
export type Provider = (typeof PROVIDERS)[number];

/** Lists the providers that both the server and this device support. */
export function useAvailableProviders(): Provider[] {
  const { appleSignIn, googleSignIn } = useServices();
  const capabilities = useCapabilities().data;
  const { data: deviceSupport } = useQuery({
    queryKey: ['signInProviders'],
    queryFn: async () => ({
      apple: await appleSignIn.isAvailable(),
      google: await googleSignIn.isAvailable(),
    }),
  });

  return PROVIDERS.filter(
    (provider) =>
      deviceSupport?.[provider] && capabilities?.services.includes(`${provider}_sign_in`),
  );
}

/** Opens a provider's sheet and signs in. Closing the sheet is not an error. */
export function useProviderSignIn() {
  const api = useApi();
  const { appleSignIn, googleSignIn } = useServices();
  const { signIn } = useSessionActions();

  async function requestSession(provider: Provider) {
    const deviceName = getDeviceName();
    if (provider === 'apple') {
      const body = await appleSignIn.requestCredential();
      return body && unwrapResponse(api.POST('/auth/apple', { body: { ...body, deviceName } }));
    }
    const body = await googleSignIn.requestCredential();
    return body && unwrapResponse(api.POST('/auth/google', { body: { ...body, deviceName } }));
  }

  return useMutation({
    async mutationFn(provider: Provider) {
      const session = await requestSession(provider);
      if (session) await signIn(session.token);
    },
  });
}
