import { screen, waitFor } from '@testing-library/react-native';

import {
  pressButton,
  pressControl,
  renderScreen,
  respondWithError,
  selectDate,
  typeText,
} from '@/shared/testing';

import { DEBTOR } from './support';
import { CustomerPhoneScreen, PromiseScreen, StatementPdfScreen } from '../screens/customerSheets';

const OPTIONS = {
  params: { customerId: DEBTOR.id },
  customers: [DEBTOR],
  role: 'recorder' as const,
};

describe('promise and note', () => {
  const customers = [{ ...DEBTOR, promisedPaymentDate: '2030-01-10', privateNote: 'Mornings' }];

  test('sends only the changed date', async () => {
    const { services, getWrites } = await renderScreen(PromiseScreen, { ...OPTIONS, customers });
    await selectDate(services, /^Promised to pay on/, '2030-02-10');

    await pressButton('Save');

    expect(getWrites()).toEqual([
      expect.objectContaining({ changes: { promisedPaymentDate: '2030-02-10' } }),
    ]);
  });

  test('removes a promise', async () => {
    const { getWrites } = await renderScreen(PromiseScreen, { ...OPTIONS, customers });
    await pressButton('Remove the promise');

    await pressButton('Save');

    expect(getWrites()).toMatchObject([{ changes: { promisedPaymentDate: null } }]);
  });

  test.each([
    [' Evenings ', 'Evenings'],
    [' ', null],
  ])('saves the note %p as %p', async (text, privateNote) => {
    const { getWrites } = await renderScreen(PromiseScreen, { ...OPTIONS, customers });
    await typeText('Private note', text);

    await pressButton('Save');

    expect(getWrites()).toMatchObject([{ changes: { privateNote } }]);
  });
});

describe('missing phone number', () => {
  const customers = [{ ...DEBTOR, phoneE164: null }];

  test('is saved in international form', async () => {
    const { getWrites } = await renderScreen(CustomerPhoneScreen, { ...OPTIONS, customers });
    await typeText('Phone', '052-345-6789');

    await pressButton('Save');

    expect(getWrites()).toMatchObject([{ changes: { phoneE164: '+972523456789' } }]);
  });

  test('is refused when it is too short', async () => {
    await renderScreen(CustomerPhoneScreen, { ...OPTIONS, customers });
    await typeText('Phone', '052');

    await pressButton('Save');

    expect(screen.getByText(/Check the phone number/)).toBeOnTheScreen();
  });
});

describe('statement PDF', () => {
  const PDF_ROUTE = 'GET /customers/{id}/statement-pdf';

  test('is shared for the chosen dates', async () => {
    const { server, services } = await renderScreen(StatementPdfScreen, {
      ...OPTIONS,
      customers: [{ ...DEBTOR, name: 'A/B إطارات' }],
      routes: {
        [PDF_ROUTE]: () => new Response('%PDF', { headers: { 'Content-Type': 'application/pdf' } }),
      },
    });
    await pressControl('radio', 'Other dates');
    await selectDate(services, /^From/, '2025-01-01');
    await selectDate(services, /^To,/, '2025-06-30');

    await pressButton('Share PDF');

    expect(server.getRequests(PDF_ROUTE)[0]?.query).toEqual({
      from: '2025-01-01',
      to: '2025-06-30',
    });
    await waitFor(() =>
      expect(services.sharing.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ name: 'A-B-إطارات_2025-01-01_2025-06-30.pdf' }),
      ),
    );
  });

  test('asks for a shorter period past the row limit', async () => {
    const routes = { [PDF_ROUTE]: respondWithError(422, 'validation_failed') };
    await renderScreen(StatementPdfScreen, { ...OPTIONS, routes });

    await pressButton('Share PDF');

    expect(await screen.findByText(/Choose a shorter period/)).toBeOnTheScreen();
  });

  test('needs a connection', async () => {
    await renderScreen(StatementPdfScreen, { ...OPTIONS, isOffline: true });

    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
  });
});
