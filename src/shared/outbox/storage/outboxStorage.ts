import { z } from 'zod';

import type { RecordFormat, RecordStorage } from '@/shared/storage';

import type { OutboxWrite } from '../model';

const reference = z.object({ id: z.string(), customerId: z.string(), amount: z.int() });
const newRecord = z.object({ customerId: z.string(), amount: z.int() });

/** What the view and the loop rely on. The server validates the other fields. */
const requiredFieldsSchema = z.intersection(
  z.object({
    clientId: z.string(),
    sequence: z.int(),
    status: z.enum(['queued', 'acknowledged', 'rejected']),
  }),
  z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('createCustomer'), fields: z.object({ name: z.string() }) }),
    z.object({ kind: z.literal('updateCustomer'), customerId: z.string(), changes: z.object({}) }),
    newRecord.extend({ kind: z.literal(['createEntry', 'createCheque']) }),
    z.object({ kind: z.literal('undoEntry'), entry: reference, cheque: reference.nullable() }),
    z.object({ kind: z.literal(['clearCheque', 'bounceCheque']), cheque: reference }),
  ]),
);

// `custom` returns the record itself. A parsed copy would reorder the keys of a replayed body.
const WRITE_FORMAT: RecordFormat<OutboxWrite> = {
  version: 1,
  schema: z.custom<OutboxWrite>((data) => requiredFieldsSchema.safeParse(data).success),
};

export interface OutboxStorage {
  load(): Promise<{ outbox: OutboxWrite[]; unreadableKeys: string[] }>;
  save(writes: OutboxWrite[]): Promise<void>;
  remove(writes: OutboxWrite[]): Promise<void>;
}

/**
 * Stores each write under its own key. A save then costs the same at any queue length, and never
 * overwrites a record that could not be read.
 */
export function createOutboxStorage(storage: RecordStorage, keyPrefix: string): OutboxStorage {
  const prefix = `${keyPrefix}outbox/`;
  const getKey = (write: OutboxWrite) => prefix + write.clientId;

  return {
    async load() {
      const keys = await storage.listKeys(prefix);
      const records = await storage.read(WRITE_FORMAT, keys);
      return {
        outbox: records
          .filter((write) => write !== undefined)
          .sort((first, second) => first.sequence - second.sequence),
        unreadableKeys: keys.filter((_, index) => records[index] === undefined),
      };
    },
    save: (writes) =>
      storage.write(
        WRITE_FORMAT,
        writes.map((write) => [getKey(write), write]),
      ),
    remove: (writes) => storage.remove(writes.map(getKey)),
  };
}
