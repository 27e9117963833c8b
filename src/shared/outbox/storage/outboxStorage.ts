import { z } from 'zod';

import type { RecordFormat, RecordStorage } from '@/shared/storage';

import type { OutboxWrite } from '../model';
import { WRITE_KINDS } from '../writes';

const storedWriteSchema = z.object({
  kind: z.enum(Object.keys(WRITE_KINDS) as OutboxWrite['kind'][]),
  clientId: z.string(),
  sequence: z.int(),
  status: z.enum(['queued', 'acknowledged', 'refused']),
});

function isOutboxWrite(data: unknown): boolean {
  const write = storedWriteSchema.safeParse(data).data;
  return write !== undefined && WRITE_KINDS[write.kind].schema.safeParse(data).success;
}

const WRITE_FORMAT: RecordFormat<OutboxWrite> = {
  version: 2,
  // `custom` returns the record itself. A parsed copy would reorder the keys of a replayed body.
  schema: z.custom<OutboxWrite>(isOutboxWrite),
  upgrades: {
    1: (write) => (write.status === 'rejected' ? { ...write, status: 'refused' } : write),
  },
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
