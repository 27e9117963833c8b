export { parseCheque, parseCustomer, type ChequeRow, type CustomerRow } from './apiRows';
export { buildCheque, getBalanceChange } from './applyWrite';
export type * from './types';
export { dependsOn, getChequeId, getCustomerId } from './writes';
