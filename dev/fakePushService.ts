import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createMutex, ignoreError } from '@/shared/async';
import type { Push } from '@/shared/services';

import { fetchDevMessages } from './devMessages';

const POLL_INTERVAL_MS = 3_000;
const TOKEN_KEY = 'dev.push.token';
const LAST_CHEQUE_ID_KEY = 'dev.push.lastChequeId';

async function getOrCreateToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `dev-${randomUUID()}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

/** A fake of APNs and FCM: polls the dev server's pushes, and shows them through `push`. */
export function withFakePushService(push: Omit<Push, 'register'>, apiUrl: string): Push {
  const runExclusive = createMutex();
  let pollInterval: ReturnType<typeof setInterval> | undefined;

  async function showNewMessages(token: string): Promise<void> {
    const messages = await fetchDevMessages(apiUrl, token);
    const lastChequeId = await AsyncStorage.getItem(LAST_CHEQUE_ID_KEY);
    const lastIndex = messages.findIndex(({ data }) => data.chequeId === lastChequeId);
    for (const { text, data } of messages.slice(lastIndex + 1)) {
      const [title = '', body = ''] = text.split('\n');
      const { chequeId = '' } = data;
      await AsyncStorage.setItem(LAST_CHEQUE_ID_KEY, chequeId);
      await push.scheduleNotification({ chequeId, title, body, triggerAt: Date.now() });
    }
  }

  return {
    ...push,
    async register() {
      const token = await runExclusive(getOrCreateToken);
      pollInterval ??= setInterval(() => {
        runExclusive(() => showNewMessages(token)).catch(ignoreError);
      }, POLL_INTERVAL_MS);
      return { token, platform: 'android' };
    },
  };
}
