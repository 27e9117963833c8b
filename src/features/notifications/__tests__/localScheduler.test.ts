import AsyncStorage from '@react-native-async-storage/async-storage';

import { ignoreError } from '@/shared/async';
import { addDays, getToday } from '@/shared/lib/dates';
import { parseCheque, type Cheque } from '@/shared/outbox/model';
import { buildChequeRow } from '@/shared/testing/builders';
import { createTestPush } from '@/shared/testing/createTestPush';
import { failNextStorageWrite } from '@/shared/testing/failNextStorageWrite';

import { createLocalScheduler } from '../localScheduler';
import type { ScheduleInput } from '../model/schedule';

const DUE_TODAY = parseCheque(buildChequeRow({ dueDate: getToday('UTC') }));
const DUE_LATER = parseCheque(buildChequeRow({ dueDate: addDays(getToday('UTC'), 9) }));

function buildInput(...pendingCheques: Cheque[]): ScheduleInput {
  return {
    pendingCheques,
    customersById: new Map(),
    timezone: 'UTC',
    currency: 'ILS',
    language: 'en',
  };
}

let push = createTestPush();
let updateSchedule = createLocalScheduler(push);

beforeEach(async () => {
  await AsyncStorage.clear();
  push = createTestPush();
  updateSchedule = createLocalScheduler(push);
});

test('a cheque that is no longer pending is cancelled, also after a restart', async () => {
  await updateSchedule(buildInput(DUE_LATER));

  await createLocalScheduler(push)(buildInput());

  expect(push.cancelNotification).toHaveBeenCalledWith(DUE_LATER.id);
});

test('an unchanged notification is not scheduled again', async () => {
  await updateSchedule(buildInput(DUE_LATER));

  await updateSchedule(buildInput(DUE_LATER));

  expect(push.scheduleNotification).toHaveBeenCalledTimes(1);
});

test('a change of language replaces the text', async () => {
  await updateSchedule(buildInput(DUE_LATER));

  await updateSchedule({ ...buildInput(DUE_LATER), language: 'he' });

  expect(push.scheduleNotification).toHaveBeenLastCalledWith(
    expect.objectContaining({ title: 'צ׳ק לפירעון מחר' }),
  );
});

test('a restart does not repeat a notification that was shown', async () => {
  await updateSchedule(buildInput(DUE_TODAY));

  await createLocalScheduler(push)(buildInput(DUE_TODAY));

  expect(push.scheduleNotification).toHaveBeenCalledTimes(1);
});

test('full storage does not repeat a notification that was shown', async () => {
  failNextStorageWrite();
  await updateSchedule(buildInput(DUE_TODAY)).catch(ignoreError);

  await updateSchedule(buildInput(DUE_TODAY));

  expect(push.scheduleNotification).toHaveBeenCalledTimes(1);
});

test('a notification that the system refused is scheduled at the next update', async () => {
  jest.mocked(push.scheduleNotification).mockRejectedValueOnce(new Error('scheduling failed'));
  await updateSchedule(buildInput(DUE_TODAY)).catch(ignoreError);

  await updateSchedule(buildInput(DUE_TODAY));

  expect(push.scheduleNotification).toHaveBeenCalledTimes(2);
});

describe('once the time of a scheduled notification has passed', () => {
  beforeEach(async () => {
    await updateSchedule(buildInput(DUE_LATER));
    jest.mocked(push.scheduleNotification).mockClear();
    jest.useFakeTimers({ now: Date.parse(`${addDays(DUE_LATER.dueDate, -1)}T11:00Z`) });
  });

  afterEach(() => jest.useRealTimers());

  test('one that the system dropped is shown once, however often the app restarts', async () => {
    jest.mocked(push.wasShown).mockResolvedValue(false);

    await createLocalScheduler(push)(buildInput(DUE_LATER));
    await createLocalScheduler(push)(buildInput(DUE_LATER));

    expect(jest.mocked(push.scheduleNotification).mock.calls).toMatchObject([
      [{ chequeId: DUE_LATER.id, triggerAt: Date.now() }],
    ]);
  });

  test('one that the system showed is not repeated after a reboot', async () => {
    jest.mocked(push.wasShown).mockResolvedValueOnce(true).mockResolvedValue(false);

    await createLocalScheduler(push)(buildInput(DUE_LATER));
    await createLocalScheduler(push)(buildInput(DUE_LATER));

    expect(push.scheduleNotification).not.toHaveBeenCalled();
  });

  test('the second one of a postponed cheque is cancelled when it clears', async () => {
    await updateSchedule(buildInput({ ...DUE_LATER, dueDate: addDays(DUE_LATER.dueDate, 2) }));

    await updateSchedule(buildInput());

    expect(push.cancelNotification).toHaveBeenCalledWith(DUE_LATER.id);
  });
});
