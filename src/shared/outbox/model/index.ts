export { parseCheque, parseCustomer, type ChequeRow, type CustomerRow } from './apiRows';
export { buildCheque, getBalanceChange } from './applyWrite';
export { isPendingCheque } from './snapshot';
export type * from './types';
export { getChequeId, getCustomerId, getRecordIds, isRefused } from './writes';
