import { addDays } from '@/shared/lib/dates';
import { parseCheque } from '@/shared/outbox/model';
import { buildChequeRow } from '@/shared/testing/builders';

import { buildSchedule, MAX_SCHEDULED_COUNT, type ScheduleInput } from '../schedule';

const CHEQUE = parseCheque(buildChequeRow({ dueDate: '2027-03-20' }));
const INPUT: ScheduleInput = {
  pendingCheques: [CHEQUE],
  customersById: new Map([[CHEQUE.customerId, { name: 'Sam' }]]),
  timezone: 'Asia/Jerusalem',
  currency: 'ILS',
  language: 'en',
};
const NOW = Date.parse('2027-03-01T08:00Z');

test('a notification has the text of a push', () => {
  expect(buildSchedule(INPUT, [], NOW).upcoming).toMatchObject([
    {
      title: 'Cheque due tomorrow',
      body: '₪500.00 from Sam, due 20 Mar 2027. Arab Bank, cheque 000417.',
    },
  ]);
});

test('a notification is in the language of the device', () => {
  const { upcoming } = buildSchedule({ ...INPUT, language: 'ar' }, [], NOW);

  expect(upcoming).toMatchObject([{ title: 'شيك يستحق غدًا' }]);
});

test.each([
  ['Asia/Jerusalem', '2027-03-26', '2027-03-25T07:00Z'],
  // Daylight saving starts on 26 March.
  ['Asia/Jerusalem', '2027-03-27', '2027-03-26T06:00Z'],
  ['America/Chicago', '2027-03-05', '2027-03-04T15:00Z'],
  ['Pacific/Kiritimati', '2027-03-20', '2027-03-18T19:00Z'],
])('in %s, a cheque due on %s triggers at %s', (timezone, dueDate, expected) => {
  const input = { ...INPUT, timezone, pendingCheques: [{ ...CHEQUE, dueDate }] };

  expect(buildSchedule(input, [], NOW).upcoming).toMatchObject([
    { triggerAt: Date.parse(expected) },
  ]);
});

test.each([
  ['2027-03-19T13:00Z', 'Cheque due tomorrow'],
  ['2027-03-20T08:00Z', 'Cheque due today'],
])('a cheque first seen at %s triggers at once as "%s"', (instant, title) => {
  const now = Date.parse(instant);

  expect(buildSchedule(INPUT, [], now).upcoming).toMatchObject([{ triggerAt: now, title }]);
});

test('a cheque is never notified after its due date', () => {
  expect(buildSchedule(INPUT, [], Date.parse('2027-03-20T22:00Z')).upcoming).toEqual([]);
});

describe('after its notification was shown', () => {
  const now = Date.parse('2027-03-20T08:00Z');
  const records = buildSchedule(INPUT, [], NOW).upcoming.map((item) => ({
    ...item,
    isShown: true,
  }));

  test('a cheque gets no second one', () => {
    expect(buildSchedule(INPUT, records, now).upcoming).toEqual([]);
  });

  test('a corrected cheque gets no second one', () => {
    const pendingCheques = [{ ...CHEQUE, id: 'corrected', correctsChequeId: CHEQUE.id }];

    expect(buildSchedule({ ...INPUT, pendingCheques }, records, now).upcoming).toEqual([]);
  });

  test('a postponed cheque is notified for its new date', () => {
    const input = { ...INPUT, pendingCheques: [{ ...CHEQUE, dueDate: '2027-03-22' }] };

    expect(buildSchedule(input, records, now).upcoming).toMatchObject([
      { triggerAt: Date.parse('2027-03-21T07:00Z') },
    ]);
  });
});

test("the latest cheques wait when the system's limit is reached", () => {
  const earlierCheques = Array.from({ length: MAX_SCHEDULED_COUNT }, (_, index) => ({
    ...CHEQUE,
    id: String(index),
    dueDate: addDays(CHEQUE.dueDate, -1),
  }));

  const { upcoming } = buildSchedule(
    { ...INPUT, pendingCheques: [CHEQUE, ...earlierCheques] },
    [],
    NOW,
  );

  expect(upcoming.map(({ chequeId }) => chequeId)).toEqual(earlierCheques.map(({ id }) => id));
});
