import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContext } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { getToday } from '@/shared/lib/dates';
import type { CustomerRow } from '@/shared/outbox';
import {
  buildChequeRow,
  buildCustomerRow,
  buildEntryWrite,
  failNextStorageWrite,
  flushUpdates,
  listStoredKeys,
  pressButton,
  readPendingPhotos,
  renderScreen,
  respondWithError,
  selectDate,
  takePhoto,
  type RenderOptions,
} from '@/shared/testing';

import { QuickEntryScreen } from '../screens/QuickEntryScreen';

const CUSTOMER = buildCustomerRow({ balance: '900.00' });

function renderQuickEntry(
  type: 'debt' | 'payment',
  customer: Partial<CustomerRow> = {},
  options: RenderOptions = {},
) {
  return renderScreen(QuickEntryScreen, {
    ...options,
    customers: [{ ...CUSTOMER, ...customer }],
    params: { customerId: CUSTOMER.id, type, ...options.params },
  });
}

function pressKeys(...labels: string[]) {
  for (const label of labels) fireEvent.press(screen.getByLabelText(label));
}

test("a payment is queued with its note and the business's date", async () => {
  const { getWrites } = await renderQuickEntry('payment');
  pressKeys('4', '0');
  fireEvent.changeText(screen.getByLabelText('Note'), ' Cash ');

  await pressButton('Save payment');

  expect(getWrites()).toMatchObject([
    {
      kind: 'createEntry',
      type: 'payment',
      amount: 40_00,
      note: 'Cash',
      occurredOn: getToday('Asia/Jerusalem'),
    },
  ]);
});

test('an entry can be backdated', async () => {
  const { getWrites, services } = await renderQuickEntry('debt');
  pressKeys('5');
  await selectDate(services, 'Date, Today', '2020-11-08');

  await pressButton('Save debt');

  expect(getWrites()).toMatchObject([{ occurredOn: '2020-11-08' }]);
});

test('a debt saved in Arabic is sent with a date in ASCII digits', async () => {
  const { server } = await renderQuickEntry('debt', {}, { language: 'ar' });
  pressKeys('5');

  await pressButton('حفظ الدين');

  expect(server.getRequests('POST /entries')[0]?.body.occurredOn).toMatch(/^\d{4}-\d\d-\d\d$/);
});

test('a product is shown rounded before it is saved', async () => {
  await renderQuickEntry('debt');

  pressKeys('1', 'Decimal point', '1', '5', 'Times', 'Decimal point', '5');

  expect(screen.getByText('₪0.58')).toBeOnTheScreen();
});

test('Pay in full brings the new balance to zero', async () => {
  await renderQuickEntry('payment');

  await pressButton('Pay in full');

  expect(screen.getByText('New balance ₪0.00')).toBeOnTheScreen();
});

test('digits typed after Pay in full replace the amount', async () => {
  await renderQuickEntry('payment');

  pressKeys('Pay in full', '5', '0');

  expect(screen.getByText('₪50')).toBeOnTheScreen();
});

test('18.375 dinars are saved as 18.38 once the offer is accepted', async () => {
  const { getWrites } = await renderQuickEntry('debt', {}, { business: { currency: 'JOD' } });
  pressKeys(...'18', 'Decimal point', ...'375', 'Round to 18.38');

  await pressButton('Save debt');

  expect(getWrites()).toMatchObject([{ amount: 18_38 }]);
});

test('a debt shows the pending cheques of the customer', async () => {
  await renderQuickEntry('debt', {}, { cheques: [buildChequeRow({ customerId: CUSTOMER.id })] });

  expect(screen.getByText('₪500.00 in pending cheques')).toBeOnTheScreen();
});

test('a double tap saves once', async () => {
  const { getWrites } = await renderQuickEntry('debt');

  pressKeys('5', 'Save debt', 'Save debt');
  await flushUpdates();

  expect(getWrites()).toHaveLength(1);
});

test('the new balance does not add the amount again while the sheet closes', async () => {
  function UnclosableScreen(props) {
    const [navigation] = useState({ ...props.navigation, goBack: jest.fn() });
    return (
      <NavigationContext value={navigation}>
        <QuickEntryScreen {...props} />
      </NavigationContext>
    );
  }
  const params = { customerId: CUSTOMER.id, type: 'debt' };
  await renderScreen(UnclosableScreen, { customers: [CUSTOMER], params });
  pressKeys('5');

  await pressButton('Save debt');

  expect(screen.getByText('New balance ₪905.00')).toBeOnTheScreen();
});

test("the toast's Undo reverses the saved entry", async () => {
  const { getWrites, services } = await renderQuickEntry('debt');
  pressKeys('5');
  await pressButton('Save debt');

  jest.mocked(services.toast.show).mock.lastCall?.[0].action?.onPress();
  await flushUpdates();

  const [entry, undo] = getWrites();
  expect(undo).toMatchObject({ kind: 'undoEntry', entry: { id: entry?.clientId } });
});

