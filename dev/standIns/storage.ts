import { delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/context/services/services';
import { getSwitch, waitForSlowMode } from '../controls/switches';

function failInMode(mode: string): void {
  if (getSwitch('storage') === mode) {
    throw new Error(`Simulated storage fault: ${mode}`);
  }
}

/** IndexedDB, with the faults of the storage switch. */
export const previewStorage: KeyValueStorage = {
  async getAllKeys() {
    failInMode('list fails');
    if (getSwitch('storage') === 'slow') {
      await waitForSlowMode();
    }
    return keys<string>();
  },
  async getMany(requestedKeys) {
    failInMode('read fails');
    const texts = await getMany<string | undefined>(requestedKeys);
    return Object.fromEntries(requestedKeys.map((key, index) => [key, texts[index] ?? null]));
  },
  async setMany(entries) {
    failInMode('disk full');
    await setMany(Object.entries(entries));
  },
  removeMany: delMany,
};
