import type { Draft } from '@/features/drafts';
import type { Schemas } from '@/shared/api';

export type Mapping = Schemas['SheetMapping'];
export type MappingEdits = Schemas['MappingEdits'];
export type Preview = Schemas['SheetPreview'];
export type ColumnRole = Schemas['ColumnRole'];

/** A draft that was read from a spreadsheet. */
export type SheetDraft = Draft & { mapping: Mapping; preview: Preview };

export const ROW_KINDS = ['balance', 'transaction', 'running_balance', 'cheque'] as const;
export const DATE_ORDERS = ['day_first', 'month_first'] as const;
export const VALUE_MEANINGS = ['unchanged', 'credit', 'void'] as const;

type ValueMeaning = (typeof VALUE_MEANINGS)[number];

export function isSheetDraft(draft: Draft): draft is SheetDraft {
  return draft.mapping !== null && draft.preview !== null;
}

export function listColumnRoles({ rowKind }: Mapping): ColumnRole[] {
  return rowKind === 'cheque'
    ? ['name', 'amount', 'cheque_number', 'bank', 'due_date', 'date', 'status', 'phone', 'note']
    : ['name', 'amount', 'debit', 'credit', 'side', 'status', 'date', 'phone', 'note'];
}

/** Lists that stand side by side have a name column between their amounts. */
function areInOneList({ columnRoles }: Mapping, firstIndex: number, secondIndex: number): boolean {
  const [start, end] = [Math.min(firstIndex, secondIndex), Math.max(firstIndex, secondIndex)];
  const hasOneName = columnRoles.indexOf('name') === columnRoles.lastIndexOf('name');
  return hasOneName || !columnRoles.slice(start, end).includes('name');
}

export function setColumnRole(
  mapping: Mapping,
  index: number,
  role: ColumnRole | null,
): MappingEdits {
  const columnRoles = mapping.columnRoles.map((other, otherIndex) => {
    if (otherIndex === index) return role;
    // Two amount columns of one list would be added up, so the role moves.
    const isReplaced =
      role === 'amount' && other === role && areInOneList(mapping, index, otherIndex);
    return isReplaced ? null : other;
  });
  const edits: MappingEdits = { ...mapping, columnRoles };
  // The server proposes what the values of a first side or status column mean.
  const hasValues = mapping.creditValues.length + mapping.voidValues.length > 0;
  const isCategory = role === 'side' || role === 'status';
  return isCategory && !hasValues ? { ...edits, creditValues: null, voidValues: null } : edits;
}

export function getValueMeaning(mapping: Mapping, value: string): ValueMeaning {
  if (mapping.voidValues.includes(value)) return 'void';
  return mapping.creditValues.includes(value) ? 'credit' : 'unchanged';
}

export function setValueMeaning(mapping: Mapping, value: string, meaning: ValueMeaning): Mapping {
  const updateValues = (values: string[], isIncluded: boolean) => [
    ...values.filter((other) => other !== value),
    ...(isIncluded ? [value] : []),
  ];
  return {
    ...mapping,
    creditValues: updateValues(mapping.creditValues, meaning === 'credit'),
    voidValues: updateValues(mapping.voidValues, meaning === 'void'),
  };
}

export function canConfirmMapping({ mapping, lineCount }: SheetDraft): boolean {
  return lineCount > 0 && (mapping.rowKind !== 'cheque' || mapping.alreadyDeducted !== null);
}
