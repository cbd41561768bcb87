import type { KeyValueStorage, StorageEntry } from '@kinbell/domain';

/** The format of everything that the apps store. A change requires a migration. */
export const STORAGE_VERSION = 1;

export function encodeRecord(key: string, value: unknown): StorageEntry {
  return [key, JSON.stringify({ version: STORAGE_VERSION, value })];
}

function parseRecord<Value>(json: string): { version: number; value: Value } | null {
  try {
    return JSON.parse(json) as { version: number; value: Value };
  } catch {
    return null;
  }
}

/**
 * Resolves to null when `key` is absent or holds invalid JSON, which no retry can recover. A failed
 * read rejects.
 */
export async function readRecord<Value>(
  storage: KeyValueStorage,
  key: string
): Promise<Value | null> {
  const json = await storage.getItem(key);
  const record = json === null ? null : parseRecord<Value>(json);
  if (record === null) return null;
  const { version, value } = record;
  if (version !== STORAGE_VERSION) {
    throw new Error(`record ${key} must have version ${STORAGE_VERSION}, received ${version}`);
  }
  return value;
}

/** Reads each record whose key starts with `keyPrefix`, in key order. */
export async function readRecords<Value>(
  storage: KeyValueStorage,
  keyPrefix: string
): Promise<Value[]> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix)).sort();
  const values = await Promise.all(keys.map(key => readRecord<Value>(storage, key)));
  return values.filter(value => value !== null);
}

export async function clearStorage(storage: KeyValueStorage): Promise<void> {
  await storage.multiRemove([...(await storage.getAllKeys())]);
}
