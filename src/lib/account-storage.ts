import { ServiceError, type KeyValueStorage } from '@/api/repositories/interfaces';
import { createRandomId } from '@/entities';

import { createMutex } from './concurrency';

/** Includes the format version of everything stored on the device. */
export const STORAGE_PREFIX = 'grandstamp:v1:';

/** At most 450 KB of UTF-8. Android cannot read a row larger than about 2 MB. */
const CHUNK_LENGTH = 150_000;

interface CacheHeader {
  writeId: string;
  chunkCount: number;
}

function splitText(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const splitsSurrogatePair = (text.codePointAt(start + CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + CHUNK_LENGTH + (splitsSurrogatePair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

export type AccountStorage = ReturnType<typeof createAccountStorage>;

/**
 * One account's device storage. Cache values can be refetched and are evicted when storage is full.
 * Durable records exist only on this device, and survive sign-out.
 */
export function createAccountStorage(storage: KeyValueStorage, userId: string) {
  const cachePrefix = `${STORAGE_PREFIX}${userId}:cache:`;
  const durablePrefix = `${STORAGE_PREFIX}${userId}:durable:`;
  const runExclusive = createMutex();
  let isCacheClosed = false;

  async function listKeys(prefix: string): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async function readValues(keys: string[]): Promise<(string | null)[]> {
    const valuesByKey = new Map(keys.length > 0 ? await storage.multiGet(keys) : []);
    return keys.map((key) => valuesByKey.get(key) ?? null);
  }

  async function removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  return {
    /** Resolves to null if the value is absent or its last write was interrupted. */
    async readCache(name: string): Promise<string | null> {
      const prefix = `${cachePrefix}${name}:`;
      const [headerJson] = await readValues([`${prefix}header`]);
      if (!headerJson) return null;
      const { writeId, chunkCount } = JSON.parse(headerJson) as CacheHeader;
      const chunks = await readValues(Array.from({ length: chunkCount }, (_, index) => `${prefix}${index}`));
      if (!chunks.every((chunk) => chunk?.startsWith(writeId))) return null;
      return chunks.map((chunk) => chunk?.slice(writeId.length)).join('');
    },

    /** A value that does not fit is dropped. */
    writeCache: (name: string, text: string): Promise<void> =>
      runExclusive(async () => {
        if (isCacheClosed) return;
        const prefix = `${cachePrefix}${name}:`;
        const chunks = splitText(text);
        const header: CacheHeader = { writeId: createRandomId(), chunkCount: chunks.length };
        const rows = new Map(chunks.map((chunk, index) => [`${prefix}${index}`, header.writeId + chunk]));
        rows.set(`${prefix}header`, JSON.stringify(header));
        await storage.multiSet([...rows]).catch(() => rows.clear());
        await removeKeys((await listKeys(prefix)).filter((key) => !rows.has(key)));
      }),

    removeCache: (name: string): Promise<void> =>
      runExclusive(async () => removeKeys(await listKeys(`${cachePrefix}${name}:`))),

    /** Removes every cache value and ignores later cache writes. */
    closeCache(): Promise<void> {
      isCacheClosed = true;
      return runExclusive(async () => removeKeys(await listKeys(cachePrefix)));
    },

    async listRecords<Value>(table: string): Promise<Value[]> {
      const values = await readValues(await listKeys(`${durablePrefix}${table}:`));
      return values.flatMap((json) => (json ? [JSON.parse(json) as Value] : []));
    },

    /** Evicts the cache if necessary. Rejects with `storage-full` if the records still do not fit. */
    writeRecords: (table: string, records: (readonly [id: string, value: object])[]): Promise<void> =>
      runExclusive(async () => {
        if (records.length === 0) return;
        const rows = records.map(([id, value]): [string, string] => [
          `${durablePrefix}${table}:${id}`,
          JSON.stringify(value),
        ]);
        try {
          await storage.multiSet(rows);
        } catch {
          await removeKeys(await listKeys(cachePrefix));
          await storage.multiSet(rows).catch((error: unknown) => {
            throw new ServiceError(
              'storage-full',
              `Failed to write ${rows.length} records to table "${table}"`,
              error,
            );
          });
        }
      }),

    removeRecords: (table: string, ids: readonly string[]): Promise<void> =>
      runExclusive(() => removeKeys(ids.map((id) => `${durablePrefix}${table}:${id}`))),

    removeAllRecords: (): Promise<void> =>
      runExclusive(async () => removeKeys(await listKeys(durablePrefix))),
  };
}
