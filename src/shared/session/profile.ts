import { z } from 'zod';

import { ConnectionError, unwrapResponse, type ApiClient, type ResponseBody } from '@/shared/api';

export type Profile = ResponseBody<'/me'>;
export type Business = NonNullable<Profile['business']>;
export type Member = NonNullable<Profile['member']>;

const requiredFieldsSchema = z.object({
  userId: z.string(),
  member: z.object({ id: z.string() }).nullable(),
  business: z.object({ id: z.string() }).nullable(),
});

export function isProfile(data: unknown): data is Profile {
  return requiredFieldsSchema.safeParse(data).success;
}

/** A renewal changes `paidUntil`, also on a phone that never saw the status `expired`. */
export function hasSubscriptionChanged({ business }: Profile, updated: Profile): boolean {
  return (
    business?.subscriptionStatus !== updated.business?.subscriptionStatus ||
    business?.paidUntil !== updated.business?.paidUntil
  );
}

export async function fetchProfile(api: ApiClient): Promise<Profile> {
  const profile = await unwrapResponse(api.GET('/me'));
  // A proxy's JSON has no member either, and must not be read as a removal.
  if (!isProfile(profile)) throw new ConnectionError('The response to GET /me was not a profile');
  return profile;
}
