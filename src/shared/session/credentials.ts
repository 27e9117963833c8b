import { z } from 'zod';

import { createApiClient, hasErrorCode, unwrapResponse } from '@/shared/api';
import { createMutex } from '@/shared/async';
import type { Services } from '@/shared/services';
import type { RecordFormat, RecordStorage } from '@/shared/storage';

import { isProfile, type Profile } from './profile';

const TOKEN_KEY = 'sessionToken';
const UNREVOKED_TOKENS_KEY = 'unrevokedTokens';
const PROFILE_KEY = 'session/profile';
const PROFILE_FORMAT: RecordFormat<Profile> = { version: 1, schema: z.custom<Profile>(isProfile) };

export interface CredentialDependencies extends Pick<
  Services,
  'apiUrl' | 'fetch' | 'secureStorage'
> {
  storage: RecordStorage;
}

export interface CredentialStore {
  /** `profile` is undefined when the stored one is unreadable. */
  load(): Promise<{ token: string; profile: Profile | undefined } | null>;
  save(token: string, profile: Profile): Promise<void>;
  saveProfile(profile: Profile): Promise<void>;
  remove(): Promise<void>;
  /** Remembers the token until `revokeTokens` reaches the server, as sign-out also works offline. */
  markForRevocation(): Promise<void>;
  revokeTokens(): Promise<void>;
}

export function createCredentialStore({
  apiUrl,
  fetch,
  secureStorage,
  storage,
}: CredentialDependencies): CredentialStore {
  const runExclusive = createMutex();

  async function readUnrevokedTokens(): Promise<string[]> {
    return JSON.parse((await secureStorage.getItem(UNREVOKED_TOKENS_KEY)) ?? '[]');
  }

  function updateUnrevokedTokens(update: (tokens: string[]) => string[]): Promise<void> {
    return runExclusive(async () => {
      const tokens = update(await readUnrevokedTokens());
      await secureStorage.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens));
    });
  }

  async function revokeToken(token: string): Promise<void> {
    try {
      await unwrapResponse(createApiClient({ apiUrl, fetch, token }).POST('/auth/sign-out'));
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
    }
    await updateUnrevokedTokens((tokens) => tokens.filter((other) => other !== token));
  }

  function saveProfile(profile: Profile): Promise<void> {
    return storage.write(PROFILE_FORMAT, [[PROFILE_KEY, profile]]);
  }

  return {
    async load() {
      const token = await secureStorage.getItem(TOKEN_KEY);
      const profileKeys = await storage.listKeys(PROFILE_KEY);
      // The iOS keychain outlives an uninstall, so a token alone is not a session.
      if (!token || profileKeys.length === 0) return null;
      const [profile] = await storage.read(PROFILE_FORMAT, profileKeys);
      return { token, profile };
    },
    async save(token, profile) {
      // In this order, a crash never pairs one user's token with another user's profile.
      await storage.remove([PROFILE_KEY]);
      await secureStorage.setItem(TOKEN_KEY, token);
      await saveProfile(profile);
    },
    saveProfile,
    async remove() {
      await Promise.all([secureStorage.removeItem(TOKEN_KEY), storage.remove([PROFILE_KEY])]);
    },
    async markForRevocation() {
      const token = await secureStorage.getItem(TOKEN_KEY);
      if (token) await updateUnrevokedTokens((tokens) => [...tokens, token]);
    },
    async revokeTokens() {
      await Promise.all((await readUnrevokedTokens()).map(revokeToken));
    },
  };
}
