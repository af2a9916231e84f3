import { z } from 'zod';
import type { LooseFillMaterial } from '../data/looseFillMaterials';
import type { BusinessProfile } from '../records/businessProfile';
import type { PriceBookItem } from '../records/priceBookItem';
import type { CurrentJob, Project } from '../records/project';
import { decodeRecord, getFormatVersion, type RecordFormat, type VersionedRecord } from '../records/recordFormat';
import { COLLECTION_FORMATS, SINGLETON_FORMATS } from '../records/recordFormats';
import type { Settings } from '../records/settings';
import type { Template } from '../records/template';

const FORMAT_NAME = 'depthmark-backup';
/** The version of the envelope. Each record carries its own version, as in storage. */
const ENVELOPE_VERSION = 1;

export interface BackupCollections {
  projects: Record<string, Project>;
  prices: Record<string, PriceBookItem>;
  materials: Record<string, LooseFillMaterial>;
  templates: Record<string, Template>;
}

export interface BackupSingletons {
  settings: Settings;
  businessProfile: BusinessProfile;
  currentJob: CurrentJob;
}

/** Everything a backup holds. It leaves out the entitlement and unsaved calculator inputs. */
export type BackupData = BackupCollections & BackupSingletons;

export interface Backup {
  createdAt: string;
  data: BackupData;
}

export type ParsedBackup = { ok: true; backup: Backup } | { ok: false; message: string };

/** Each slice's name in messages. */
const COLLECTION_LABELS: Record<keyof BackupCollections, string> = {
  projects: 'project',
  prices: 'price',
  materials: 'material',
  templates: 'template',
};
const SINGLETON_LABELS: Record<keyof BackupSingletons, string> = {
  settings: 'settings',
  businessProfile: 'business profile',
  currentJob: 'current job',
};

export const COLLECTION_NAMES = Object.keys(COLLECTION_LABELS) as (keyof BackupCollections)[];
const SINGLETON_NAMES = Object.keys(SINGLETON_LABELS) as (keyof BackupSingletons)[];

const NOT_A_BACKUP = 'This file is not a Depthmark backup. Choose the file whose name starts with “depthmark-backup”.';
const NEWER_VERSION = 'This backup was made by a newer version of Depthmark. Update the app, then try again.';

const headerSchema = z.looseObject({ format: z.literal(FORMAT_NAME) });
const envelopeSchema = z.looseObject({ version: z.literal(ENVELOPE_VERSION), createdAt: z.iso.datetime() });

function encodeRecord(format: RecordFormat, data: object): VersionedRecord {
  return { version: getFormatVersion(format), data };
}

export function formatBackup(data: BackupData, now: Date): string {
  const file: Record<string, unknown> = {
    format: FORMAT_NAME,
    version: ENVELOPE_VERSION,
    createdAt: now.toISOString(),
  };
  for (const name of COLLECTION_NAMES) {
    file[name] = Object.values<object>(data[name]).map(record => encodeRecord(COLLECTION_FORMATS[name], record));
  }
  for (const name of SINGLETON_NAMES) {
    file[name] = encodeRecord(SINGLETON_FORMATS[name], data[name]);
  }
  return JSON.stringify(file);
}

/** Its message is shown to the user. */
class BackupError extends Error {}

function createDamageError(cause: string): BackupError {
  return new BackupError(`This backup is damaged: ${cause}. Try another copy.`);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.trim());
  } catch {
    throw text.includes(`"${FORMAT_NAME}"`)
      ? createDamageError('the file is cut short or was edited')
      : new BackupError(NOT_A_BACKUP);
  }
}

function readRecord(format: RecordFormat, record: unknown, label: string): object {
  const decoded = decodeRecord(format, record);
  if (!decoded.ok) {
    throw decoded.reason === 'newer-version'
      ? new BackupError(NEWER_VERSION)
      : createDamageError(`${label} can’t be read`);
  }
  // A shallow freeze stops immer from deep-freezing every record on the first edit.
  return Object.freeze(decoded.data);
}

function readCollection(name: keyof BackupCollections, records: unknown): Record<string, object> {
  if (!Array.isArray(records)) {
    throw createDamageError(`its ${name} are missing`);
  }
  const collection: Record<string, object> = {};
  records.forEach((record, index) => {
    const label = `${COLLECTION_LABELS[name]} ${index + 1}`;
    const data = readRecord(COLLECTION_FORMATS[name], record, label) as { id: string };
    // `in` also rejects inherited keys such as "__proto__", which cannot serve as an id.
    if (data.id in collection) {
      throw createDamageError(`${label} has an ID that is already in use`);
    }
    collection[data.id] = data;
  });
  return collection;
}

function readBackup(text: string): Backup {
  const file = headerSchema.safeParse(parseJson(text)).data;
  if (!file) {
    throw new BackupError(NOT_A_BACKUP);
  }
  if (typeof file.version === 'number' && file.version > ENVELOPE_VERSION) {
    throw new BackupError(NEWER_VERSION);
  }
  const envelope = envelopeSchema.safeParse(file).data;
  if (!envelope) {
    throw createDamageError('its version or date can’t be read');
  }
  const data = Object.fromEntries([
    ...COLLECTION_NAMES.map(name => [name, readCollection(name, file[name])]),
    ...SINGLETON_NAMES.map(name => [
      name,
      readRecord(SINGLETON_FORMATS[name], file[name], `its ${SINGLETON_LABELS[name]}`),
    ]),
  ]) as BackupData;
  return { createdAt: envelope.createdAt, data };
}

/** Migrates and validates every record. One invalid record refuses the whole file. */
export function parseBackup(text: string): ParsedBackup {
  try {
    return { ok: true, backup: readBackup(text) };
  } catch (error) {
    if (error instanceof BackupError) {
      return { ok: false, message: error.message };
    }
    throw error;
  }
}
