import { z } from 'zod';

import type { RecordFormat, RecordStorage } from '@/shared/storage';

import type { Cheque, Customer, Snapshot } from '../model';
import { mergeChanges } from '../model/snapshot';

/** At most about 300 kB a key; Android cannot read a value above 2 MB. */
const ROWS_PER_CHUNK = 250;

interface Chunk {
  key: string;
  customers: Customer[];
  cheques: Cheque[];
}

const FORMAT_VERSION = 1;

const MANIFEST_FORMAT = {
  version: FORMAT_VERSION,
  schema: z.object({
    revision: z.int(),
    chunkKeys: z.array(z.string()),
    undoneEntryIds: z.array(z.string()).readonly(),
  }),
};

const CHUNK_FORMAT: RecordFormat<Chunk> = {
  version: FORMAT_VERSION,
  schema: z.object({
    key: z.string(),
    customers: z.custom<Customer[]>(Array.isArray),
    cheques: z.custom<Cheque[]>(Array.isArray),
  }),
};

export interface SnapshotStorage {
  /** Resolves to null when any part is missing or unreadable. */
  load(): Promise<Snapshot | null>;
  save(snapshot: Snapshot): Promise<void>;
}

function splitIntoChunks(snapshot: Snapshot, prefix: string): Chunk[] {
  const customers = [...snapshot.customers.values()];
  const cheques = [...snapshot.cheques.values()];
  const chunks: Chunk[] = [];
  for (let start = 0; start < Math.max(customers.length, cheques.length); start += ROWS_PER_CHUNK) {
    chunks.push({
      key: `${prefix}${snapshot.revision}-${chunks.length}`,
      customers: customers.slice(start, start + ROWS_PER_CHUNK),
      cheques: cheques.slice(start, start + ROWS_PER_CHUNK),
    });
  }
  return chunks;
}

function haveSameRows(first: unknown[], second: unknown[]): boolean {
  return first.length === second.length && first.every((row, index) => row === second[index]);
}

/**
 * Writes changed chunks under new keys and then switches the manifest to them, so that a crash at
 * any point leaves one whole revision.
 */
export function createSnapshotStorage(storage: RecordStorage, keyPrefix: string): SnapshotStorage {
  const prefix = `${keyPrefix}cache/snapshot/`;
  const manifestKey = `${prefix}manifest`;
  let storedChunks: Chunk[] = [];

  function reuseStoredChunk(chunk: Chunk, index: number): Chunk {
    const stored = storedChunks[index];
    const isUnchanged =
      stored &&
      haveSameRows(stored.customers, chunk.customers) &&
      haveSameRows(stored.cheques, chunk.cheques);
    return isUnchanged ? stored : chunk;
  }

  return {
    async load() {
      const [manifest] = await storage.read(MANIFEST_FORMAT, [manifestKey]);
      if (!manifest) return null;
      const chunks = await storage.read(CHUNK_FORMAT, manifest.chunkKeys);
      if (!chunks.every((chunk) => chunk !== undefined)) return null;

      storedChunks = chunks;
      return mergeChanges(null, {
        revision: manifest.revision,
        customers: chunks.flatMap((chunk) => chunk.customers),
        cheques: chunks.flatMap((chunk) => chunk.cheques),
        undoneEntryIds: manifest.undoneEntryIds,
      });
    },

    async save(snapshot) {
      const { revision, undoneEntryIds } = snapshot;
      const chunks = splitIntoChunks(snapshot, prefix).map(reuseStoredChunk);
      const changedChunks = chunks.filter((chunk) => !storedChunks.includes(chunk));
      const chunkKeys = chunks.map((chunk) => chunk.key);

      await storage.write(
        CHUNK_FORMAT,
        changedChunks.map((chunk) => [chunk.key, chunk]),
      );
      await storage.write(MANIFEST_FORMAT, [
        [manifestKey, { revision, chunkKeys, undoneEntryIds }],
      ]);
      storedChunks = chunks;

      const keys = await storage.listKeys(prefix);
      await storage.remove(keys.filter((key) => key !== manifestKey && !chunkKeys.includes(key)));
    },
  };
}
