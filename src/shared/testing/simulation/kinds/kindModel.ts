import type { Cheque, Customer, Entry, Write } from '@/shared/outbox';

import type { ReferenceLedger } from '../referenceLedger';

export interface Operation {
  kind: Write['kind'];
  clientId: string;
  memberId: string;
  /** The id in the request's path. */
  targetId: string;
  /** The other fields of the request body, with amounts in minor units. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- each rule knows its route's body
  fields: any;
}

/** Random values, and random picks from the rows that the member last saw. */
export interface Choices {
  clientId: string;
  amount: number;
  date: string;
  customer: Customer;
  customers: readonly Customer[];
  cheques: readonly Cheque[];
  entries: readonly Entry[];
  pickItem<Item>(items: readonly Item[]): Item | undefined;
}

/** One kind of write in the model-based test. */
export interface KindModel {
  route: string;
  /** How often the test chooses this kind. */
  weight: number;
  /** Whether the app's projection is exact only once the history is complete. */
  readsHistory?: true;
  /** Returns the writes of one tap, or none if there is no row to act on. */
  generateWrites(choices: Choices): Write[];
  /** The server's rule. It refuses through `requireCondition`, which also rolls back. */
  applyOperation(ledger: ReferenceLedger, operation: Operation): void;
  /** A check of the result that the server makes and the app's projection does not. */
  checkResult?(ledger: ReferenceLedger, operation: Operation, previous: ReferenceLedger): void;
}