test.each([
  [[], /Enter an amount/],
  [['0'], /more than zero/],
  [['1', 'Decimal point', ...'375'], /two decimals/],
  [[...'999999999999'], /balance would be longer than 12 digits/],
])('the keys %j are refused with the cause', async (keys, expected) => {
  await renderQuickEntry('debt');
  pressKeys(...keys);

  await pressButton('Save debt');

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

describe('200.00 on a balance of 900.00 with a limit of 1000.00', () => {
  test.each([
    ['is refused in block mode', 'block', true, 0],
    ['is saved in warn mode once confirmed', 'warn', true, 1],
    ['is not saved in warn mode when cancelled', 'warn', false, 0],
  ] as const)('%s', async (_, limitMode, isConfirmed, expectedWriteCount) => {
    const { getWrites, services } = await renderQuickEntry('debt', {
      limitAmount: '1000.00',
      limitMode,
    });
    jest.mocked(services.dialogs.confirm).mockResolvedValue(isConfirmed);
    pressKeys(...'200');

    await pressButton('Save debt');

    expect(getWrites()).toHaveLength(expectedWriteCount);
  });
});

test('a payment is accepted from a customer who is over a hard limit', async () => {
  const { getWrites } = await renderQuickEntry('payment', {
    limitAmount: '100.00',
    limitMode: 'block',
  });
  pressKeys('5');

  await pressButton('Save payment');

  expect(getWrites()).toHaveLength(1);
});

describe('when storage is full', () => {
  beforeEach(async () => {
    await renderQuickEntry('debt');
    pressKeys('4', '0');
    failNextStorageWrite();
    await pressButton('Save debt');
  });

  test('the save fails visibly', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/storage|space/i);
  });

  test('the amount stays in the form', () => {
    expect(screen.getByText('₪40')).toBeOnTheScreen();
  });
});

test('closing with an amount typed asks first', async () => {
  const { services } = await renderQuickEntry('debt');
  pressKeys('5');

  await pressButton('Close');

  expect(services.dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Discard changes?' }),
  );
});

test('a refused entry is corrected under its original client id', async () => {
  const write = buildEntryWrite(CUSTOMER.id, {
    amount: 200_00,
    note: 'Rebar',
    occurredOn: '2020-11-08',
  });
  const { getWrites, server } = await renderQuickEntry(
    'debt',
    {},
    {
      writes: [write],
      routes: { 'POST /entries': respondWithError(409, 'limit_reached') },
      params: { refusedClientId: write.clientId },
    },
  );
  server.isOffline = true;
  pressKeys('Delete');

  await pressButton('Save debt');

  expect(getWrites()).toMatchObject([{ ...write, amount: 20_00, status: 'queued' }]);
});

test('a photo is queued once for the saved entry, despite a double tap', async () => {
  const { getWrites, services } = await renderQuickEntry('debt');
  pressKeys('5');
  await takePhoto(services);
  fireEvent.press(screen.getByRole('button', { name: 'Save debt' }));

  await pressButton('Save debt');

  expect(await readPendingPhotos()).toMatchObject([{ entryId: getWrites()[0]?.clientId }]);
});

test('the sheet closes without waiting for the photo to be stored', async () => {
  const { getCurrentRoute, services } = await renderQuickEntry('debt');
  jest.mocked(services.uploadFiles.saveFile).mockReturnValue(new Promise(jest.fn()));
  pressKeys('5');
  await takePhoto(services);

  await pressButton('Save debt');

  expect(getCurrentRoute().name).toBe('Previous');
});

describe('the record of a photo', () => {
  async function renderWithPhoto() {
    const { services } = await renderQuickEntry('debt');
    pressKeys('5');
    await takePhoto(services);
    return services;
  }

  test('is stored before its entry', async () => {
    await renderWithPhoto();
    const multiSet = jest.mocked(AsyncStorage.multiSet).mockClear();

    await pressButton('Save debt');

    const keys = multiSet.mock.calls.flatMap(([pairs]) => pairs.map(([key]) => key));
    expect(keys.find((key) => /uploads|outbox/.test(key))).toContain('/uploads/');
  });

  test('is erased when its entry cannot be stored', async () => {
    await renderWithPhoto();
    const multiSet = jest.mocked(AsyncStorage.multiSet);
    multiSet.mockImplementationOnce(multiSet.getMockImplementation()!);
    failNextStorageWrite();

    await pressButton('Save debt');

    expect(await readPendingPhotos()).toEqual([]);
  });

  test('that cannot be stored does not fail its entry', async () => {
    await renderWithPhoto();
    failNextStorageWrite();

    await pressButton('Save debt');

    expect(await listStoredKeys('outbox')).toHaveLength(1);
  });
});

test('offline, the sheet says what happens to the photo', async () => {
  const { services } = await renderQuickEntry('debt', {}, { isOffline: true });

  await takePhoto(services);

  expect(screen.getByText(/sent when you are back online/)).toBeOnTheScreen();
});
