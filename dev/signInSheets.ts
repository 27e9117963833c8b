import { i18n } from '@/shared/i18n';
import type { AppleCredential, Dialogs, IdentityCredential, SignInSheet } from '@/shared/services';

import { FakeAppleSignInButton } from './FakeAppleSignInButton';

const USER_NAME = 'Sami Odeh';

/** Dialogs in place of Apple's and Google's sheets. The dev server signs their tokens. */
export function createSignInSheets(apiUrl: string, dialogs: Dialogs) {
  function createSheet<Credential>(provider: 'apple' | 'google'): SignInSheet<Credential> {
    const email = `${provider}@dueleaf.example`;
    return {
      isAvailable: async () => true,
      async requestCredential() {
        const isConfirmed = await dialogs.confirm({
          title: i18n.t(`auth:${provider}.continue`),
          message: `${USER_NAME}\n${email}`,
          confirmLabel: i18n.t('continue'),
          cancelLabel: i18n.t('cancel'),
        });
        if (!isConfirmed) return null;
        const response = await fetch(`${apiUrl}/dev/credentials/${provider}?email=${email}`, {
          method: 'POST',
        });
        return { ...(await response.json()), name: USER_NAME };
      },
    };
  }

  return {
    appleSignIn: createSheet<AppleCredential>('apple'),
    AppleSignInButton: FakeAppleSignInButton,
    googleSignIn: createSheet<IdentityCredential>('google'),
  };
}
