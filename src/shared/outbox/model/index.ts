export { parseCheque, parseCustomer, type ChequeRow, type CustomerRow } from './apiRows';
export { buildCheque, getBalanceChange } from './applyWrite';
export { isOpenCheque } from './snapshot';
export type * from './types';
export { getChequeId, getCustomerId, getRecordIds } from './writes';
