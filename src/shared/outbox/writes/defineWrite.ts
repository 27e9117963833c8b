import type { ZodType } from 'zod';

import type { ApiClient } from '@/shared/api';
import type { MinorUnits } from '@/shared/lib/money';
import type { Tone } from '@/shared/theme';
import type { IconName } from '@/shared/ui';

import type { WorkingLedger } from '../projection/types';

export interface WriteIdentity {
  /** Also the id of the record that the write creates. */
  clientId: string;
}

export interface WriteDescription {
  label: string;
  icon: IconName;
  tone: Tone;
  amount?: MinorUnits;
  /** What someone needs, beyond the label and the amount, to record the write again. */
  details: string[];
}

export interface WriteDefinition<Payload> {
  /** What the outbox stores. Phones update with writes queued, so a new field must be optional. */
  schema: ZodType<Payload>;
  getCustomerId(write: Payload & WriteIdentity): string | null;
  /** Returns the other records that the write acts on. It depends on the writes that create them. */
  listRecordIds?(write: Payload): (string | null | undefined)[];
  /** For a kind with `changes`: returns the id of the record whose fields they set. */
  getEditedId?(write: Payload): string;
  /** A second write of this kind with the same key is ignored. */
  getDeduplicationKey?(write: Payload): string;
  /** The server refuses a replay that differs, so the body must depend on the arguments alone. */
  send(
    api: ApiClient,
    write: Payload,
    envelope: { clientId: string; recordedAt?: string },
  ): Promise<{ data?: unknown; response: Response }>;
  /** Changes the rows of `ledger` as the server will, or none if the server will refuse. */
  project(
    write: Payload & WriteIdentity & { createdAt: string },
    ledger: WorkingLedger,
  ): Promise<void> | void;
  /** Empty details are left out. */
  describe(
    write: Payload,
    currency: string,
  ): Omit<WriteDescription, 'details'> & { details?: (string | false | null | undefined)[] };
}

/** Infers the type of a write from its schema. */
export function defineWrite<Payload>(
  definition: WriteDefinition<Payload>,
): WriteDefinition<Payload> {
  return definition;
}
