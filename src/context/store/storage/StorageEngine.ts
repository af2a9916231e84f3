import { getFormatVersion } from '../../../utils/records/recordFormat';
import type { KeyValueStorage } from '../../services/services';
import { readRecords, type ReadFailure } from './readRecords';
import {
  listChangedRecords,
  mergeLoadedState,
  parseStorageKey,
  type PersistedState,
  type RecordAddress,
} from './storageKeys';

/** Android cannot read back a row above 2 MB. */
const MAX_RECORD_LENGTH = 1_800_000;

export interface LoadReport {
  /** False when the keys could not be listed. Writes are refused until a later load succeeds. */
  isAvailable: boolean;
  unreadableCount: number;
  newerVersionCount: number;
  /** The keys that failed to load. A change to one of them is never stored. */
  protectedKeys: string[];
}

export interface LoadResult {
  loaded: PersistedState;
  report: LoadReport;
}

/**
 * Stores the persisted slices as one key per record, so that one bad record or one failed call
 * cannot take the others with it. A key that failed to load is never written or deleted.
 */
export class StorageEngine {
  private isAvailable = false;
  /** The state that the next `save` is compared with. */
  private previousState: PersistedState;
  /** The record known to be in storage under each key. */
  private readonly storedRecords = new Map<string, object>();
  private protectedKeys = new Map<string, ReadFailure>();
  /** Changes not yet written; null is a deletion. */
  private readonly pendingChanges = new Map<string, object | null>();
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    initialState: PersistedState,
  ) {
    this.previousState = initialState;
  }

  /** Loads the records that have not been loaded yet. Never rejects. */
  load(): Promise<LoadResult> {
    return this.enqueue(() => this.loadMissingRecords());
  }

  /** Performs the first load, and returns the initial state with the stored records laid over it. */
  async loadInitialState(): Promise<{ state: PersistedState; report: LoadReport }> {
    const { loaded, report } = await this.load();
    this.previousState = mergeLoadedState(this.previousState, loaded);
    return { state: this.previousState, report };
  }

  /** Writes the records that changed since the last call. Rejects when any stays unwritten; those remain pending. */
  save(state: PersistedState): Promise<void> {
    for (const [key, record] of listChangedRecords(this.previousState, state)) {
      this.pendingChanges.set(key, record);
    }
    // redux-persist reuses and mutates the object that it passes in.
    this.previousState = { ...state };
    return this.flush();
  }

  flush(): Promise<void> {
    return this.enqueue(() => this.writePendingChanges());
  }

  private enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(task);
    this.queue = result.catch(() => undefined);
    return result;
  }

  private async loadMissingRecords(): Promise<LoadResult> {
    const loaded: Record<string, Record<string, object>> = {};
    const keys = await this.storage.getAllKeys().catch(() => undefined);
    if (keys !== undefined) {
      const missingKeys = keys.filter(key => !this.storedRecords.has(key) && parseStorageKey(key) !== undefined);
      const { records, failures } = await readRecords(this.storage, missingKeys);
      for (const [key, record] of records) {
        const { sliceName, id } = parseStorageKey(key) as RecordAddress;
        if (id === undefined) {
          loaded[sliceName] = record as Record<string, object>;
        } else {
          (loaded[sliceName] ??= {})[id] = record;
        }
        this.storedRecords.set(key, record);
        this.pendingChanges.delete(key);
      }
      this.protectedKeys = failures;
      this.isAvailable = true;
    }
    const newerVersionCount = [...this.protectedKeys.values()].filter(reason => reason === 'newer-version').length;
    return {
      loaded,
      report: {
        isAvailable: this.isAvailable,
        protectedKeys: [...this.protectedKeys.keys()],
        newerVersionCount,
        unreadableCount: this.protectedKeys.size - newerVersionCount,
      },
    };
  }

  private async writePendingChanges(): Promise<void> {
    if (this.pendingChanges.size === 0) {
      return;
    }
    if (!this.isAvailable) {
      throw new Error(`Refused to write ${this.pendingChanges.size} records: the stored keys could not be listed`);
    }
    const deletions = new Map<string, null>();
    const updates = new Map<string, object>();
    const entries: Record<string, string> = {};
    const invalidKeys: string[] = [];
    for (const [key, record] of this.pendingChanges) {
      if (this.protectedKeys.has(key) || this.storedRecords.get(key) === record) {
        this.pendingChanges.delete(key);
      } else if (record === null) {
        deletions.set(key, null);
      } else {
        const text = encodeRecord(key, record);
        if (text === undefined) {
          invalidKeys.push(key);
        } else {
          entries[key] = text;
          updates.set(key, record);
        }
      }
    }

    // Deletions go first, because on a full disk they free the space that the updates need.
    if (deletions.size > 0) {
      await this.storage.removeMany([...deletions.keys()]);
      this.markWritten(deletions);
    }
    if (updates.size > 0) {
      await this.storage.setMany(entries);
      this.markWritten(updates);
    }
    if (invalidKeys.length > 0) {
      throw new Error(`Refused to write invalid or oversized records: ${invalidKeys.join(', ')}`);
    }
  }

  private markWritten(changes: Map<string, object | null>): void {
    for (const [key, record] of changes) {
      if (record === null) {
        this.storedRecords.delete(key);
      } else {
        this.storedRecords.set(key, record);
      }
      if (this.pendingChanges.get(key) === record) {
        this.pendingChanges.delete(key);
      }
    }
  }
}

/** Returns undefined for a record that could not be loaded again. */
function encodeRecord(key: string, data: object): string | undefined {
  const { format } = parseStorageKey(key) as RecordAddress;
  if (!format.schema.safeParse(data).success) {
    return undefined;
  }
  const text = JSON.stringify({ version: getFormatVersion(format), data });
  return text.length <= MAX_RECORD_LENGTH ? text : undefined;
}
