export { buildCheque } from '../writes/createCheque';
export { formatCustomerField, type CustomerFields } from '../writes/customerFields';
export type { WriteDescription } from '../writes/defineWrite';
export {
  getChequeNumberKey,
  isPendingCheque,
  parseCheque,
  parseCustomer,
  parseEntry,
  type Cheque,
  type ChequeFields,
  type ChequeRow,
  type Customer,
  type CustomerRow,
  type Entry,
  type EntryRow,
} from './rows';
export type * from './types';
export {
  describeWrite,
  getChequeId,
  getCustomerId,
  getRecordIds,
  isQueued,
  isRefused,
} from './writes';
