// Version 0.1.0 kept the customers and cheques in AsyncStorage. Reading them once lets a phone
// that updates with no connection still show its balances.

import { z } from 'zod';

import type { RecordStorage } from '@/shared/storage';

import type { Customer, LedgerChanges } from '../model';
import { CUSTOMER_DEFAULTS } from '../model/rows';
import { chequeCopySchema, convertChequeCopy } from '../writes/chequeCopy';

const MANIFEST_FORMAT = {
  version: 1,
  schema: z.object({ revision: z.int(), chunkKeys: z.array(z.string()) }),
};

const CHUNK_FORMAT = {
  version: 1,
  schema: z.object({
    customers: z.custom<Customer[]>(Array.isArray),
    cheques: z.array(chequeCopySchema),
  }),
};

function getPrefix(keyPrefix: string): string {
  return `${keyPrefix}cache/snapshot/`;
}

/** Resolves to null when any part is missing or unreadable. */
export async function readChunkedSnapshot(
  storage: RecordStorage,
  keyPrefix: string,
): Promise<LedgerChanges | null> {
  const [manifest] = await storage.read(MANIFEST_FORMAT, [`${getPrefix(keyPrefix)}manifest`]);
  if (!manifest) return null;
  const chunks = await storage.read(CHUNK_FORMAT, manifest.chunkKeys);
  if (!chunks.every((chunk) => chunk !== undefined)) return null;

  const customers = chunks.flatMap((chunk) => chunk.customers);
  const cheques = chunks.flatMap((chunk) => chunk.cheques);
  return {
    revision: manifest.revision,
    checkpoint: null,
    isFull: true,
    isRestored: false,
    customers: customers.map((customer) => ({ ...CUSTOMER_DEFAULTS, ...customer })),
    cheques: cheques.map(convertChequeCopy),
    entries: null,
    members: [],
  };
}

export async function removeChunkedSnapshot(
  storage: RecordStorage,
  keyPrefix: string,
): Promise<void> {
  await storage.remove(await storage.listKeys(getPrefix(keyPrefix)));
}
