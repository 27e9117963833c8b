import type { Billing } from '@/shared/services';

function rejectWithoutStore(): Promise<never> {
  return Promise.reject(new Error('No store is attached to Billing; see docs/subscription.md'));
}

export const billing: Billing = {
  getStatus: async () => ({ state: 'unavailable' }),
  purchase: rejectWithoutStore,
  restore: rejectWithoutStore,
};
