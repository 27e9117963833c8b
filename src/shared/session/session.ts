import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient, removeMemberQueries, type ApiClient, type ApiError } from '@/shared/api';
import { createMutex, ignoreError } from '@/shared/async';
import {
  eraseCaches,
  eraseSyncedData,
  openLedger,
  type Ledger,
  type LedgerDependencies,
} from '@/shared/outbox';
import { openUploadQueue, type UploadDependencies, type UploadQueue } from '@/shared/uploads';

import { createCredentialStore, type CredentialDependencies } from './credentials';
import {
  collectEndedMembership,
  eraseAccountLedgers,
  getKeyPrefix,
  saveMembership,
  type EndedMembership,
} from './memberships';
import { migrateUnsentData } from './migrateUnsentData';
import { fetchProfile, hasSubscriptionChanged, type Profile } from './profile';

export interface SessionState {
  isRestored: boolean;
  /** The last known `GET /me`, or null when signed out. */
  profile: Profile | null;
  /** Whether the server, rather than the user, ended the last session. */
  hasExpired: boolean;
  endedMembership: EndedMembership | null;
  api: ApiClient;
  ledger: Ledger | null;
  uploads: UploadQueue | null;
}

export interface SessionActions {
  signIn(token: string): Promise<void>;
  signOut(): Promise<void>;
  refreshProfile(): Promise<void>;
  /** Applies a change that the server has confirmed, with no request. It never rejects. */
  amendProfile(changes: Partial<Profile>): Promise<void>;
  /** Sends the queued writes, pulls, and then sends the uploads. It never rejects. */
  syncNow(): Promise<void>;
  /** Signs out and erases the account's data from this device, unsent writes included. */
  eraseAccount(): Promise<void>;
  dismissEndedMembership(): Promise<void>;
}

export interface Session extends SessionActions {
  state: StoreApi<SessionState>;
  restore(): Promise<void>;
  /** Refreshes the profile and completes any offline sign-out. It never rejects. */
  refreshInBackground(): Promise<void>;
  close(): Promise<void>;
}

type SessionDependencies = LedgerDependencies & UploadDependencies & CredentialDependencies;

