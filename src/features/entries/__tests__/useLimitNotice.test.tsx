import { buildCustomerRow, buildEntryWrite, buildLedgerBody, renderScreen } from '@/shared/testing';

import { useLimitNotice } from '../hooks/useLimitNotice';

const CUSTOMER = buildCustomerRow({ balance: '700.00', limitAmount: '1000.00' });

function NoticeHost() {
  useLimitNotice();
  return null;
}

/** Sends a queued debt, and pulls the balance that the server then has. */
async function syncDebt(amount, serverBalance) {
  const write = buildEntryWrite(CUSTOMER.id, { amount });
  const { server, services, syncNow } = await renderScreen(NoticeHost, {
    customers: [CUSTOMER],
    writes: [write],
  });
  server.routes['POST /entries'] = { id: write.clientId, revision: 3 };
  server.routes['GET /ledger'] = buildLedgerBody({
    revision: 3,
    customers: [{ ...CUSTOMER, balance: serverBalance }],
  });
  await syncNow();
  return services.dialogs.alert;
}

test("a debt that passes a warn limit only with another phone's gets a notice", async () => {
  const alert = await syncDebt(200_00, '1150.00');

  expect(alert).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringContaining('₪150.00 over the limit') }),
  );
});

test.each([
  ['that stays within the limit', 200_00, '1000.00'],
  ['that was confirmed past the limit', 400_00, '1100.00'],
])('a debt %s gets no notice', async (_, amount, serverBalance) => {
  expect(await syncDebt(amount, serverBalance)).not.toHaveBeenCalled();
});
