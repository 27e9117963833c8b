import { render, screen } from '@testing-library/react-native';

import { buildChequeRow, createTestPush, prepareDevice } from '@/shared/testing';

import { App } from '../App';

test('a launch from a notification opens its cheque without a connection', async () => {
  const cheque = buildChequeRow({ number: '000417' });
  const push = createTestPush({
    onOpen(listener) {
      listener(cheque.id);
      return jest.fn();
    },
  });
  const { services } = await prepareDevice({
    cheques: [cheque],
    services: { push },
    isOffline: true,
  });

  render(<App services={services} />);

  expect(await screen.findByText('Cheque 000417', {}, { timeout: 20_000 })).toBeOnTheScreen();
});
