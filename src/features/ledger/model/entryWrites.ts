import type { CalendarDate } from '@/shared/lib/dates';
import type { StackParamList } from '@/shared/navigation';
import type { Entry, Write, WriteOfKind } from '@/shared/outbox/model';

import {
  convertToFormInput,
  createClassification,
  type EntryFormInput,
  type EntryFormOutput,
} from './entryForm';

export type EntryWrite = WriteOfKind<'createEntry' | 'correctEntry'>;

/** What a form was opened with. It is fixed for the form's lifetime, so a second Save is a replay. */
export interface EntryDraft {
  clientId: string;
  initialValues: EntryFormInput;
  /** The entry that the form corrects. */
  original?: WriteOfKind<'correctEntry'>['entry'] & Partial<Entry>;
}

interface DraftContext {
  clientId: string;
  refusedWrite: Write | undefined;
  today: CalendarDate;
}

export function createEntryDraft(
  { type = 'debt', correctedEntry }: StackParamList['QuickEntry'],
  { clientId, refusedWrite, today }: DraftContext,
): EntryDraft {
  if (refusedWrite?.kind === 'createEntry' || refusedWrite?.kind === 'correctEntry') {
    const original = 'entry' in refusedWrite ? refusedWrite.entry : undefined;
    return { clientId, initialValues: convertToFormInput(refusedWrite), original };
  }
  const initialValues = correctedEntry
    ? convertToFormInput(correctedEntry)
    : { classification: createClassification(type), amount: '', note: '', occurredOn: today };
  return { clientId, initialValues, original: correctedEntry };
}

/** Returns null for a correction that changes nothing. */
export function buildEntryWrite(
  { clientId, original }: EntryDraft,
  fields: EntryFormOutput & { customerId: string },
): EntryWrite | null {
  if (!original) return { kind: 'createEntry', clientId, ...fields };

  const isUnchanged = Object.entries(fields).every(
    ([name, value]) => original[name as keyof typeof fields] === value,
  );
  if (isUnchanged) return null;
  const { id, customerId, type, amount } = original;
  return { kind: 'correctEntry', clientId, ...fields, entry: { id, customerId, type, amount } };
}
