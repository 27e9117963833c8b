export { LedgerContext } from './hooks/LedgerContext';
export * from './hooks/ledgerHooks';
export * from './hooks/outboxHooks';
export { useLedgerList } from './hooks/useLedgerList';
export * from './ledger';
export * from './model';
export { isRefusal, type SyncFailure } from './syncLoop';
