import { toStorageEntries, type Records } from '../../dev/samples/toStorageEntries';
import type { KeyValueStorage } from '../../src/context/services/services';

export class MemoryStorage implements KeyValueStorage {
  entries: Map<string, string>;

  constructor(records: Records = {}) {
    this.entries = new Map(Object.entries(toStorageEntries(records)));
  }

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(keys.map(key => [key, this.entries.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>) {
    Object.entries(entries).forEach(([key, text]) => this.entries.set(key, text));
  }

  async removeMany(keys: string[]) {
    keys.forEach(key => this.entries.delete(key));
  }

  /** Returns the data of the record under `key`, or undefined. */
  readRecord(key: string) {
    const text = this.entries.get(key);
    return text === undefined ? undefined : JSON.parse(text).data;
  }

  /** Returns the data of every record in a collection. */
  readCollection(name: string) {
    return [...this.entries.keys()].filter(key => key.startsWith(`${name}/`)).map(key => this.readRecord(key));
  }
}