export function createSession(dependencies: SessionDependencies): Session {
  const { apiUrl, fetch, storage, database, queryClient } = dependencies;
  const credentials = createCredentialStore(dependencies);
  const signedOutState = {
    profile: null,
    hasExpired: false,
    endedMembership: null,
    api: createApiClient({ apiUrl, fetch }),
    ledger: null,
    uploads: null,
  };
  const state = createStore<SessionState>(() => ({ ...signedOutState, isRestored: false }));
  /** Guards every change of session. No request is awaited while it is held. */
  const runExclusive = createMutex();
  /** Outlives the session, because deleting the account can end that before `eraseAccount`. */
  let lastProfile: Profile | null = null;
  let startedRefreshCount = 0;
  let appliedRefreshIndex = 0;

  /** Runs `task` unless the session of `api` has ended, as it may have during a request. */
  function runInSession(api: ApiClient, task: (profile: Profile) => Promise<void>): Promise<void> {
    return runExclusive(async () => {
      const current = state.getState();
      if (current.api === api && current.profile) await task(current.profile);
    });
  }

  async function closeLedger(): Promise<void> {
    const { ledger, uploads } = state.getState();
    await Promise.all([uploads?.close(), ledger?.close()]);
    removeMemberQueries(queryClient);
  }

  /** A failure must not end or block a session. Another member's ledger erases the file again. */
  function eraseReplica(): Promise<void> {
    return database.erase().catch(ignoreError);
  }

  async function retryExpiryRefusals(): Promise<void> {
    const { profile, ledger, uploads } = state.getState();
    if (profile?.business?.subscriptionStatus === 'expired') return;
    await ledger?.retryRefused('subscription_expired').catch(ignoreError);
    uploads?.retryRefused('subscription_expired');
  }

  /** Publishes `profile`, with the ledger of its member. */
  async function activateProfile(api: ApiClient, profile: Profile): Promise<void> {
    const keyPrefix = getKeyPrefix(profile);
    const current = state.getState();
    lastProfile = profile;
    if (api === current.api && keyPrefix === getKeyPrefix(current.profile)) {
      state.setState({ profile });
      return;
    }

    await closeLedger();
    const endedMembership = await collectEndedMembership(storage, profile).catch(() => null);
    const memberId = profile.member?.id;
    const ledger =
      keyPrefix && memberId ? await openLedger(dependencies, api, { keyPrefix, memberId }) : null;
    if (!ledger) await eraseReplica();
    const uploads =
      keyPrefix && ledger ? openUploadQueue(dependencies, { api, ledger, keyPrefix }) : null;
    state.setState({ api, profile, ledger, uploads, endedMembership, hasExpired: false });
    void ledger?.syncNow();
  }

  function updateProfile(api: ApiClient, update: (profile: Profile) => Profile): Promise<void> {
    return runInSession(api, async (current) => {
      const profile = replaceEqualDeep(current, update(current));
      if (profile === current) return;
      await activateProfile(api, profile);
      if (hasSubscriptionChanged(current, profile)) await retryExpiryRefusals();
      await saveMembership(storage, profile);
      await credentials.saveProfile(profile);
    });
  }

  async function refreshProfile(): Promise<void> {
    const { api, profile } = state.getState();
    if (!profile) return;
    const index = ++startedRefreshCount;
    const fetchedProfile = await fetchProfile(api);
    // A slow response from before the user joined a business would look like a removal.
    if (index < appliedRefreshIndex) return;
    appliedRefreshIndex = index;
    await updateProfile(api, () => fetchedProfile);
  }

  async function endSession(profile: Profile, hasExpired: boolean): Promise<void> {
    await closeLedger();
    state.setState({ ...signedOutState, hasExpired });
    await credentials.remove();
    await eraseReplica();
    const keyPrefix = getKeyPrefix(profile);
    if (!keyPrefix) return;
    // A database restore can cause the 401, and the acknowledged writes are then the only copy.
    if (hasExpired) await eraseCaches(storage, keyPrefix);
    else await eraseSyncedData(storage, keyPrefix);
  }

  async function eraseAccount(profile: Profile): Promise<void> {
    await closeLedger();
    // The records go first: the end of the session deletes the photo files that have none.
    await eraseAccountLedgers(storage, profile).finally(() => endSession(profile, false));
  }

  async function handleApiError(api: ApiClient, error: ApiError): Promise<void> {
    const { code, isAccountDeleted } = error;
    if (isAccountDeleted) {
      await runInSession(api, eraseAccount);
    } else if (code === 'unauthenticated') {
      await runInSession(api, (profile) => endSession(profile, true));
    } else if (code === 'membership_required') {
      await updateProfile(api, (profile) => ({ ...profile, member: null, business: null }));
      await refreshProfile();
    } else if (code === 'subscription_expired') {
      if (state.getState().profile?.business?.subscriptionStatus !== 'expired')
        await refreshProfile();
    }
  }

  function createSessionClient(token: string): ApiClient {
    const onApiError = (error: ApiError) => void handleApiError(api, error).catch(ignoreError);
    const api: ApiClient = createApiClient({ apiUrl, fetch, token, onApiError });
    return api;
  }

  async function signIn(token: string): Promise<void> {
    const api = createSessionClient(token);
    const profile = await fetchProfile(api);
    await runExclusive(async () => {
      const previousProfile = state.getState().profile;
      if (previousProfile) await endSession(previousProfile, false);
      // Completes a sign-out that a crash has interrupted.
      const keyPrefix = getKeyPrefix(profile);
      await eraseReplica();
      if (keyPrefix) await eraseCaches(storage, keyPrefix);
      await saveMembership(storage, profile);
      await credentials.save(token, profile);
      await activateProfile(api, profile);
      await retryExpiryRefusals();
    });
  }

  async function restoreCredentials(): Promise<void> {
    const stored = await runExclusive(async () => {
      const loaded = await credentials.load();
      if (loaded?.profile) await activateProfile(createSessionClient(loaded.token), loaded.profile);
      return loaded;
    });
    if (stored && !stored.profile) await signIn(stored.token);
  }

  async function refreshInBackground(): Promise<void> {
    await Promise.allSettled([refreshProfile(), credentials.revokeTokens()]);
  }

  return {
    state,
    signIn,
    refreshProfile,
    amendProfile(changes) {
      // A refresh that is in flight may have been answered before the change.
      appliedRefreshIndex = ++startedRefreshCount;
      const { api } = state.getState();
      return updateProfile(api, (profile) => ({ ...profile, ...changes })).catch(ignoreError);
    },
    refreshInBackground,
    async restore() {
      await migrateUnsentData(storage).catch(ignoreError);
      await restoreCredentials().catch(ignoreError);
      state.setState({ isRestored: true });
      void refreshInBackground();
    },
    async syncNow() {
      const { ledger, uploads } = state.getState();
      await ledger?.syncNow();
      await uploads?.sendNow();
    },
    async signOut() {
      await runInSession(state.getState().api, async (profile) => {
        await credentials.markForRevocation().catch(ignoreError);
        await endSession(profile, false);
      });
      void refreshInBackground();
    },
    eraseAccount: () =>
      runExclusive(async () => {
        if (lastProfile) await eraseAccount(lastProfile);
      }),
    dismissEndedMembership: () =>
      runExclusive(async () => {
        const { endedMembership } = state.getState();
        if (!endedMembership) return;
        await storage.remove(await storage.listKeys(endedMembership.keyPrefix));
        state.setState({ endedMembership: null });
      }),
    close: () => runExclusive(closeLedger),
  };
}
