import type { APIRequestContext } from '@playwright/test';

import { unwrapResponse, type Account } from './api';

export async function expireSubscription(
  request: APIRequestContext,
  apiUrl: string,
  owner: Account,
) {
  const { business } = await unwrapResponse(owner.api.GET('/me'));
  await request.put(`${apiUrl}/dev/businesses/${business?.id}/subscription`, {
    data: { status: 'expired' },
    failOnStatusCode: true,
  });
}
