import { z } from 'zod';

import { eraseSyncedData } from '@/shared/outbox';
import type { RecordStorage } from '@/shared/storage';

import type { Profile } from './profile';
import { readUnsentData, type UnsentData } from './unsentData';

const ROOT_PREFIX = 'ledger/';
const MEMBERSHIP_KEY = 'membership';

const membershipSchema = z.object({
  keyPrefix: z.string(),
  business: z.object({ name: z.string(), currency: z.string(), timezone: z.string() }),
});
const MEMBERSHIP_FORMAT = { version: 1, schema: membershipSchema };

/** A membership whose data is on this device although the user no longer has it. */
export type EndedMembership = z.infer<typeof membershipSchema> & UnsentData;

/** Returns the prefix of every storage key of the profile's member, or null without a member. */
export function getKeyPrefix(profile: Profile | null): string | null {
  if (!profile?.member || !profile.business) return null;
  return `${ROOT_PREFIX}${profile.userId}/${profile.business.id}/${profile.member.id}/`;
}

/** Stores what is needed to describe the member's unsent writes after the membership has ended. */
export async function saveMembership(storage: RecordStorage, profile: Profile): Promise<void> {
  const keyPrefix = getKeyPrefix(profile);
  if (!keyPrefix || !profile.business) return;
  const { name, currency, timezone } = profile.business;
  await storage.write(MEMBERSHIP_FORMAT, [
    [keyPrefix + MEMBERSHIP_KEY, { keyPrefix, business: { name, currency, timezone } }],
  ]);
}

/** Finds a membership that the user has lost, and erases all of its data but what is unsent. */
export async function collectEndedMembership(
  storage: RecordStorage,
  profile: Profile,
): Promise<EndedMembership | null> {
  const keys = await storage.listKeys(`${ROOT_PREFIX}${profile.userId}/`);
  const memberships = await storage.read(
    MEMBERSHIP_FORMAT,
    keys.filter((key) => key.endsWith(MEMBERSHIP_KEY)),
  );
  const ended = memberships.find(
    (membership) => membership && membership.keyPrefix !== getKeyPrefix(profile),
  );
  if (!ended) return null;

  await eraseSyncedData(storage, ended.keyPrefix);
  return { ...ended, ...(await readUnsentData(storage, ended.keyPrefix)) };
}

/** Erases every ledger of the user, and other users' copies of a business that the user owns. */
export async function eraseAccountLedgers(storage: RecordStorage, profile: Profile): Promise<void> {
  const keys = await storage.listKeys(ROOT_PREFIX);
  const ownedBusinessId = profile.member?.role === 'owner' ? profile.business?.id : null;
  await storage.remove(
    keys.filter((key) => {
      const [, userId, businessId] = key.split('/');
      return userId === profile.userId || businessId === ownedBusinessId;
    }),
  );
}
