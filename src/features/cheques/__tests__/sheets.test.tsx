import { screen } from '@testing-library/react-native';

import { parseCheque } from '@/shared/outbox';
import {
  buildChequeRow,
  buildCustomerRow,
  pressButton,
  pressControl,
  renderScreen,
  typeText,
} from '@/shared/testing';

import { ChequeBounceScreen } from '../screens/ChequeBounceScreen';
import { ChequeEndorsementScreen } from '../screens/ChequeEndorsementScreen';

const CUSTOMER = buildCustomerRow({ balance: '100.00' });
const CHEQUE = buildChequeRow({ customerId: CUSTOMER.id, amount: '200.00' });
const OPTIONS = {
  customers: [CUSTOMER],
  cheques: [CHEQUE],
  params: { cheque: parseCheque(CHEQUE) },
  isOffline: true,
};

describe('a bounce', () => {
  test('needs neither a reason nor a fee', async () => {
    const { getWrites } = await renderScreen(ChequeBounceScreen, OPTIONS);

    await pressButton('Mark bounced');

    expect(getWrites()).toMatchObject([{ kind: 'bounceCheque', reason: null, feeAmount: null }]);
  });

  test('is queued with its reason and fee', async () => {
    const { getWrites } = await renderScreen(ChequeBounceScreen, OPTIONS);
    await pressControl('radio', 'No funds');
    await typeText(/^Bank fee/, '٣٥');

    await pressButton('Mark bounced');

    expect(getWrites()).toMatchObject([{ reason: 'no_funds', feeAmount: 35_00 }]);
  });

  test('shows the new balance with the fee', async () => {
    await renderScreen(ChequeBounceScreen, OPTIONS);

    await typeText(/^Bank fee/, '35');

    expect(screen.getByText('₪335.00')).toBeOnTheScreen();
  });

  test('with an unreadable fee is not queued', async () => {
    const { getWrites } = await renderScreen(ChequeBounceScreen, OPTIONS);
    await typeText(/^Bank fee/, '3,5,0');

    await pressButton('Mark bounced');

    expect(getWrites()).toEqual([]);
  });

  test('is not offered for a cheque that another member has cleared', async () => {
    await renderScreen(ChequeBounceScreen, {
      ...OPTIONS,
      cheques: [{ ...CHEQUE, status: 'cleared' }],
    });

    expect(screen.getByRole('button', { name: 'Mark bounced' })).toBeDisabled();
  });
});

describe('passing a cheque on', () => {
  test('records to whom', async () => {
    const { getWrites } = await renderScreen(ChequeEndorsementScreen, OPTIONS);
    await typeText('Passed on to', 'Carmel Cement');

    await pressButton('Pass on');

    expect(getWrites()).toMatchObject([
      { changes: { location: 'endorsed', endorseeName: 'Carmel Cement' } },
    ]);
  });

  test.each([' ', '\u200f'])('refuses the name %j', async (name) => {
    const { getWrites } = await renderScreen(ChequeEndorsementScreen, OPTIONS);
    await typeText('Passed on to', name);

    await pressButton('Pass on');

    expect(getWrites()).toEqual([]);
  });
});
