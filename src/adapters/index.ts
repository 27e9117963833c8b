import { randomUUID } from 'expo-crypto';
import { canOpenURL, openSettings, openURL } from 'expo-linking';
import { Appearance } from 'react-native';

import type { Services } from '@/shared/services';

import { appleSignIn } from './appleSignIn';
import { AppleSignInButton } from './AppleSignInButton';
import { billing } from './billing';
import { eraseCachedFiles } from './cachedFiles';
import { camera } from './camera';
import { contacts } from './contacts';
import { createDatabase } from './database';
import { DatePicker } from './datePicker';
import { deviceLock } from './deviceLock';
import { dialogs } from './dialogs';
import { googleSignIn } from './googleSignIn';
import { setLayoutDirection } from './layoutDirection';
import { createMediaFiles } from './mediaFiles';
import { pickSpreadsheet } from './pickSpreadsheet';
import { createPush } from './push';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { toast } from './toast';
import { createUploadFiles } from './uploadFiles';
import { useVoiceRecorder } from './useVoiceRecorder';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    fetch,
    createId: randomUUID,
    secureStorage,
    database: createDatabase(),
    toast,
    dialogs,
    DatePicker,
    sharing,
    links: { openUrl: openURL, canOpenUrl: canOpenURL, openSettings },
    push: createPush(),
    camera,
    useVoiceRecorder,
    mediaFiles: createMediaFiles(),
    uploadFiles: createUploadFiles(),
    contacts,
    pickSpreadsheet,
    appleSignIn,
    AppleSignInButton,
    googleSignIn,
    billing,
    deviceLock,
    eraseCachedFiles,
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    setLayoutDirection,
  };
}
