import type { KeyValueStorage, StorageEntry } from '@kinbell/domain';

/** AsyncStorage on Android cannot read a larger row. */
const MAX_ROW_LENGTH = 2 * 1024 * 1024;

export class FakeStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  isReadFailing = false;
  isWriteFailing = false;

  async getItem(key: string) {
    const value = this.entries.get(key) ?? null;
    if (this.isReadFailing || (value?.length ?? 0) > MAX_ROW_LENGTH)
      throw new Error(`read failed for key ${key}`);
    return value;
  }

  async getAllKeys() {
    if (this.isReadFailing) throw new Error('read failed for the key list');
    return [...this.entries.keys()];
  }

  async multiSet(entries: StorageEntry[]) {
    if (this.isWriteFailing || entries.length === 0)
      throw new Error(`write failed for ${entries.length} entries`);
    for (const [key, value] of entries) this.entries.set(key, value);
  }

  async multiRemove(keys: string[]) {
    if (this.isWriteFailing) throw new Error(`write failed for ${keys.length} keys`);
    for (const key of keys) this.entries.delete(key);
  }
}
