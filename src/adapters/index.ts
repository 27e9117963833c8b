import { randomUUID } from 'expo-crypto';
import { canOpenURL, openURL } from 'expo-linking';

import type { Services } from '@/shared/services';

import { appleSignIn } from './appleSignIn';
import { DatePicker } from './datePicker';
import { dialogs } from './dialogs';
import { googleSignIn } from './googleSignIn';
import { setLayoutDirection } from './layoutDirection';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { toast } from './toast';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    fetch,
    createId: randomUUID,
    secureStorage,
    toast,
    dialogs,
    DatePicker,
    sharing,
    links: { openUrl: openURL, canOpenUrl: canOpenURL },
    appleSignIn,
    googleSignIn,
    setLayoutDirection,
  };
}
