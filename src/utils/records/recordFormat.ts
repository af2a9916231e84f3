import type { ZodType } from 'zod';

export interface Migration {
  name: string;
  /** Converts a record's data from the previous version. */
  migrate(data: unknown): unknown;
}

/** One kind of stored record. Its current version is 1 plus the number of migrations. */
export interface RecordFormat {
  schema: ZodType;
  migrations: Migration[];
}

/** What storage and backups hold for one record. */
export interface VersionedRecord {
  version: number;
  data: unknown;
}

export type DecodedRecord = { ok: true; data: object } | { ok: false; reason: 'corrupt' | 'newer-version' };

export function getFormatVersion(format: RecordFormat): number {
  return format.migrations.length + 1;
}

/** Migrates and validates a record. Returns the data itself, not zod's copy, so that no property is dropped. */
export function decodeRecord(format: RecordFormat, record: unknown): DecodedRecord {
  const { version, data } = (record ?? {}) as Partial<VersionedRecord>;
  if (typeof version !== 'number' || !Number.isInteger(version) || version < 1) {
    return { ok: false, reason: 'corrupt' };
  }
  if (version > getFormatVersion(format)) {
    return { ok: false, reason: 'newer-version' };
  }
  try {
    const migratedData = format.migrations.slice(version - 1).reduce((current, { migrate }) => migrate(current), data);
    return format.schema.safeParse(migratedData).success
      ? { ok: true, data: migratedData as object }
      : { ok: false, reason: 'corrupt' };
  } catch {
    return { ok: false, reason: 'corrupt' };
  }
}
