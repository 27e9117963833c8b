import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import type { IdentityCredential, SignInSheet } from '@/shared/services';

function getClientIds() {
  return {
    webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  };
}

export const googleSignIn: SignInSheet<IdentityCredential> = {
  async isAvailable() {
    const { webClientId, iosClientId } = getClientIds();
    if (Platform.OS === 'ios') return Boolean(iosClientId);
    // It rejects on a phone without Google Play services, such as a Huawei.
    return (
      Boolean(webClientId) &&
      GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: false }).catch(() => false)
    );
  },

  async requestCredential() {
    GoogleSignin.configure(getClientIds());
    // Otherwise Android reuses the last account without asking, also for the phone's next user.
    await GoogleSignin.signOut();
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') return null;

    const { idToken, user } = response.data;
    if (!idToken) {
      throw new Error('GoogleSignin.signIn returned no idToken; check webClientId');
    }
    return { identityToken: idToken, name: user.name || null };
  },
};
