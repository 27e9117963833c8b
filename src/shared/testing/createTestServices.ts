import { randomUUID } from 'node:crypto';
import { createElement } from 'react';
import { Text } from 'react-native';

import type { Services } from '@/shared/services';

import { createTestPush } from './createTestPush';
import { createMemoryDatabase } from './memoryDatabase';

/** Services whose calls a test can inspect. Dialogs confirm unless the test overrides them. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  const secrets = new Map<string, string>();
  const photo = { uri: 'file:///photo.jpg', mimeType: 'image/jpeg' };
  const voiceRecorder = {
    startRecording: jest.fn().mockResolvedValue(undefined),
    finishRecording: jest
      .fn()
      .mockResolvedValue({ uri: 'file:///note.m4a', mimeType: 'audio/mp4' }),
    discardRecording: jest.fn().mockResolvedValue(undefined),
    getInputLevel: () => 0,
  };
  const services: Services = {
    apiUrl: 'https://api.dueleaf.example',
    fetch: jest.fn().mockRejectedValue(new TypeError('Network request failed')),
    createId: randomUUID,
    secureStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async (key) => void secrets.delete(key),
    },
    database: createMemoryDatabase(),
    toast: { show: jest.fn(), dismiss: jest.fn() },
    dialogs: {
      confirm: jest.fn().mockResolvedValue(true),
      alert: jest.fn().mockResolvedValue(undefined),
    },
    DatePicker: jest.fn(() => null),
    sharing: {
      shareText: jest.fn().mockResolvedValue('shared'),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    links: {
      openUrl: jest.fn().mockResolvedValue(true),
      canOpenUrl: jest.fn().mockResolvedValue(true),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    push: createTestPush(),
    appleSignIn: { isAvailable: async () => false, requestCredential: jest.fn() },
    AppleSignInButton: ({ onPress }) =>
      createElement(Text, { role: 'button', onPress }, 'Continue with Apple'),
    googleSignIn: { isAvailable: async () => false, requestCredential: jest.fn() },
    camera: {
      takePhoto: jest.fn().mockResolvedValue(photo),
      getPendingPhoto: jest.fn().mockResolvedValue(photo),
      pickPhoto: jest.fn().mockResolvedValue(photo),
    },
    useVoiceRecorder: () => voiceRecorder,
    mediaFiles: {
      uploadFile: (request) => services.fetch(request),
      cacheFile: (name) => `file:///${name}`,
    },
    pickSpreadsheet: jest.fn().mockResolvedValue({ uri: 'file:///a.csv', mimeType: 'text/csv' }),
    uploadFiles: {
      saveFile: jest.fn().mockResolvedValue(undefined),
      getUri: async (name) => `file:///uploads/${name}`,
      hasFile: jest.fn().mockResolvedValue(true),
      deleteFile: jest.fn().mockResolvedValue(undefined),
      listNames: jest.fn().mockResolvedValue([]),
    },
    contacts: { pickContact: jest.fn().mockResolvedValue(null) },
    billing: {
      getStatus: jest.fn().mockResolvedValue({ state: 'unavailable' }),
      purchase: jest.fn(),
      restore: jest.fn(),
    },
    deviceLock: {
      authenticate: jest.fn().mockResolvedValue('authenticated'),
      setPreviewHidden: jest.fn().mockResolvedValue(undefined),
    },
    eraseCachedFiles: jest.fn().mockResolvedValue(undefined),
    setNativeAppearance: jest.fn(),
    setLayoutDirection: jest.fn().mockResolvedValue(undefined),
    ...overrides,
  };
  return services;
}
