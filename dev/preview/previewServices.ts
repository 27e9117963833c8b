import { randomUUID } from 'expo-crypto';

import type { Services } from '@/shared/services';

import { getDevApiUrl } from '../apiUrl';
import { createDevServices } from '../devServices';
import { withFakePushService } from '../fakePushService';
import { chooseFile } from './chooseFile';
import { contacts } from './ContactPickerHost';
import { database } from './database';
import { DatePicker } from './DatePicker';
import { deviceLock } from './deviceLock';
import { dialogs } from './DialogHost';
import { camera, mediaFiles, voiceRecorder } from './media';
import { notifications } from './notifications';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { toast } from './ToastHost';
import { uploadFiles } from './uploadFiles';

export function createPreviewServices(): Services {
  // Each end-to-end worker points the same export at its own server.
  const apiUrl = localStorage.getItem('preview.apiUrl') ?? getDevApiUrl();
  return {
    ...createDevServices(apiUrl, dialogs),
    fetch: (input, init) => fetch(input, init),
    createId: randomUUID,
    secureStorage,
    database,
    toast,
    dialogs,
    DatePicker,
    sharing,
    push: withFakePushService(notifications, apiUrl),
    camera,
    useVoiceRecorder: () => voiceRecorder,
    mediaFiles,
    uploadFiles,
    contacts,
    pickSpreadsheet: () => chooseFile('.xlsx,.xls,.ods,.csv,.txt'),
    // expo-linking would replace the preview's own page.
    links: {
      openUrl: async (url) => window.open(url),
      canOpenUrl: async () => true,
      openSettings: () => dialogs.alert({ title: 'System settings', confirmLabel: 'OK' }),
    },
    deviceLock,
    eraseCachedFiles: async () => undefined,
    setNativeAppearance: () => undefined,
    async setLayoutDirection(direction) {
      document.dir = direction;
    },
  };
}
