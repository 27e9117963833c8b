import { renderScreen } from '@/shared/testing';

import { useReceiptRecovery } from '../hooks/useReceiptRecovery';

function ReceiptRecovery() {
  useReceiptRecovery();
  return null;
}

test.each([
  { role: 'owner', subscriptionStatus: 'expired', state: 'active', expectedCount: 1 },
  { role: 'owner', subscriptionStatus: 'expired', state: 'expired', expectedCount: 0 },
  { role: 'owner', subscriptionStatus: 'active', state: 'active', expectedCount: 0 },
  { role: 'recorder', subscriptionStatus: 'expired', state: 'active', expectedCount: 0 },
] as const)(
  'submits $expectedCount receipts as $role when the server is $subscriptionStatus and the store is $state',
  async ({ role, subscriptionStatus, state, expectedCount }) => {
    const getStatus = jest.fn().mockResolvedValue({ state, receipt: 'receipt' });

    const { server } = await renderScreen(ReceiptRecovery, {
      role,
      business: { subscriptionStatus },
      services: { billing: { getStatus, purchase: jest.fn(), restore: jest.fn() } },
    });

    expect(server.getRequests('POST /subscription/receipts')).toHaveLength(expectedCount);
  },
);
