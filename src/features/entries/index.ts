// What every feature that records or shows an entry shares. It imports no other feature.
export { EntryAmount } from './components/EntryAmount';
export { EntryBadge } from './components/EntryBadge';
export { useConfirmUndo } from './hooks/useConfirmUndo';
export { useEnqueueWithToast } from './hooks/useEnqueueWithToast';
export { useFormatBalance } from './hooks/useFormatBalance';
export { useLimitCheck } from './hooks/useLimitCheck';
export { useUndoToast } from './hooks/useUndoToast';
export { findLimitViolation } from './model/debtLimit';
export {
  ENTRY_APPEARANCES,
  getEntryKind,
  parseEntry,
  type Entry,
  type EntryKind,
} from './model/entry';
export { createEntryDateField, getMaxEntryDate } from './model/entryDate';
export {
  applyWriteToCheque,
  applyWriteToEntry,
  buildEntries,
  isEntryUpdate,
} from './model/localEntries';
export { canUndoEntry } from './model/undo';
