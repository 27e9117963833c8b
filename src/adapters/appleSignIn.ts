import { AppleAuthenticationScope, isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { AppleCredential, SignInSheet } from '@/shared/services';

async function presentSheet(): Promise<AppleCredential> {
  const nonce = randomUUID();
  const { identityToken, authorizationCode, fullName } = await signInAsync({
    requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    // This value goes into the token as it is. Only the server is told the nonce behind it.
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
  });
  if (!identityToken || !authorizationCode) {
    throw new Error('signInAsync returned no identityToken or no authorizationCode');
  }
  const name = [fullName?.givenName, fullName?.familyName].join(' ').trim();
  return { identityToken, authorizationCode, nonce, name: name || null };
}

export const appleSignIn: SignInSheet<AppleCredential> = {
  async isAvailable() {
    return process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true' && isAvailableAsync();
  },

  requestCredential() {
    return presentSheet().catch((error: { code?: string }) => {
      if (error.code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    });
  },
};
