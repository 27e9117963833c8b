import { create } from 'zustand';

import { addDays, getToday } from '@/shared/lib/dates';
import type { Billing } from '@/shared/services';

export const STORE_STATES = ['setup', 'active', 'expired'] as const;
export const PURCHASE_OUTCOMES = ['success', 'cancel', 'failure'] as const;

export interface FakeStore {
  state: (typeof STORE_STATES)[number];
  purchaseOutcome: (typeof PURCHASE_OUTCOMES)[number];
}

const PLAN = { title: 'Dueleaf Monthly', price: '$9.99' };

export const useFakeStore = create<FakeStore>(() => ({
  state: 'setup',
  purchaseOutcome: 'success',
}));

function createReceipt(): string {
  return `dev:${addDays(getToday('UTC'), 30)}`;
}

export const fakeBilling: Billing = {
  async getStatus() {
    const { state } = useFakeStore.getState();
    return state === 'active'
      ? { state, plan: PLAN, receipt: createReceipt() }
      : { state, plan: PLAN };
  },
  async purchase() {
    const { purchaseOutcome } = useFakeStore.getState();
    if (purchaseOutcome === 'failure') throw new Error('purchaseOutcome is set to failure');
    if (purchaseOutcome === 'cancel') return null;
    useFakeStore.setState({ state: 'active' });
    return createReceipt();
  },
  restore: async () => (useFakeStore.getState().state === 'active' ? createReceipt() : null),
};
