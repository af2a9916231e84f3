import { MAX_NAME_LENGTH } from '../limits';
import { getIdentityKey, listLinkedProductKeys, removeLinks } from '../pricing/priceBook';
import { createPriceIndex, type PriceIndex } from '../pricing/priceLineItems';
import { priceDraftProject } from '../pricing/projectPrices';
import { EMPTY_BUSINESS_PROFILE } from '../records/businessProfile';
import type { PriceBookItem } from '../records/priceBookItem';
import type { Project } from '../records/project';
import { DEFAULT_SETTINGS } from '../records/settings';
import { COLLECTION_NAMES, type BackupCollections, type BackupData, type BackupSingletons } from './backupFile';

const COPY_ID_INFIX = '-restored-';
const COPY_NAME_SUFFIX = ' (from backup)';

type Preferences = Partial<Pick<BackupSingletons, 'settings' | 'businessProfile'>>;

export interface RestorePlan {
  /** The records to add. None replaces a record on the phone. */
  additions: BackupCollections;
  /** How many of the added projects are copies of a project that differs on the phone. */
  copyCount: number;
  /** The singletons that are still at their default on the phone, and that the backup fills in. */
  singletons: Partial<BackupSingletons>;
  /** The singletons that were changed on the phone and differ from the backup. They are replaced only on request. */
  conflicts: Preferences;
}

/** Compares JSON data regardless of key order. An undefined property equals an absent one. */
function isEqualJson(first: unknown, second: unknown): boolean {
  if (first === second || typeof first !== 'object' || typeof second !== 'object' || !first || !second) {
    return first === second;
  }
  return Object.keys({ ...first, ...second }).every(key =>
    isEqualJson(Reflect.get(first, key), Reflect.get(second, key)),
  );
}

function indexById<Item extends { id: string }>(items: Item[]): Record<string, Item> {
  return Object.fromEntries(items.map(item => [item.id, item]));
}

function listMissing<Item extends { id: string }>(backup: Record<string, Item>, current: Record<string, Item>): Item[] {
  return Object.values(backup).filter(({ id }) => !(id in current));
}

/** The phone's price book wins: an item it already has is left out, and a product keeps its link. */
function listMissingPrices(backup: BackupData, current: BackupData): PriceBookItem[] {
  const currentItems = Object.values(current.prices);
  const identityKeys = new Set(currentItems.map(getIdentityKey));
  const linkedProductKeys = listLinkedProductKeys(currentItems);
  return listMissing(backup.prices, current.prices)
    .filter(item => !identityKeys.has(getIdentityKey(item)))
    .map(item => removeLinks(item, linkedProductKeys));
}

/** Returns the record that restores `project`, or undefined when the phone has it, as itself or as an earlier copy. */
function restoreProject(
  project: Project,
  backup: BackupData,
  current: BackupData,
  prices: PriceIndex,
): Project | undefined {
  // The store prices a draft's lines as it arrives, so that alone is not a difference.
  const isOnPhone = (candidate: Project): boolean => {
    const currentProject = current.projects[candidate.id];
    return (
      currentProject !== undefined &&
      isEqualJson(priceDraftProject(currentProject, prices), priceDraftProject(candidate, prices))
    );
  };
  const name = project.name.slice(0, MAX_NAME_LENGTH - COPY_NAME_SUFFIX.length) + COPY_NAME_SUFFIX;
  const copyIdPrefix = project.id + COPY_ID_INFIX;
  const copyIds = Object.keys(current.projects).filter(id => id.startsWith(copyIdPrefix));
  if (isOnPhone(project) || copyIds.some(id => isOnPhone({ ...project, id, name }))) {
    return undefined;
  }
  if (!(project.id in current.projects)) {
    return project;
  }
  let copyNumber = 1;
  while (copyIdPrefix + copyNumber in current.projects || copyIdPrefix + copyNumber in backup.projects) {
    copyNumber += 1;
  }
  return { ...project, id: copyIdPrefix + copyNumber, name };
}

function planPreferences(backup: BackupData, current: BackupData): { unset: Preferences; conflicts: Preferences } {
  const defaults = { settings: DEFAULT_SETTINGS, businessProfile: EMPTY_BUSINESS_PROFILE };
  const plan = { unset: {}, conflicts: {} };
  for (const name of ['settings', 'businessProfile'] as const) {
    if (!isEqualJson(backup[name], current[name]) && !isEqualJson(backup[name], defaults[name])) {
      Object.assign(isEqualJson(current[name], defaults[name]) ? plan.unset : plan.conflicts, { [name]: backup[name] });
    }
  }
  return plan;
}

/** Works out what restoring `backup` adds to `current`. Applying the plan and planning again gives no additions. */
export function planRestore(backup: BackupData, current: BackupData): RestorePlan {
  const addedPrices = listMissingPrices(backup, current);
  const prices = createPriceIndex([...Object.values(current.prices), ...addedPrices]);
  const addedProjects = Object.values(backup.projects).flatMap(
    project => restoreProject(project, backup, current, prices) ?? [],
  );
  const additions = {
    projects: indexById(addedProjects),
    prices: indexById(addedPrices),
    materials: indexById(listMissing(backup.materials, current.materials)),
    templates: indexById(listMissing(backup.templates, current.templates)),
  };
  const { unset, conflicts } = planPreferences(backup, current);
  const hasCurrentJob = (current.currentJob.projectId ?? '') in current.projects;
  const addsCurrentJob = (backup.currentJob.projectId ?? '') in additions.projects;
  return {
    additions,
    copyCount: addedProjects.filter(({ id }) => !(id in backup.projects)).length,
    singletons: addsCurrentJob && !hasCurrentJob ? { ...unset, currentJob: backup.currentJob } : unset,
    conflicts,
  };
}

/**
 * Storage never writes over a key that failed to load. Gives a new id to each record whose key is in `storedKeys`
 * but not in `current`, so that a backup can bring back exactly the records that were damaged.
 */
export function avoidUnreadableKeys(backup: BackupData, current: BackupData, storedKeys: Set<string>): BackupData {
  const collections = COLLECTION_NAMES.map(name => {
    const isUnreadable = (id: string): boolean => storedKeys.has(`${name}/${id}`) && !(id in current[name]);
    const records = Object.values<{ id: string }>(backup[name]).map(record =>
      isUnreadable(record.id) ? { ...record, id: `${record.id}-recovered` } : record,
    );
    return [name, indexById(records)];
  });
  return { ...backup, ...Object.fromEntries(collections) };
}
