import { decodeRecord, type DecodedRecord } from '../../../utils/records/recordFormat';
import type { KeyValueStorage } from '../../services/services';
import { parseStorageKey, type RecordAddress } from './storageKeys';

/** Older Android versions reject a query with more than 999 parameters. */
const READ_BATCH_SIZE = 500;

export type ReadFailure = 'unreadable' | 'corrupt' | 'newer-version';

export interface ReadResult {
  records: Map<string, object>;
  failures: Map<string, ReadFailure>;
}

/** Reads, migrates and validates known keys. Never rejects: a key that fails is reported and the rest load. */
export async function readRecords(storage: KeyValueStorage, keys: string[]): Promise<ReadResult> {
  const result: ReadResult = { records: new Map(), failures: new Map() };
  for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
    const batch = keys.slice(start, start + READ_BATCH_SIZE);
    const texts = await storage.getMany(batch).catch(() => readKeyByKey(storage, batch));
    for (const key of batch) {
      const text = texts[key];
      const decoded = typeof text === 'string' ? decodeText(key, text) : ({ ok: false, reason: 'unreadable' } as const);
      if (decoded.ok) {
        // A shallow freeze stops immer from deep-freezing every record on the first edit.
        result.records.set(key, Object.freeze(decoded.data));
      } else {
        result.failures.set(key, decoded.reason);
      }
    }
  }
  return result;
}

async function readKeyByKey(storage: KeyValueStorage, keys: string[]): Promise<Record<string, string | null>> {
  const texts: Record<string, string | null> = {};
  for (const key of keys) {
    texts[key] = await storage.getMany([key]).then(
      entries => entries[key] ?? null,
      () => null,
    );
  }
  return texts;
}

function decodeText(key: string, text: string): DecodedRecord {
  try {
    return decodeRecord((parseStorageKey(key) as RecordAddress).format, JSON.parse(text));
  } catch {
    return { ok: false, reason: 'corrupt' };
  }
}
