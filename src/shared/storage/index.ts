import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';

export type KeyValueStore = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/** The device refused a read or a write, usually because its storage is full. */
export class StorageError extends Error {
  override name = 'StorageError';
}

/** A record is stored as `{"version": n, "data": ...}`. */
export interface RecordFormat<Data> {
  version: number;
  schema: ZodType<Data>;
  /** Converts the data of an earlier version. Any other version is unreadable. */
  upgrades?: Record<number, (data: Record<string, unknown>) => unknown>;
}

/** Versioned JSON records. Every method rejects with `StorageError`. */
export interface RecordStorage {
  listKeys(prefix: string): Promise<string[]>;
  /** Returns a record per key, with `undefined` for one that is missing or unreadable. */
  read<Data>(format: RecordFormat<Data>, keys: string[]): Promise<(Data | undefined)[]>;
  write<Data>(format: RecordFormat<Data>, records: [key: string, data: Data][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

function parseRecord<Data>(format: RecordFormat<Data>, text: string | null): Data | undefined {
  try {
    const { version, data } = JSON.parse(text ?? '');
    if (version === format.version) return format.schema.parse(data);
    const upgrade = format.upgrades?.[version];
    return upgrade && format.schema.parse(upgrade(data));
  } catch {
    return undefined;
  }
}

function throwStorageError(cause: unknown): never {
  throw new StorageError('The key-value store rejected an operation', { cause });
}

export function createRecordStorage(store: KeyValueStore): RecordStorage {
  return {
    async listKeys(prefix) {
      const keys = await store.getAllKeys().catch(throwStorageError);
      return keys.filter((key) => key.startsWith(prefix));
    },
    // AsyncStorage rejects an empty batch, so these three skip it.
    async read(format, keys) {
      if (keys.length === 0) return [];
      const pairs = await store.multiGet(keys).catch(throwStorageError);
      return pairs.map(([, text]) => parseRecord(format, text));
    },
    async write({ version }, records) {
      if (records.length === 0) return;
      await store
        .multiSet(records.map(([key, data]) => [key, JSON.stringify({ version, data })]))
        .catch(throwStorageError);
    },
    async remove(keys) {
      if (keys.length === 0) return;
      await store.multiRemove(keys).catch(throwStorageError);
    },
  };
}
