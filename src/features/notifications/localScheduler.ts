import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createMutex } from '@/shared/async';
import type { Push } from '@/shared/services';
import { createRecordStorage } from '@/shared/storage';

import { buildSchedule, type NotificationRecord, type ScheduleInput } from './model/schedule';

type LocalScheduler = (input: ScheduleInput) => Promise<void>;

const STORAGE_KEY = 'notifications/records';
const RECORDS_FORMAT = {
  version: 1,
  schema: z.array(
    z.object({
      chequeId: z.string(),
      triggerAt: z.number(),
      dueDate: z.string().optional(),
      isShown: z.boolean().default(false),
    }),
  ),
};

const storage = createRecordStorage(AsyncStorage);
/** Shared with `clearLocalSchedule`, so that an update in progress cannot outlive a sign-out. */
const runExclusive = createMutex();
/** The React tree and the background task share a scheduler, since it holds records in memory. */
const schedulers = new WeakMap<Push, LocalScheduler>();

async function loadRecords(): Promise<NotificationRecord[]> {
  const [records] = await storage.read(RECORDS_FORMAT, [STORAGE_KEY]);
  return records ?? [];
}

/** Returns a function that makes the system's scheduled notifications match `input`. */
export function createLocalScheduler(push: Push): LocalScheduler {
  // Also held in memory, so that full storage does not repeat a notification at every update.
  let records: NotificationRecord[] | undefined;
  // Empty at launch, so everything is scheduled again: a force stop erases Android's alarms.
  let scheduledKeys = new Set<string>();

  async function checkRecord(record: NotificationRecord, now: number): Promise<NotificationRecord> {
    if (record.isShown || record.triggerAt > now) return record;
    return { ...record, isShown: await push.wasShown(record) };
  }

  async function updateSchedule(input: ScheduleInput): Promise<void> {
    records ??= await loadRecords();
    const now = Date.now();
    const hasTriggered = records.some(({ isShown, triggerAt }) => !isShown && triggerAt <= now);
    const checkedRecords = await Promise.all(records.map((record) => checkRecord(record, now)));
    const { shown, upcoming } = buildSchedule(input, checkedRecords, now);
    const upcomingIds = new Set(upcoming.map(({ chequeId }) => chequeId));
    const obsolete = checkedRecords.filter(
      ({ chequeId, isShown }) => !isShown && !upcomingIds.has(chequeId),
    );
    const changed = upcoming.filter((item) => !scheduledKeys.has(JSON.stringify(item)));
    if (!hasTriggered && obsolete.length === 0 && changed.length === 0) return;

    for (const { chequeId } of obsolete) await push.cancelNotification(chequeId);
    // Those that show at once go last, so that a failure before the records are saved repeats none.
    for (const notification of changed.reverse()) await push.scheduleNotification(notification);
    records = [
      ...shown,
      ...upcoming.map(({ chequeId, dueDate, triggerAt }) => ({
        chequeId,
        dueDate,
        triggerAt,
        isShown: triggerAt <= now,
      })),
    ];
    scheduledKeys = new Set(upcoming.map((item) => JSON.stringify(item)));
    await storage.write(RECORDS_FORMAT, [[STORAGE_KEY, records]]);
  }

  return (input) => runExclusive(() => updateSchedule(input));
}

export function updateLocalSchedule(push: Push, input: ScheduleInput): Promise<void> {
  const updateSchedule = schedulers.get(push) ?? createLocalScheduler(push);
  schedulers.set(push, updateSchedule);
  return updateSchedule(input);
}

export function clearLocalSchedule(push: Push): Promise<void> {
  schedulers.delete(push);
  return runExclusive(async () => {
    await push.clearNotifications();
    await storage.remove([STORAGE_KEY]);
  });
}
