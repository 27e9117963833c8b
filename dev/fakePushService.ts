import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createMutex, ignoreError } from '@/shared/async';
import type { Push } from '@/shared/services';

import { fetchDevMessages } from './devMessages';

const POLL_INTERVAL_MS = 3_000;
const TOKEN_KEY = 'dev.push.token';
const LAST_MESSAGE_KEY = 'dev.push.lastMessage';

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
    const lastMessage = await AsyncStorage.getItem(LAST_MESSAGE_KEY);
    const lastIndex = messages.findLastIndex((message) => JSON.stringify(message) === lastMessage);
    for (const message of messages.slice(lastIndex + 1)) {
      const [title = '', body = ''] = message.text.split('\n');
      const { chequeId = '' } = message.data;
      await AsyncStorage.setItem(LAST_MESSAGE_KEY, JSON.stringify(message));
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
