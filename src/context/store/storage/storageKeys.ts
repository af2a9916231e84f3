import type { RecordFormat } from '../../../utils/records/recordFormat';
import { COLLECTION_FORMATS, SINGLETON_FORMATS } from '../../../utils/records/recordFormats';

/** The persisted slices by name. A collection maps ids to records; a singleton is the record. */
export type PersistedState = Record<string, object>;

export const PERSISTED_SLICE_NAMES = [...Object.keys(COLLECTION_FORMATS), ...Object.keys(SINGLETON_FORMATS)];

export interface RecordAddress {
  sliceName: string;
  /** Undefined for a singleton. */
  id?: string;
  format: RecordFormat;
}

function isCollection(sliceName: string): boolean {
  return Object.hasOwn(COLLECTION_FORMATS, sliceName);
}

/** Returns undefined for a key that this version does not know. Such keys are never read, written or deleted. */
export function parseStorageKey(key: string): RecordAddress | undefined {
  const separatorIndex = key.indexOf('/');
  if (separatorIndex === -1) {
    return Object.hasOwn(SINGLETON_FORMATS, key)
      ? { sliceName: key, format: SINGLETON_FORMATS[key as keyof typeof SINGLETON_FORMATS] }
      : undefined;
  }
  const sliceName = key.slice(0, separatorIndex);
  return isCollection(sliceName)
    ? {
        sliceName,
        id: key.slice(separatorIndex + 1),
        format: COLLECTION_FORMATS[sliceName as keyof typeof COLLECTION_FORMATS],
      }
    : undefined;
}

/** Returns the records whose reference differs between two states, by key. Null marks a deletion. */
export function listChangedRecords(previous: PersistedState, next: PersistedState): Map<string, object | null> {
  const changes = new Map<string, object | null>();
  for (const sliceName of PERSISTED_SLICE_NAMES) {
    const previousSlice = (previous[sliceName] ?? {}) as Record<string, object>;
    const nextSlice = next[sliceName] as Record<string, object> | undefined;
    if (nextSlice === undefined || nextSlice === previousSlice) {
      continue;
    }
    if (!isCollection(sliceName)) {
      changes.set(sliceName, nextSlice);
      continue;
    }
    for (const id in nextSlice) {
      if (nextSlice[id] !== previousSlice[id]) {
        changes.set(`${sliceName}/${id}`, nextSlice[id] as object);
      }
    }
    for (const id in previousSlice) {
      if (nextSlice[id] === undefined) {
        changes.set(`${sliceName}/${id}`, null);
      }
    }
  }
  return changes;
}

/** Returns `state` with `loaded` laid over it: collections record by record, singletons whole. */
export function mergeLoadedState<State extends object>(state: State, loaded: PersistedState): State {
  const merged = { ...state } as PersistedState;
  for (const [sliceName, slice] of Object.entries(loaded)) {
    merged[sliceName] = isCollection(sliceName) ? Object.freeze({ ...merged[sliceName], ...slice }) : slice;
  }
  return merged as State;
}
