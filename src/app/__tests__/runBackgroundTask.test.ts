import { addDays, getToday } from '@/shared/lib/dates';
import { getSharedSession } from '@/shared/session/sharedSession';
import {
  buildChequeRow,
  buildLedgerBody,
  prepareDevice,
  type DeviceOptions,
} from '@/shared/testing';

import { runBackgroundTask } from '../runBackgroundTask';

const TODAY = getToday('Asia/Jerusalem');
const CHEQUE = buildChequeRow({ dueDate: addDays(TODAY, 9) });

async function prepareTask(options: DeviceOptions, serverServices: string[] = []) {
  const device = await prepareDevice(options);
  const { queryClient } = getSharedSession(device.services);
  queryClient.setQueryData(['capabilities'], { services: serverServices });
  return device;
}

test("another member's cheque is scheduled while the app is closed", async () => {
  const { server, services } = await prepareTask({});
  server.routes['GET /ledger'] = buildLedgerBody({ cheques: [CHEQUE], revision: 2 });

  await runBackgroundTask(services);

  expect(services.push.scheduleNotification).toHaveBeenCalledWith(
    expect.objectContaining({ chequeId: CHEQUE.id }),
  );
});

test('a second run does not repeat a notification', async () => {
  const { services } = await prepareTask({ cheques: [{ ...CHEQUE, dueDate: TODAY }] });
  await runBackgroundTask(services);

  await runBackgroundTask(services);

  expect(services.push.scheduleNotification).toHaveBeenCalledTimes(1);
});

test('nothing is scheduled if the server has a gateway', async () => {
  const { services } = await prepareTask({ cheques: [CHEQUE] }, ['push']);

  await runBackgroundTask(services);

  expect(services.push.scheduleNotification).not.toHaveBeenCalled();
});

test('a notification is in the language stored on the device', async () => {
  const preferences = JSON.stringify({ version: 1, state: { language: 'he' } });
  const { services } = await prepareTask({ cheques: [CHEQUE], storedValues: { preferences } });

  await runBackgroundTask(services);

  expect(services.push.scheduleNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'צ׳ק לפירעון מחר' }),
  );
});
