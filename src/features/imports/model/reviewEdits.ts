import { z } from 'zod';

import type { EditsStore } from '@/features/drafts';

const lineEditsSchema = z
  .object({
    name: z.string(),
    amountText: z.string(),
    /** Null creates a customer. When it is absent, the name decides. */
    customerId: z.string().nullable(),
    occurredOn: z.string(),
    note: z.string(),
    bank: z.string(),
    chequeNumber: z.string(),
    dueDate: z.string(),
    isChecked: z.boolean(),
    /** The customer whose balance was shown when the owner checked the line. */
    confirmedCustomerId: z.string(),
    /** Whether the line was shown as already imported when the owner checked it. */
    isRepeatConfirmed: z.boolean(),
  })
  .partial();

/** Holds only what the owner changed, so that it stays small for a file of 10,000 rows. */
const reviewEditsSchema = z.object({
  editsByLineId: z.record(z.string(), lineEditsSchema),
  /** Newest first. */
  addedLineIds: z.array(z.string()),
  /** Set by "Check all" and "Uncheck all". It applies to the lines without `isChecked`. */
  areAllChecked: z.boolean().optional(),
  /** The date of the lines that have none. */
  occurredOn: z.string().optional(),
});

export type LineEdits = z.infer<typeof lineEditsSchema>;
export type ReviewEdits = z.infer<typeof reviewEditsSchema>;

export const REVIEW_EDITS_STORE: EditsStore<ReviewEdits> = {
  name: 'importEdits',
  format: { version: 1, schema: reviewEditsSchema },
  initialEdits: { editsByLineId: {}, addedLineIds: [] },
};

export function editLine(edits: ReviewEdits, lineId: string, changes: LineEdits): ReviewEdits {
  const lineEdits = { ...edits.editsByLineId[lineId], ...changes };
  return { ...edits, editsByLineId: { ...edits.editsByLineId, [lineId]: lineEdits } };
}

export function addLine(edits: ReviewEdits, lineId: string): ReviewEdits {
  const addedLineIds = [lineId, ...edits.addedLineIds];
  return editLine({ ...edits, addedLineIds }, lineId, { isChecked: true });
}

export function setAllChecked(edits: ReviewEdits, areAllChecked: boolean): ReviewEdits {
  const entries = Object.entries(edits.editsByLineId).map(([lineId, lineEdits]) => {
    const { isChecked, confirmedCustomerId, isRepeatConfirmed, ...values } = lineEdits;
    const check = { isChecked, confirmedCustomerId, isRepeatConfirmed };
    return [lineId, areAllChecked && isChecked !== false ? { ...values, ...check } : values];
  });
  return { ...edits, areAllChecked, editsByLineId: Object.fromEntries(entries) };
}
