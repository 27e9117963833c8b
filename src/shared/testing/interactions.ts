import { act, fireEvent, screen } from '@testing-library/react-native';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Role } from 'react-native';

import type { CalendarDate } from '@/shared/lib/dates';
import type { Services } from '@/shared/services';

/** Lets pending storage operations, fake requests and their renders finish. */
export async function flushUpdates(): Promise<void> {
  await act(async () => {
    await sleep(0);
    // TanStack Query notifies from timers, which the work above has set by now.
    await sleep(0);
  });
}

export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Opens the date picker with the button `name`, and selects `date` in it. */
export async function selectDate(
  { DatePicker }: Services,
  name: string | RegExp,
  date: CalendarDate,
): Promise<void> {
  await pressButton(name);
  await act(async () => (DatePicker as jest.Mock).mock.lastCall[0].onSelect(date));
}
