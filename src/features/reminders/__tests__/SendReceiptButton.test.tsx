import { screen } from '@testing-library/react-native';

import { buildEntryWrite, pressButton, renderScreen, respondWithError } from '@/shared/testing';

import { buildMessage, DEBTOR } from './support';
import { SendReceiptButton } from '../components/SendReceiptButton';

const RECEIPT_ROUTE = 'GET /entries/entry-1/receipt';

function DebtorReceiptButton() {
  return <SendReceiptButton customerId={DEBTOR.id} entryId="entry-1" />;
}

test('opens WhatsApp with the receipt', async () => {
  const receipt = buildMessage('We received 40.00');
  const { services } = await renderScreen(DebtorReceiptButton, {
    routes: { [RECEIPT_ROUTE]: receipt },
  });

  await pressButton('Send receipt');

  expect(services.links.openUrl).toHaveBeenCalledWith(receipt.whatsappUrl);
});

test('is disabled while the customer has an unsent write', async () => {
  await renderScreen(DebtorReceiptButton, {
    customers: [DEBTOR],
    writes: [buildEntryWrite(DEBTOR.id)],
  });

  expect(screen.getByRole('button', { name: 'Send receipt' })).toBeDisabled();
});

test('says that another phone has undone the entry', async () => {
  await renderScreen(DebtorReceiptButton, {
    routes: { [RECEIPT_ROUTE]: respondWithError(409, 'already_undone') },
  });

  await pressButton('Send receipt');

  expect(await screen.findByRole('alert')).toHaveTextContent(/already undone/);
});
