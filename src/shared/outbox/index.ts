export { LedgerContext } from './hooks/LedgerContext';
export * from './hooks/ledgerHooks';
export * from './hooks/outboxHooks';
export * from './hooks/replicaQueries';
export { useLedgerList } from './hooks/useLedgerList';
export * from './ledger';
export * from './model';
export type { LedgerReader } from './projection/types';
export { isRefusal, type SyncFailure } from './syncLoop';
