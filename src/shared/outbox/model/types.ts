import type { z } from 'zod';

import type { Cheque, Customer, Entry } from './rows';
import type { WRITE_KINDS } from '../writes';
import type { WriteIdentity } from '../writes/defineWrite';

export type Write = WriteIdentity &
  z.infer<(typeof WRITE_KINDS)[keyof typeof WRITE_KINDS]['schema']>;

export type WriteOfKind<Kind extends Write['kind']> = Extract<Write, { kind: Kind }>;

/** The HTTP status and error code with which the API refused a write. */
export interface Refusal {
  status: number;
  code: string;
}

type Delivery =
  | { status: 'queued' }
  | { status: 'acknowledged'; revision: number }
  | { status: 'refused'; refusal: Refusal };

interface WriteMetadata {
  /** Writes are sent in ascending order of this. */
  sequence: number;
  createdAt: string;
  /** Sent with the request. A write stored in format 1 has none, and its replay must not differ. */
  recordedAt?: string;
  /** Names the write in a list after the replica is erased. */
  customerName: string;
  /** A pull may have stored the effect of an earlier attempt, so the write is not projected. */
  mayBeApplied: boolean;
  /** The edit has lost fields to a later one, so its body differs from any earlier attempt's. */
  isTrimmed?: boolean;
}

export type OutboxWrite = Write & WriteMetadata & Delivery;
export type RefusedWrite = Extract<OutboxWrite, { status: 'refused' }>;

/** A body of `GET /ledger`. */
export interface LedgerChanges {
  revision: number;
  /** Identifies the server's history up to `revision`. Without one, the next pull is a full one. */
  checkpoint: string | null;
  /** The rows replace the replica's. Otherwise they are those that changed since its revision. */
  isFull: boolean;
  /** The server's database was restored from a backup, and may lack acknowledged writes. */
  isRestored: boolean;
  customers: Customer[];
  cheques: Cheque[];
  /** Null when they have to be downloaded in pages. */
  entries: Entry[] | null;
  members: { id: string; displayName: string }[];
}

/** The rows of `table` with `since < revision <= until`, which arrive highest revision first. */
export interface Download {
  table: 'cheques' | 'entries';
  since: number;
  until: number;
  cursor: string | null;
  rowCount: number;
  /** From 0 to 1. */
  progress: number;
}

export interface DownloadPage {
  cheques?: Cheque[];
  entries?: Entry[];
  nextCursor: string | null;
}

/** The part of the replica that is held in memory. Its size does not depend on the entries. */
export interface Snapshot extends Pick<LedgerChanges, 'revision' | 'checkpoint'> {
  /** What is still to be fetched, in order. With none, the history is complete at `revision`. */
  downloads: readonly Download[];
  /** The entries that a restore has removed. Null from a reload until its history is complete. */
  lostEntryCount: number | null;
  memberNamesById: ReadonlyMap<string, string>;
  customers: ReadonlyMap<string, Customer>;
  pendingCheques: ReadonlyMap<string, Cheque>;
}

/** The snapshot with the pending writes applied. Lists are unsorted. */
export interface LedgerView {
  /** False until the first pull: the balances are unknown, not zero. */
  isLoaded: boolean;
  /** Without the duplicates that were merged into another customer. */
  customers: readonly Customer[];
  customersById: ReadonlyMap<string, Customer>;
  pendingCheques: readonly Cheque[];
  /** Includes removed members. */
  memberNamesById: ReadonlyMap<string, string>;
  /** The ids of the customers, cheques and entries that a queued write changes. */
  unsyncedIds: ReadonlySet<string>;
}
