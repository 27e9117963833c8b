import { act, screen } from '@testing-library/react-native';
import { setTimeout as sleep } from 'node:timers/promises';

import { DEBOUNCE_DELAY_MS } from '@/shared/lib/useDebouncedValue';
import {
  buildChequeRow,
  buildCustomerRow,
  buildEntryRow,
  flushUpdates,
  pressButton,
  renderScreen,
  typeText,
} from '@/shared/testing';

import { LedgerScreen } from '../screens/LedgerScreen';

const CUSTOMER = buildCustomerRow({ id: 'customer-1', balance: '900.00' });
const INVOICE = buildEntryRow({ note: 'Invoice 20431', amount: '8226.00' });
const CHEQUE = buildChequeRow({ customerId: CUSTOMER.id, number: '007781', status: 'cleared' });

async function searchLedger(query, options = {}) {
  const result = await renderScreen(LedgerScreen, {
    customers: [CUSTOMER],
    entries: [INVOICE],
    cheques: [CHEQUE],
    isOffline: true,
    ...options,
  });
  await typeText('Search the ledger', query);
  await act(() => sleep(DEBOUNCE_DELAY_MS));
  await flushUpdates();
  return result;
}

test.each(['20431', '٢٠٤٣', 'invoice', '8,226', '₪8226.00'])(
  '"%s" finds the entry',
  async (query) => {
    await searchLedger(query);

    expect(await screen.findByText('Invoice 20431')).toBeOnTheScreen();
  },
);

test.each(['7781', '007781', '778'])('"%s" finds the settled cheque', async (query) => {
  await searchLedger(query);

  expect(await screen.findByText('Arab Bank · 007781')).toBeOnTheScreen();
});

test('a found entry opens its detail', async () => {
  const { getCurrentRoute } = await searchLedger('20431');
  await screen.findByText('Entries');

  await pressButton(/Invoice/);

  expect(getCurrentRoute()).toEqual({ name: 'EntryDetail', params: { entryId: INVOICE.id } });
});

test('an SQL wildcard matches no entry', async () => {
  await searchLedger('%');

  expect(screen.queryByText('Entries')).toBeNull();
});

test('a number that matches nothing is not offered as a name', async () => {
  await searchLedger('55555');

  await screen.findByText(/^Nothing matches/);

  expect(screen.queryByText('Add as a new customer')).toBeNull();
});

test('Show more lists the older entries', async () => {
  const entries = Array.from({ length: 7 }, (_, index) =>
    buildEntryRow({ note: `Rebar ${index}` }),
  );
  await searchLedger('rebar', { entries });
  await screen.findByText('Show more');

  await pressButton('Show more');

  expect(await screen.findByText('Rebar 0')).toBeOnTheScreen();
});
