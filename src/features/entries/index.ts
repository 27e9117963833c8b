// What every feature that records or shows an entry shares. It imports no other feature.
export {
  attachCheques,
  buildSearchCondition,
  IN_LIST,
  IS_LISTED,
  IS_NOT_MATCHING_DEBT,
  NEWEST_FIRST,
  type SqlCondition,
} from './api/entryQueries';
export { EntryAmount } from './components/EntryAmount';
export { EntryBadge } from './components/EntryBadge';
export { EntryRow } from './components/EntryRow';
export { useConfirmUndo } from './hooks/useConfirmUndo';
export { useEnqueueWithToast } from './hooks/useEnqueueWithToast';
export { useFormatBalance } from './hooks/useFormatBalance';
export { useLimitCheck } from './hooks/useLimitCheck';
export { useLimitNotice } from './hooks/useLimitNotice';
export { useOpenEntry } from './hooks/useOpenEntry';
export { useUndoToast } from './hooks/useUndoToast';
export { findLimitViolation } from './model/debtLimit';
export {
  ENTRY_APPEARANCES,
  getEffectiveChange,
  isChequePayment,
  type EntryWithCheque,
} from './model/entry';
export { createEntryDateField, getMaxEntryDate } from './model/entryDate';
export { formatEntryKind, formatEntryTitle } from './model/entryTitle';
export { canUndoEntry } from './model/undo';
