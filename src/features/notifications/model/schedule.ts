import { i18n, type Language } from '@/shared/i18n';
import { compareStrings } from '@/shared/lib/compareStrings';
import {
  addDays,
  formatDate,
  getCalendarDate,
  getInstant,
  type CalendarDate,
} from '@/shared/lib/dates';
import { formatMoney } from '@/shared/lib/money';
import type { Cheque, Customer } from '@/shared/outbox/model';
import type { LocalNotification } from '@/shared/services';

/** iOS keeps 64 scheduled notifications. Later cheques are scheduled as earlier ones trigger. */
export const MAX_SCHEDULED_COUNT = 60;
const NOTIFICATION_HOUR = 9;
/** Longer than a notification is due, so that a cheque whose record is dropped is past due. */
const RETENTION_MS = 4 * 24 * 60 * 60 * 1000;

export interface NotificationRecord extends Pick<LocalNotification, 'chequeId' | 'triggerAt'> {
  /** A stored record without `dueDate` matches any due date. */
  dueDate?: CalendarDate;
  isShown: boolean;
}

type ChequeNotification = LocalNotification & Pick<Cheque, 'dueDate'>;

export interface ScheduleInput {
  pendingCheques: readonly Cheque[];
  customersById: ReadonlyMap<string, Pick<Customer, 'name'>>;
  timezone: string;
  currency: string;
  language: Language;
}

interface Schedule {
  /** Kept so that no cheque is notified twice for one due date. */
  shown: NotificationRecord[];
  upcoming: ChequeNotification[];
}

function buildNotification(cheque: Cheque, input: ScheduleInput, now: number): ChequeNotification {
  const { customersById, timezone, currency, language } = input;
  const t = i18n.getFixedT(language, 'cheques', 'notifications');
  const startsAt = getInstant(addDays(cheque.dueDate, -1), NOTIFICATION_HOUR, timezone);
  const triggerAt = Math.max(startsAt.getTime(), now);
  const isDueToday = getCalendarDate(new Date(triggerAt), timezone) === cheque.dueDate;
  return {
    chequeId: cheque.id,
    dueDate: cheque.dueDate,
    triggerAt,
    title: t(isDueToday ? 'dueToday' : 'dueTomorrow'),
    body: t('body', {
      amount: formatMoney(cheque.amount, currency),
      name: customersById.get(cheque.customerId)?.name ?? '',
      date: formatDate(cheque.dueDate, language),
      bank: cheque.bank,
      number: cheque.number,
    }),
  };
}

function isRecordOf(cheque: Cheque, { chequeId, dueDate = cheque.dueDate }: NotificationRecord) {
  return [cheque.id, cheque.correctsChequeId].includes(chequeId) && dueDate === cheque.dueDate;
}

/** Follows the server's rule for pushes. `records` are the notifications scheduled so far. */
export function buildSchedule(
  input: ScheduleInput,
  records: readonly NotificationRecord[],
  now: number,
): Schedule {
  const today = getCalendarDate(new Date(now), input.timezone);
  const shown = records.filter(
    ({ isShown, triggerAt }) => isShown && now - triggerAt < RETENTION_MS,
  );
  const upcoming = input.pendingCheques
    .filter(
      (cheque) => cheque.dueDate >= today && !shown.some((record) => isRecordOf(cheque, record)),
    )
    .sort((first, second) => compareStrings(first.dueDate, second.dueDate))
    .slice(0, MAX_SCHEDULED_COUNT)
    .map((cheque) => buildNotification(cheque, input, now));
  return { shown, upcoming };
}
