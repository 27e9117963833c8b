export { buildCheque, type ChequeFields } from '../writes/chequeFields';
export type { CustomerFields } from '../writes/customerFields';
export type { WriteDescription } from '../writes/defineWrite';
export type { ChequeChanges } from '../writes/updateCheque';
export { canTakeStep, getChequeState } from './chequeTransitions';
export { describeLostEntry, type LostEntry } from './lostEntry';
export { buildMergedCustomer } from '../writes/mergeCustomers';
export {
  CHEQUE_LOCATIONS,
  getChequeNumberKey,
  getChequeSearchKey,
  isPendingCheque,
  parseCheque,
  parseCustomer,
  parseEntry,
  type Cheque,
  type ChequeEvent,
  type ChequeLocation,
  type ChequeRow,
  type Customer,
  type CustomerRow,
  type Entry,
  type EntryRow,
} from './rows';
export type * from './types';
export { describeWrite, getCustomerId, getRecordIds, isPendingAt, isRefused } from './writes';
